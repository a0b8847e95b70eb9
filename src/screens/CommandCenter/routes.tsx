import {Stack} from '../../navigation/Stack';
import {CommandCenterScreen} from './CommandCenterScreen';

export type CommandCenterRoutes = {
  CommandCenter: {eventId: string};
};

export const commandCenterScreens = (
  <Stack.Screen name="CommandCenter" component={CommandCenterScreen} />
);
