import {Stack} from '../../navigation/Stack';
import {EventDashboardScreen} from './dashboard/EventDashboardScreen';
import {CreateEventScreen} from './form/CreateEventScreen';
import {EditEventScreen} from './form/EditEventScreen';
import {EventPreviewScreen} from './form/EventPreviewScreen';

export const eventScreens = (
  <>
    <Stack.Screen name="CreateEvent" getComponent={() => CreateEventScreen} />
    <Stack.Screen name="EditEvent" getComponent={() => EditEventScreen} />
    <Stack.Screen name="EventPreview" getComponent={() => EventPreviewScreen} />
    <Stack.Screen name="EventDashboard" getComponent={() => EventDashboardScreen} />
  </>
);
