import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBuyerOrder, type BuyerOrder} from '../../../api/shopping';
import {Button} from '../../../components/buttons/Button';
import {QueryScreen} from '../../../components/states/QueryScreen';
import type {ScreenProps} from '../../../navigation/types';
import {RepeatPaymentGuard} from '../../Checkout/RepeatPaymentGuard';
import {useProductCheckout} from '../../Checkout/useProductCheckout';
import {SavedNote} from '../../Invitations/SavedNote';
import type {PartAmountValues} from '../PartAmountField';
import {minPartKobo} from '../partPayment';
import {BalanceSheet} from './BalanceSheet';
import {OrderLayout} from './OrderLayout';
import {canPayBalance, PayBalanceButton} from './PayBalanceButton';

export function BuyerOrderScreen({route}: ScreenProps<'BuyerOrder'>) {
  const query = useBuyerOrder(route.params);
  return (
    <QueryScreen query={query}>
      {buyerOrder => (
        <OrderView key={buyerOrder.order.token} buyerOrder={buyerOrder} query={query} />
      )}
    </QueryScreen>
  );
}

interface OrderViewProps {
  buyerOrder: BuyerOrder;
  query: ReturnType<typeof useBuyerOrder>;
}

function OrderView({buyerOrder, query}: OrderViewProps) {
  const {order, allowsPartPayment} = buyerOrder;
  const {t} = useTranslation();
  const checkout = useProductCheckout(order.id);
  const partForm = useForm<PartAmountValues>({defaultValues: {partAmountKobo: ''}});
  const [isPayingPart, setIsPayingPart] = useState(false);
  const canPay = canPayBalance(buyerOrder);
  const canPayPart =
    canPay && allowsPartPayment && order.owedKobo >= 2 * minPartKobo && !checkout.unresolved;

  const footer = canPay && (
    <RepeatPaymentGuard checkout={checkout} isOnDark>
      <PayBalanceButton order={order} onCheckout={checkout.openCheckout} />
    </RepeatPaymentGuard>
  );
  const partPaymentButton = canPayPart && (
    <Button
      label={t('shopping.payment.payPart')}
      icon={HandCoins}
      variant="onDark"
      requiresNetwork
      onPress={() => setIsPayingPart(true)}
    />
  );
  return (
    <OrderLayout
      buyerOrder={buyerOrder}
      query={query}
      partPaymentButton={partPaymentButton}
      offlineNote={query.isSaved && <SavedNote />}
      footer={footer}>
      {isPayingPart && (
        <BalanceSheet
          order={order}
          form={partForm}
          checkout={checkout}
          onClose={() => setIsPayingPart(false)}
        />
      )}
    </OrderLayout>
  );
}
