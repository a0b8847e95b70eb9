import {Stack} from '../../navigation/Stack';
import {ThrowNotesScreen} from './notes/ThrowNotesScreen';
import {SpraySetupScreen} from './setup/SpraySetupScreen';
import {SprayScreen} from './SprayScreen';

export const sprayScreens = (
  <>
    <Stack.Screen name="SpraySetup" getComponent={() => SpraySetupScreen} />
    <Stack.Screen name="Spray" getComponent={() => SprayScreen} />
    {/* The iOS back swipe would compete with a diagonal throw. */}
    <Stack.Screen
      name="ThrowNotes"
      getComponent={() => ThrowNotesScreen}
      options={{gestureEnabled: false}}
    />
  </>
);
