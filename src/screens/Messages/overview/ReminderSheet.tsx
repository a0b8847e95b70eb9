import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import {useTranslation} from 'react-i18next';
import {useAnnouncementPreview} from '../../../api/messages';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {ActionRows} from '../../../components/overlays/ActionSheet';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {PreviewCard} from '../PreviewCard';

interface ReminderSheetProps {
  eventId: string;
  reminder: Schemas['Reminder'];
  caption: string;
  onClose: () => void;
}

/** A reminder's text and cost, and the ways to send it by hand. */
export function ReminderSheet({eventId, reminder, caption, onClose}: ReminderSheetProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const overlay = useOverlay(onClose);
  const {kind, state, audience, message, subEventId} = reminder;
  const choice = {audience, subEventId, channel: 'sms'} as const;
  const preview = useAnnouncementPreview(eventId, {...choice, message});

  function composeReminder(channel: Schemas['AnnouncementChannel']) {
    navigate('Announcement', {
      eventId,
      audience,
      channel,
      suggestedMessage: message,
      segment: {subEventId},
    });
  }

  const actions = [
    state === 'no_date' && {
      label: t('messages.reminders.setDate'),
      icon: CalendarClock,
      onPress: () => navigate('EditEvent', {eventId}),
    },
    {label: t('messages.reminders.sendNow'), icon: Send, onPress: () => composeReminder('sms')},
    {
      label: t('messages.reminders.sendOnWhatsApp'),
      icon: MessageCircle,
      onPress: () => composeReminder('whatsapp'),
    },
  ];
  return (
    <Sheet overlay={overlay} title={t(`messages.reminders.titles.${kind}`)} caption={caption}>
      <Card variant="muted">
        <Text>{message}</Text>
      </Card>
      <PreviewCard
        query={preview}
        channel="sms"
        onSeeWho={reach =>
          overlay.close(() => navigate('MessageAudience', {eventId, choice, reach}))
        }
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(subEventId ? 'messages.reminders.sessionsHint' : 'messages.reminders.hint')}
      </Text>
      <ActionRows overlay={overlay} actions={actions} />
    </Sheet>
  );
}
