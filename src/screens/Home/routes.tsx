import {Stack} from '../../navigation/Stack';
import {MyEventsScreen} from './MyEventsScreen';

export type HomeRoutes = {
  MyEvents: undefined;
};

export const homeScreens = <Stack.Screen name="MyEvents" component={MyEventsScreen} />;
