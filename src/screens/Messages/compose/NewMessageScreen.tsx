import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EventHeader} from '../../../components/layout/EventHeader';
import type {ScreenProps} from '../../../navigation/types';
import {MessageForm} from './MessageForm';
import type {MessageValues} from './messageValues';

export function NewMessageScreen({route}: ScreenProps<'Announcement'>) {
  const {t} = useTranslation();
  const {eventId, suggestedMessage, audience = 'all', channel = 'sms', segment = {}} = route.params;
  const defaultMessage = audience === 'invited' ? t('messages.compose.replyReminder') : '';
  const form = useForm<MessageValues>({
    defaultValues: {
      message: suggestedMessage ?? defaultMessage,
      audience,
      segment,
      channel,
      sendAt: '',
    },
  });
  return (
    <MessageForm
      eventId={eventId}
      form={form}
      header={<EventHeader eventId={eventId} title={t('messages.new')} backIcon="close" />}
    />
  );
}
