import {useTranslation} from 'react-i18next';
import {useRefundTicket} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {formatNaira} from '../../../utils/money';

interface RefundTicketDialogProps {
  eventId: string;
  ticket: Schemas['Ticket'];
  onClose: () => void;
}

export function getRefundKind(ticket: Schemas['Ticket']) {
  return ticket.priceKobo === 0 ? 'free' : 'paid';
}

export function RefundTicketDialog({eventId, ticket, onClose}: RefundTicketDialogProps) {
  const {t} = useTranslation();
  const refundTicket = useRefundTicket(eventId, ticket.id);
  const kind = getRefundKind(ticket);
  return (
    <ConfirmDialog
      title={t(`tickets.refund.${kind}.title`, {amount: formatNaira(ticket.priceKobo)})}
      message={t(`tickets.refund.${kind}.message`, {buyerName: ticket.buyerName})}
      confirmLabel={t(`tickets.refund.${kind}.action`)}
      isDestructive
      sendWrite={refundTicket.mutateAsync}
      onClose={onClose}
    />
  );
}
