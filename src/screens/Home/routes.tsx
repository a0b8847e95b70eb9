import {Stack} from '../../navigation/Stack';
import {MyEventsScreen} from './MyEventsScreen';

export const homeScreens = <Stack.Screen name="MyEvents" getComponent={() => MyEventsScreen} />;
