import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useUpdateQueue} from '../../../api/whatsAppQueues';
import {FormSheet} from '../../../components/forms/FormSheet';
import {Text} from '../../../components/text/Text';
import {MessageField} from '../MessageField';

const maxMessageLength = 1000;

interface EditQueueSheetProps {
  eventId: string;
  queue: Schemas['WhatsAppQueue'];
  onClose: () => void;
}

export function EditQueueSheet({eventId, queue, onClose}: EditQueueSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {message: queue.message}});
  const updateQueue = useUpdateQueue(eventId, queue.id);
  return (
    <FormSheet
      title={t('messages.queue.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={values => updateQueue.mutateAsync(values)}
      onClose={onClose}>
      <MessageField maxLength={maxMessageLength} numberOfLines={8} />
      <Text variant="caption" color="textSecondary">
        {t('messages.queue.editHint')}
      </Text>
    </FormSheet>
  );
}
