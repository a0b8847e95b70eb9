import {Stack} from '../../navigation/Stack';
import {AudienceScreen} from './compose/AudienceScreen';
import {NewMessageScreen} from './compose/NewMessageScreen';
import {ScheduledMessageScreen} from './compose/ScheduledMessageScreen';
import {MessagesScreen} from './overview/MessagesScreen';
import {QueueEntriesScreen} from './queue/QueueEntriesScreen';
import {WhatsAppQueueScreen} from './queue/WhatsAppQueueScreen';

export const messageScreens = (
  <>
    <Stack.Screen name="Messages" component={MessagesScreen} />
    <Stack.Screen name="Announcement" component={NewMessageScreen} />
    <Stack.Screen name="ScheduledMessage" component={ScheduledMessageScreen} />
    <Stack.Screen name="MessageAudience" component={AudienceScreen} />
    <Stack.Screen name="WhatsAppQueue" component={WhatsAppQueueScreen} />
    <Stack.Screen name="QueueEntries" component={QueueEntriesScreen} />
  </>
);
