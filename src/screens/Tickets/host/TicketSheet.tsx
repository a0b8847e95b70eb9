import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DividedRows} from '../../../components/layout/Divider';
import {Notice} from '../../../components/indicators/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {formatDateTime} from '../../../utils/dates';
import {formatPhone} from '../../../utils/text';
import {formatPrice} from '../formatPrice';
import {getRefundOutcome} from '../RefundChip';
import {getRefundKind} from './RefundTicketDialog';
import {TicketChip} from './TicketRow';

interface TicketSheetProps {
  ticket: Schemas['Ticket'];
  onRefund: () => void;
  onClose: () => void;
}

export function TicketSheet({ticket, onRefund, onClose}: TicketSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const refundOutcome = getRefundOutcome(ticket.refundStatus);
  const refundButton = (
    <Button
      label={t(`tickets.refund.${getRefundKind(ticket)}.action`)}
      variant="danger"
      requiresNetwork
      onPress={() => overlay.close(onRefund)}
    />
  );

  return (
    <Sheet
      overlay={overlay}
      title={ticket.holderName}
      footer={ticket.status === 'valid' && refundButton}>
      {refundOutcome !== 'refunded' && (
        <Notice tone="warning" icon={Info} title={t(`tickets.refund.hostNotes.${refundOutcome}`)} />
      )}
      <Card variant="muted" hasRows>
        <DividedRows>
          <DetailRow label={t('tickets.buyers.status')} control={<TicketChip ticket={ticket} />} />
          <DetailRow label={t('tickets.buyers.buyer')} value={ticket.buyerName} />
          {ticket.buyerPhone ? (
            <DetailRow label={t('common.contact.phone')} value={formatPhone(ticket.buyerPhone)} />
          ) : null}
          {ticket.buyerEmail ? (
            <DetailRow label={t('common.contact.email')} value={ticket.buyerEmail} />
          ) : null}
          <DetailRow label={t('tickets.buyers.paid')} value={formatPrice(ticket.priceKobo)} />
          <DetailRow label={t('tickets.buyers.date')} value={formatDateTime(ticket.createdAt)} />
        </DividedRows>
      </Card>
    </Sheet>
  );
}
