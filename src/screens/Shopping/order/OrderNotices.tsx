import HandCoins from 'lucide-react-native/icons/hand-coins';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import type {BuyerOrder} from '../../../api/shopping';
import type {Schemas} from '../../../api/types';
import {Notice} from '../../../components/indicators/Notice';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {formatNaira} from '../../../utils/money';

const refundOutcomes = ['sent', 'awaiting_funds', 'delayed'] as const;

type RefundOutcome = (typeof refundOutcomes)[number];

const outcomeByStatus: Record<Schemas['RefundStatus'], RefundOutcome> = {
  requested: 'sent',
  processing: 'sent',
  processed: 'sent',
  awaiting_funds: 'awaiting_funds',
  needs_attention: 'delayed',
  failed: 'delayed',
};

/** Explains a closed event, and money that has left the order. */
export function OrderNotices({buyerOrder}: {buyerOrder: BuyerOrder}) {
  const {t} = useTranslation();
  const {order, restriction, refunds = []} = buyerOrder;
  const {disputedKobo = 0, handBackKobo = 0} = order;
  return (
    <>
      <RestrictionNotice restriction={restriction} />
      {refundOutcomes.map(outcome => (
        <RefundNotice key={outcome} outcome={outcome} refunds={refunds} />
      ))}
      {handBackKobo > 0 && (
        <Notice
          tone="info"
          icon={HandCoins}
          title={t('shopping.order.handBackTitle', {amount: formatNaira(handBackKobo)})}
          message={t('shopping.order.handBackMessage')}
        />
      )}
      {disputedKobo > 0 && (
        <Notice
          tone="warning"
          icon={ShieldAlert}
          title={t('shopping.order.disputeTitle', {amount: formatNaira(disputedKobo)})}
          message={t('shopping.order.disputeMessage')}
        />
      )}
    </>
  );
}

interface RefundNoticeProps {
  outcome: RefundOutcome;
  refunds: Schemas['PaymentRefund'][];
}

function RefundNotice({outcome, refunds}: RefundNoticeProps) {
  const {t} = useTranslation();
  const totalKobo = refunds
    .filter(({status}) => outcomeByStatus[status] === outcome)
    .reduce((total, {amountKobo}) => total + amountKobo, 0);
  if (totalKobo === 0) {
    return null;
  }
  return (
    <Notice
      tone={outcome === 'sent' ? 'info' : 'warning'}
      icon={Undo2}
      title={t(`shopping.refunds.${outcome}.title`, {amount: formatNaira(totalKobo)})}
      message={t(`shopping.refunds.${outcome}.message`)}
    />
  );
}
