import {useWatch, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePayBalance, type BuyerOrder} from '../../../api/shopping';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {parseNaira, requireKobo} from '../../../utils/money';
import type {ProductCheckout} from '../../Checkout/useProductCheckout';
import {CheckoutSheet} from '../CheckoutSheet';
import {PartAmountField, type PartAmountValues} from '../PartAmountField';
import {minPartKobo} from '../partPayment';

interface BalanceSheetProps {
  order: BuyerOrder['order'];
  form: UseFormReturn<PartAmountValues>;
  checkout: ProductCheckout;
  onClose: () => void;
}

export function BalanceSheet({order, form, checkout, onClose}: BalanceSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const payBalance = usePayBalance(order.token);
  const partAmount = useWatch({control: form.control, name: 'partAmountKobo'});
  return (
    <CheckoutSheet
      overlay={overlay}
      title={t('shopping.payment.part')}
      form={form}
      checkout={checkout}
      amountKobo={parseNaira(partAmount).kobo}
      startCheckout={values =>
        payBalance.mutateAsync({
          partAmountKobo: requireKobo(values.partAmountKobo),
          expectedAmountKobo: order.owedKobo,
        })
      }>
      <PartAmountField minKobo={minPartKobo} dueKobo={order.owedKobo} />
    </CheckoutSheet>
  );
}
