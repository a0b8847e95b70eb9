import {Stack} from '../../navigation/Stack';
import {PublicEventScreen} from './PublicEventScreen';

export type DiscoverRoutes = {
  PublicEvent: {eventId: string};
};

export const discoverScreens = <Stack.Screen name="PublicEvent" component={PublicEventScreen} />;
