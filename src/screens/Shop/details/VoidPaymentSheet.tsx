import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useVoidOrderPayment} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Text} from '../../../components/text/Text';
import {formatNaira} from '../../../utils/money';
import {BuyerMessageNote} from './BuyerMessageNote';

interface VoidPaymentSheetProps {
  order: Schemas['ShopOrder'];
  payment: Schemas['OrderPayment'];
  onClose: () => void;
}

export function VoidPaymentSheet({order, payment, onClose}: VoidPaymentSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {reason: ''}});
  const voidPayment = useVoidOrderPayment(order, payment.id);
  return (
    <FormSheet
      title={t('shop.void.title', {amount: formatNaira(payment.amountKobo)})}
      form={form}
      submitLabel={t('shop.void.confirm')}
      onSubmit={voidPayment.mutateAsync}
      onClose={onClose}>
      <Text color="textSecondary">{t('shop.void.message')}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('shop.void.reason')}
        placeholder={t('shop.void.reasonPlaceholder')}
        autoFocus
      />
      <BuyerMessageNote order={order} />
    </FormSheet>
  );
}
