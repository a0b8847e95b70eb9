import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {usePayment} from '../../api/payments';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {QueryScreen} from '../../components/states/QueryScreen';
import type {ScreenProps} from '../../navigation/types';
import {getPaymentOutcome} from './paymentOutcome';
import {PaymentStatus} from './PaymentStatus';

/** A payment that has succeeded, with the way back to what it bought. */
export function ReceiptScreen({navigation, route: {params}}: ScreenProps<'Receipt'>) {
  const {t} = useTranslation();
  const query = usePayment(params.paymentId, {isEnabled: true, pollIntervalMs: false});

  function renderPurchaseButton({kind, giftStyle, refunds, refusalReason}: Schemas['Payment']) {
    if (kind === 'spray' && giftStyle !== 'calm' && refunds.length === 0) {
      return (
        <Button
          label={t('checkout.actions.throwNotes')}
          icon={Sparkles}
          onPress={() => navigation.popTo('ThrowNotes', params)}
        />
      );
    }
    if (kind === 'ticket' && !refusalReason) {
      return (
        <Button
          label={t('checkout.actions.viewTickets')}
          icon={Ticket}
          onPress={() => navigation.navigate('TicketOrder', params)}
        />
      );
    }
    if (kind === 'shop') {
      return (
        <Button
          label={t('checkout.actions.viewOrder')}
          icon={ShoppingBag}
          onPress={() => navigation.navigate('BuyerOrder', params)}
        />
      );
    }
    return undefined;
  }

  return (
    <QueryScreen query={query}>
      {payment => (
        <Screen
          header={<Header title={t('checkout.receipt')} />}
          footer={renderPurchaseButton(payment)}>
          <PaymentStatus outcome={getPaymentOutcome(payment)} payment={payment} />
        </Screen>
      )}
    </QueryScreen>
  );
}
