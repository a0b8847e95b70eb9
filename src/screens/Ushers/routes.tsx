import type {Usher} from '../../db/ushers';
import {Stack} from '../../navigation/Stack';
import {UsherScreen} from './gate/UsherScreen';
import {AddUsherScreen} from './host/AddUsherScreen';
import {JoinGateScreen} from './join/JoinGateScreen';
import {ScanGateCodeScreen} from './join/ScanGateCodeScreen';

export const addUsherScreen = <Stack.Screen name="AddUsher" getComponent={() => AddUsherScreen} />;

/** These open whoever has the phone: a user, an usher or nobody. */
export const gateCodeScreens = (
  <>
    <Stack.Screen name="ScanGateCode" getComponent={() => ScanGateCodeScreen} />
    <Stack.Screen name="JoinGate" getComponent={() => JoinGateScreen} />
  </>
);

export function renderUsherScreen({eventId, checkpointId}: Usher) {
  const params = {eventId, checkpointId};
  return <Stack.Screen name="Scanner" getComponent={() => UsherScreen} initialParams={params} />;
}
