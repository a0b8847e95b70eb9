import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Avatar} from '../../../components/graphics/Avatar';
import {ListRow} from '../../../components/lists/ListRow';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {RefundChip} from '../RefundChip';

export function TicketRow({ticket, onPress}: {ticket: Schemas['Ticket']; onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={ticket.holderName}
      caption={joinDetails(
        ticket.isComplimentary ? t('tickets.buyers.complimentary') : ticket.discountCode,
        ticket.buyerName === ticket.holderName
          ? formatDateTime(ticket.createdAt)
          : t('tickets.buyers.boughtBy', {name: ticket.buyerName}),
      )}
      avatar={<Avatar name={ticket.holderName} />}
      trailing={<TicketChip ticket={ticket} />}
      onPress={onPress}
    />
  );
}

export function TicketChip({ticket}: {ticket: Schemas['Ticket']}) {
  const {t} = useTranslation();
  if (ticket.status === 'refunded') {
    return ticket.priceKobo === 0 ? (
      <StatusChip tone="neutral" label={t('tickets.buyers.revoked')} />
    ) : (
      <RefundChip ticket={ticket} />
    );
  }
  return ticket.checkedInAt ? (
    <StatusChip tone="success" icon={Check} label={t('tickets.buyers.checkedIn')} />
  ) : (
    <StatusChip tone="info" label={t('tickets.buyers.valid')} />
  );
}
