import {useNavigation} from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {useSubEventSummaries} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {formatQueuePosition} from '../../../components/whatsApp/QueueProgressCard';
import {describeAudience} from '../messageLabels';

interface QueueCardProps {
  eventId: string;
  queue: Schemas['WhatsAppQueueSummary'];
}

export function QueueCard({eventId, queue}: QueueCardProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const {navigate} = useNavigation();
  const name = describeAudience(queue, subEvents);
  return (
    <Card variant="brand" hasRows>
      <ListRow
        title={t('messages.queue.cardTitle')}
        caption={`${name}\n${t('messages.queue.paused', formatQueuePosition(queue))}`}
        avatar={<IconBadge icon={MessageCircle} tone="success" />}
        action={
          <Button
            label={t('common.continue')}
            accessibilityLabel={t('messages.queue.continue', {name})}
            variant="outline"
            size="small"
            onPress={() => navigate('WhatsAppQueue', {eventId, queueId: queue.id})}
          />
        }
      />
    </Card>
  );
}
