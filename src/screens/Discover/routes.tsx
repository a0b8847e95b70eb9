import {Stack} from '../../navigation/Stack';
import {PublicEventScreen} from './PublicEventScreen';

export const discoverScreens = (
  <Stack.Screen name="PublicEvent" getComponent={() => PublicEventScreen} />
);
