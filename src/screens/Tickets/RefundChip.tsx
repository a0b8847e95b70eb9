import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {StatusChip} from '../../components/indicators/StatusChip';

const outcomeTones = {
  refunded: 'neutral',
  disputed: 'warning',
  awaiting_funds: 'warning',
  failed: 'error',
} as const;

type RevokedTicket = Pick<Schemas['Ticket'], 'isDisputed' | 'refundStatus'>;

/** Reduces a revoked ticket's state to what people act on. A free ticket has no refund status. */
export function getRefundOutcome({
  isDisputed,
  refundStatus,
}: RevokedTicket): keyof typeof outcomeTones {
  if (isDisputed) {
    return 'disputed';
  }
  return refundStatus === 'awaiting_funds' || refundStatus === 'failed' ? refundStatus : 'refunded';
}

export function RefundChip({ticket}: {ticket: RevokedTicket}) {
  const {t} = useTranslation();
  const outcome = getRefundOutcome(ticket);
  return <StatusChip tone={outcomeTones[outcome]} label={t(`tickets.refund.${outcome}`)} />;
}
