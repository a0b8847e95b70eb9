import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCancelAnnouncement} from '../../../api/messages';
import {EventHeader} from '../../../components/layout/EventHeader';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import type {ScreenProps} from '../../../navigation/types';
import {MessageForm} from './MessageForm';
import type {MessageValues} from './messageValues';

export function ScheduledMessageScreen({navigation, route}: ScreenProps<'ScheduledMessage'>) {
  const {t} = useTranslation();
  const {eventId, announcement} = route.params;
  const {
    id,
    message,
    audience,
    groupName,
    tableLabel,
    subEventId,
    channel = 'sms',
    sendAt,
  } = announcement;
  const form = useForm<MessageValues>({
    defaultValues: {
      message,
      audience,
      segment: {groupName, tableLabel, subEventId},
      channel,
      sendAt,
    },
  });
  const cancelAnnouncement = useCancelAnnouncement(eventId, id);
  const [isCancelling, setIsCancelling] = useState(false);

  async function cancelMessage() {
    await cancelAnnouncement.mutateAsync();
    form.reset(); // Edits to a deleted message need no "Discard your changes?".
  }

  const header = (
    <EventHeader
      eventId={eventId}
      title={t('messages.compose.editTitle')}
      backIcon="close"
      actions={[
        {
          icon: Trash2,
          label: t('messages.compose.cancel.action'),
          onPress: () => setIsCancelling(true),
        },
      ]}
    />
  );
  return (
    <MessageForm eventId={eventId} form={form} announcementId={id} header={header}>
      {isCancelling && (
        <ConfirmDialog
          title={t('messages.compose.cancel.title')}
          message={t('messages.compose.cancel.message')}
          confirmLabel={t('messages.compose.cancel.confirm')}
          cancelLabel={t('messages.compose.cancel.keep')}
          isDestructive
          sendWrite={cancelMessage}
          onConfirmed={navigation.goBack}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </MessageForm>
  );
}
