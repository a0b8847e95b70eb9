import Gift from 'lucide-react-native/icons/gift';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {useTicketSales, useTierTickets} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {EventHeader} from '../../../components/layout/EventHeader';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/layout/Screen';
import {SearchField} from '../../../components/inputs/SearchField';
import {EmptyState} from '../../../components/states/EmptyState';
import type {ScreenProps} from '../../../navigation/types';
import {useDebouncedValue} from '../../../utils/useDebouncedValue';
import {GiveTicketsFlow} from './GiveTicketsFlow';
import {RefundTicketDialog} from './RefundTicketDialog';
import {SalesSummary} from './SalesSummary';
import {TicketRow} from './TicketRow';
import {TicketSheet} from './TicketSheet';

type OpenOverlay =
  | {name: 'give'}
  | {name: 'details'; ticket: Schemas['Ticket']}
  | {name: 'refund'; ticket: Schemas['Ticket']; preview: Schemas['RefundPreview']};

export function TierBuyersScreen({route, navigation}: ScreenProps<'TierBuyers'>) {
  const {eventId, tierId} = route.params;
  const {t} = useTranslation();
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim());
  const tickets = useTierTickets(eventId, tierId, search);
  const tier = useTicketSales(eventId).data?.tiers.find(({id}) => id === tierId);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const openOwedRefunds = () => navigation.navigate('OwedRefunds', {eventId});
  const emptyReason = search ? 'noMatch' : 'empty';
  const event = useEvent(eventId).data;
  const canGive = event && isActionAllowed(event, 'issue_tickets') && tier?.status !== 'archived';
  const giveButton = (
    <Button
      label={t('tickets.give.title')}
      icon={Gift}
      variant="outline"
      requiresNetwork
      onPress={() => setOpenOverlay({name: 'give'})}
    />
  );

  function openTransfer({id: ticketId, guestId, holderName}: Schemas['Ticket']) {
    const source = {eventId, ticketId, guestId};
    navigation.navigate('TransferTicket', {source, holderName, tierName: tier?.name});
  }

  return (
    <Screen
      header={<EventHeader eventId={eventId} title={t('tickets.buyers.title')} />}
      footer={canGive && giveButton}>
      <PagedList
        query={tickets}
        header={
          <>
            {tier && (
              <SalesSummary
                label={tier.name}
                sold={tier.sold}
                capacity={tier.quantity}
                revenueKobo={tier.revenueKobo ?? 0}
              />
            )}
            <SearchField
              label={t('tickets.buyers.search')}
              value={searchInput}
              onChange={setSearchInput}
            />
          </>
        }
        renderItem={ticket => (
          <TicketRow ticket={ticket} onPress={() => setOpenOverlay({name: 'details', ticket})} />
        )}
        empty={
          <EmptyState
            illustration="guests"
            title={t(`tickets.buyers.${emptyReason}Title`)}
            message={t(`tickets.buyers.${emptyReason}Message`)}
          />
        }
      />
      {openOverlay?.name === 'give' && tier && event && (
        <GiveTicketsFlow tier={tier} eventTitle={event.title} onClose={closeOverlay} />
      )}
      {openOverlay?.name === 'details' && (
        <TicketSheet
          eventId={eventId}
          ticket={openOverlay.ticket}
          onRefund={preview => setOpenOverlay({...openOverlay, name: 'refund', preview})}
          onTransfer={() => openTransfer(openOverlay.ticket)}
          onViewOwedRefunds={openOwedRefunds}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'refund' && (
        <RefundTicketDialog
          eventId={eventId}
          ticket={openOverlay.ticket}
          preview={openOverlay.preview}
          onShortfall={openOwedRefunds}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
