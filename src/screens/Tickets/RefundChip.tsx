import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {StatusChip} from '../../components/indicators/StatusChip';

const outcomeTones = {refunded: 'neutral', awaiting_funds: 'warning', failed: 'error'} as const;

/** Reduces a refund's status to what people act on. A free ticket has no refund status. */
export function getRefundOutcome(status?: Schemas['RefundStatus']): keyof typeof outcomeTones {
  return status === 'awaiting_funds' || status === 'failed' ? status : 'refunded';
}

export function RefundChip({status}: {status?: Schemas['RefundStatus']}) {
  const {t} = useTranslation();
  const outcome = getRefundOutcome(status);
  return <StatusChip tone={outcomeTones[outcome]} label={t(`tickets.refund.${outcome}`)} />;
}
