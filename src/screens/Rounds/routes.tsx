import {Stack} from '../../navigation/Stack';
import {EditRoundsScreen} from './EditRoundsScreen';
import {RoundsScreen} from './RoundsScreen';

export const roundScreens = (
  <>
    <Stack.Screen name="Rounds" getComponent={() => RoundsScreen} />
    <Stack.Screen name="EditRounds" getComponent={() => EditRoundsScreen} />
  </>
);
