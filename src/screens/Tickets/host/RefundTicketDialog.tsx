import {useTranslation} from 'react-i18next';
import {useRefundTicket} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {formatNaira} from '../../../utils/money';

interface RefundTicketDialogProps {
  eventId: string;
  ticket: Schemas['Ticket'];
  preview: Schemas['RefundPreview'];
  /** Runs after a refund that the wallet cannot cover. */
  onShortfall: () => void;
  onClose: () => void;
}

export function getRefundKind(ticket: Schemas['Ticket']) {
  return ticket.priceKobo === 0 ? 'free' : 'paid';
}

export function RefundTicketDialog({
  eventId,
  ticket,
  preview,
  onShortfall,
  onClose,
}: RefundTicketDialogProps) {
  const {t} = useTranslation();
  const refundTicket = useRefundTicket(eventId, ticket.id);
  const kind = getRefundKind(ticket);
  const hasShortfall = kind === 'paid' && preview.shortfallKobo > 0;
  return (
    <ConfirmDialog
      title={t(`tickets.refund.${kind}.title`, {amount: formatNaira(ticket.priceKobo)})}
      message={t(
        hasShortfall ? 'tickets.refund.paid.shortfallMessage' : `tickets.refund.${kind}.message`,
        {
          buyerName: ticket.buyerName,
          debit: formatNaira(preview.walletDebitKobo),
          shortfall: formatNaira(preview.shortfallKobo),
        },
      )}
      confirmLabel={t(`tickets.refund.${kind}.action`)}
      isDestructive
      sendWrite={refundTicket.mutateAsync}
      onConfirmed={hasShortfall ? onShortfall : undefined}
      onClose={onClose}
    />
  );
}
