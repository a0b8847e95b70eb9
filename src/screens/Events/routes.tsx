import {Stack} from '../../navigation/Stack';
import {EventDashboardScreen} from './dashboard/EventDashboardScreen';
import {CreateEventScreen} from './form/CreateEventScreen';
import {EditEventScreen} from './form/EditEventScreen';
import {EventPreviewScreen} from './form/EventPreviewScreen';

export const eventScreens = (
  <>
    <Stack.Screen name="CreateEvent" component={CreateEventScreen} />
    <Stack.Screen name="EditEvent" component={EditEventScreen} />
    <Stack.Screen name="EventPreview" component={EventPreviewScreen} />
    <Stack.Screen name="EventDashboard" component={EventDashboardScreen} />
  </>
);
