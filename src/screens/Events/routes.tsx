import {Stack} from '../../navigation/Stack';
import {EventDashboardScreen} from './dashboard/EventDashboardScreen';

export type EventRoutes = {
  CreateEvent: undefined;
  EditEvent: {eventId: string};
  EventDashboard: {eventId: string};
};

export const eventScreens = (
  <>
    <Stack.Screen name="EventDashboard" component={EventDashboardScreen} />
  </>
);
