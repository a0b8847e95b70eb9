import {useTranslation} from 'react-i18next';
import {usePayBalance, type BuyerOrder} from '../../../api/shopping';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {formatNaira} from '../../../utils/money';

export function canPayBalance({order, restriction}: BuyerOrder): boolean {
  return order.status === 'owing' && !restriction;
}

interface PayBalanceButtonProps {
  order: BuyerOrder['order'];
  onCheckout: (checkout: Schemas['Checkout']) => void;
}

export function PayBalanceButton({order, onCheckout}: PayBalanceButtonProps) {
  const {t} = useTranslation();
  const payBalance = usePayBalance(order.token);
  return (
    <Button
      label={t('shopping.payment.payBalance', {amount: formatNaira(order.owedKobo)})}
      requiresNetwork
      isLoading={payBalance.isPending}
      onPress={() =>
        payBalance.mutate({expectedAmountKobo: order.owedKobo}, {onSuccess: onCheckout})
      }
    />
  );
}
