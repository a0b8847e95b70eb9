import {Stack} from '../../navigation/Stack';
import {AudienceScreen} from './compose/AudienceScreen';
import {NewMessageScreen} from './compose/NewMessageScreen';
import {ScheduledMessageScreen} from './compose/ScheduledMessageScreen';
import {MessagesScreen} from './overview/MessagesScreen';
import {QueueEntriesScreen} from './queue/QueueEntriesScreen';
import {WhatsAppQueueScreen} from './queue/WhatsAppQueueScreen';

export const messageScreens = (
  <>
    <Stack.Screen name="Messages" getComponent={() => MessagesScreen} />
    <Stack.Screen name="Announcement" getComponent={() => NewMessageScreen} />
    <Stack.Screen name="ScheduledMessage" getComponent={() => ScheduledMessageScreen} />
    <Stack.Screen name="MessageAudience" getComponent={() => AudienceScreen} />
    <Stack.Screen name="WhatsAppQueue" getComponent={() => WhatsAppQueueScreen} />
    <Stack.Screen name="QueueEntries" getComponent={() => QueueEntriesScreen} />
  </>
);
