import Info from 'lucide-react-native/icons/info';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../api/events';
import {useFetchRefundPreview} from '../../../api/refunds';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DividedRows} from '../../../components/layout/Divider';
import {ErrorNotice, Notice} from '../../../components/indicators/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay, type Overlay} from '../../../components/overlays/useOverlay';
import {useDevice} from '../../../context/services';
import {formatDateTime} from '../../../utils/dates';
import {formatPhone} from '../../../utils/text';
import {formatPrice} from '../formatPrice';
import {getRefundOutcome} from '../RefundChip';
import {getRefundKind} from './RefundTicketDialog';
import {TicketChip} from './TicketRow';

interface TicketSheetProps {
  eventId: string;
  ticket: Schemas['Ticket'];
  onRefund: (preview: Schemas['RefundPreview']) => void;
  onTransfer: () => void;
  onViewOwedRefunds: () => void;
  onClose: () => void;
}

export function TicketSheet({
  eventId,
  ticket,
  onRefund,
  onTransfer,
  onViewOwedRefunds,
  onClose,
}: TicketSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const refundOutcome = getRefundOutcome(ticket);
  const isOwed = refundOutcome === 'failed' || refundOutcome === 'awaiting_funds';
  const holderContact = findOwnContact(ticket);
  const validButtons = (
    <>
      {!ticket.checkedInAt && (
        <Button
          label={t('tickets.transfer.action')}
          variant="outline"
          requiresNetwork
          onPress={() => overlay.close(onTransfer)}
        />
      )}
      <RefundButton
        eventId={eventId}
        ticket={ticket}
        onRefund={preview => overlay.close(() => onRefund(preview))}
      />
    </>
  );
  const owedButton = isOwed && (
    <Button label={t('wallet.owed.viewLabel')} onPress={() => overlay.close(onViewOwedRefunds)} />
  );

  return (
    <Sheet
      overlay={overlay}
      title={ticket.holderName}
      footer={ticket.status === 'valid' ? validButtons : owedButton}>
      {refundOutcome !== 'refunded' && (
        <Notice tone="warning" icon={Info} title={t(`tickets.refund.hostNotes.${refundOutcome}`)} />
      )}
      <Card variant="muted" hasRows>
        <DividedRows>
          <DetailRow label={t('tickets.buyers.status')} control={<TicketChip ticket={ticket} />} />
          {holderContact ? (
            <DetailRow label={t('tickets.transfer.holderContact')} value={holderContact} />
          ) : null}
          {ticket.transferredAt ? (
            <DetailRow
              label={t('tickets.transfer.transferred')}
              value={formatDateTime(ticket.transferredAt)}
            />
          ) : null}
          <DetailRow
            label={t(`tickets.buyers.${ticket.isComplimentary ? 'givenTo' : 'buyer'}`)}
            value={ticket.buyerName}
          />
          {ticket.buyerPhone ? (
            <DetailRow label={t('common.contact.phone')} value={formatPhone(ticket.buyerPhone)} />
          ) : null}
          {ticket.buyerEmail ? (
            <DetailRow label={t('common.contact.email')} value={ticket.buyerEmail} />
          ) : null}
          <DetailRow
            label={t('tickets.buyers.paid')}
            value={
              ticket.isComplimentary
                ? t('tickets.buyers.complimentary')
                : formatPrice(ticket.priceKobo)
            }
          />
          {ticket.discountCode ? (
            <DetailRow label={t('discounts.form.code')} value={ticket.discountCode} />
          ) : null}
          <DetailRow
            label={t(`tickets.buyers.${ticket.isComplimentary ? 'givenDate' : 'date'}`)}
            value={formatDateTime(ticket.createdAt)}
          />
        </DividedRows>
      </Card>
      {ticket.inviteUrl ? (
        <SharePassButton eventId={eventId} url={ticket.inviteUrl} overlay={overlay} />
      ) : null}
    </Sheet>
  );
}

/** Returns the holder's contact, unless it is the buyer's. */
function findOwnContact({holderPhone, holderEmail, buyerPhone, buyerEmail}: Schemas['Ticket']) {
  if (holderPhone && holderPhone !== buyerPhone) {
    return formatPhone(holderPhone);
  }
  return holderEmail === buyerEmail ? undefined : holderEmail;
}

function SharePassButton({
  eventId,
  url,
  overlay,
}: {
  eventId: string;
  url: string;
  overlay: Overlay;
}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const message = t('tickets.order.shareMessage', {title: useEvent(eventId).data?.title, url});
  return (
    <Button
      label={t('tickets.order.share')}
      icon={Share2}
      variant="outline"
      onPress={() => overlay.close(() => sharing.shareText(message))}
    />
  );
}

type RefundButtonProps = Pick<TicketSheetProps, 'eventId' | 'ticket' | 'onRefund'>;

/** Reads what the refund would do to the wallet, so that its confirmation can say so. */
function RefundButton({eventId, ticket, onRefund}: RefundButtonProps) {
  const {t} = useTranslation();
  const fetchPreview = useFetchRefundPreview(eventId, ticket.id);
  const [errorMessage, setErrorMessage] = useState<string>();

  function startRefund() {
    setErrorMessage(undefined);
    fetchPreview.mutate(undefined, {
      onSuccess: onRefund,
      onError: ({message}) => setErrorMessage(message),
    });
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={t(`tickets.refund.${getRefundKind(ticket)}.action`)}
        variant="danger"
        requiresNetwork
        isLoading={fetchPreview.isPending}
        onPress={startRefund}
      />
    </>
  );
}
