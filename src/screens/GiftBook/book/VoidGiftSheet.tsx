import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useVoidGift} from '../../../api/giftBook';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {Text} from '../../../components/text/Text';
import {summarizeGift} from '../giftLabels';

export function VoidGiftSheet({gift, onClose}: {gift: Schemas['Gift']; onClose: () => void}) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {reason: ''}});
  const voidGift = useVoidGift(gift);

  async function submitVoid({reason}: {reason: string}) {
    await voidGift.mutateAsync(reason);
    showSuccessToast(t('giftBook.void.result'));
  }

  return (
    <FormSheet
      title={t('giftBook.void.title')}
      form={form}
      submitLabel={t('giftBook.void.confirm')}
      onSubmit={submitVoid}
      onClose={onClose}>
      <Text variant="bodyLarge" weight="semibold">
        {summarizeGift(gift)}
      </Text>
      <Text color="textSecondary">{t('giftBook.void.message')}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('giftBook.void.reason')}
        placeholder={t('giftBook.void.reasonPlaceholder')}
        autoFocus
      />
    </FormSheet>
  );
}
