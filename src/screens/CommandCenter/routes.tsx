import {Stack} from '../../navigation/Stack';
import {CommandCenterScreen} from './CommandCenterScreen';

export const commandCenterScreens = (
  <Stack.Screen name="CommandCenter" getComponent={() => CommandCenterScreen} />
);
