import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSetThankYouMessage} from '../../api/thankYous';
import {FormSheet} from '../../components/forms/FormSheet';
import {Text} from '../../components/text/Text';
import {MessageField} from '../Messages/MessageField';

const maxMessageLength = 1000;

interface EditMessageSheetProps {
  eventId: string;
  message: string;
  onClose: () => void;
}

export function EditMessageSheet({eventId, message, onClose}: EditMessageSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {message}});
  const setMessage = useSetThankYouMessage(eventId);
  return (
    <FormSheet
      title={t('thankYous.edit')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={values => setMessage.mutateAsync(values)}
      onClose={onClose}>
      <MessageField maxLength={maxMessageLength} numberOfLines={5} placeholderNames={['name']} />
      <Text variant="caption" color="textSecondary">
        {t('thankYous.editHint')}
      </Text>
    </FormSheet>
  );
}
