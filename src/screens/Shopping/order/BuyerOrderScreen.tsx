import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBuyerOrder, usePayBalance, type BuyerOrder} from '../../../api/shopping';
import {Button} from '../../../components/buttons/Button';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import {createEventTheme} from '../../../constants/themes';
import type {ScreenProps} from '../../../navigation/types';
import {formatNaira} from '../../../utils/money';
import {RepeatPaymentGuard} from '../../Checkout/RepeatPaymentGuard';
import {useProductCheckout} from '../../Checkout/useProductCheckout';
import {SavedNote} from '../../Invitations/SavedNote';
import type {PartAmountValues} from '../PartAmountField';
import {minPartKobo} from '../partPayment';
import {BalanceSheet} from './BalanceSheet';
import {CollectionCard} from './CollectionCard';
import {DriverButton} from './DriverButton';
import {findUsableCode, OrderCard} from './OrderCard';
import {OrderNotices} from './OrderNotices';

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
  const {order, restriction, allowsPartPayment} = buyerOrder;
  const {t} = useTranslation();
  const checkout = useProductCheckout(order.id);
  const payBalance = usePayBalance(order.token);
  const partForm = useForm<PartAmountValues>({defaultValues: {partAmountKobo: ''}});
  const [isPayingPart, setIsPayingPart] = useState(false);
  const isCollectable = findUsableCode(order) !== undefined;
  const canPay = order.status === 'owing' && !restriction;
  const canPayPart =
    canPay && allowsPartPayment && order.owedKobo >= 2 * minPartKobo && !checkout.unresolved;

  const footer = canPay && (
    <RepeatPaymentGuard checkout={checkout} isOnDark>
      <Button
        label={t('shopping.payment.payBalance', {amount: formatNaira(order.owedKobo)})}
        requiresNetwork
        isLoading={payBalance.isPending}
        onPress={() =>
          payBalance.mutate(
            {expectedAmountKobo: order.owedKobo},
            {onSuccess: checkout.openCheckout},
          )
        }
      />
    </RepeatPaymentGuard>
  );
  return (
    <Screen
      darkBackground={createEventTheme(buyerOrder.themeColor).background}
      header={<Header title={t('shopping.order.title')} caption={buyerOrder.eventTitle} isOnDark />}
      footer={footer}>
      <ScrollContent isRefreshable>
        <OrderNotices buyerOrder={buyerOrder} />
        <OrderCard buyerOrder={buyerOrder} />
        <StaleDataBanner query={query} />
        {isCollectable && <CollectionCard points={buyerOrder.collectionPoints} />}
        {canPayPart && (
          <Button
            label={t('shopping.payment.payPart')}
            icon={HandCoins}
            variant="onDark"
            requiresNetwork
            onPress={() => setIsPayingPart(true)}
          />
        )}
        {isCollectable && <DriverButton buyerOrder={buyerOrder} />}
        {isCollectable && query.isSaved && <SavedNote />}
      </ScrollContent>
      {isPayingPart && (
        <BalanceSheet
          order={order}
          form={partForm}
          checkout={checkout}
          onClose={() => setIsPayingPart(false)}
        />
      )}
    </Screen>
  );
}
