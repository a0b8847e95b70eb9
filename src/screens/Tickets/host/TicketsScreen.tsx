import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../../api/events';
import {useTicketSales} from '../../../api/tickets';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {useDevice} from '../../../context/services';
import type {ScreenProps} from '../../../navigation/types';
import {RemoveTierDialog} from './RemoveTierDialog';
import {SalesSettings} from './SalesSettings';
import {SalesSummary} from './SalesSummary';
import {TicketTools} from './TicketTools';
import {TierList} from './TierList';
import {TierSheet} from './TierSheet';

type OpenOverlay =
  | {name: 'form'; tier?: Schemas['TicketTier']}
  | {name: 'remove'; tier: Schemas['TicketTier']};

const skeleton = [108, 144, 144].map((height, index) => <Skeleton key={index} height={height} />);

export function TicketsScreen({route, navigation}: ScreenProps<'Tickets'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const event = useEvent(eventId).data;
  const salesQuery = useTicketSales(eventId);
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);

  const url = salesQuery.data?.salesUrl;
  const shareAction = {
    icon: Share2,
    label: t('tickets.share'),
    onPress: () => sharing.shareText(t('tickets.shareMessage', {title: event?.title, url})),
  };

  return (
    <Screen
      header={
        <Header
          title={t('tickets.title')}
          caption={event?.title}
          actions={url ? [shareAction] : []}
        />
      }
      footer={
        <Button
          label={t('tickets.tier.add')}
          icon={Plus}
          requiresNetwork
          onPress={() => setOpenOverlay({name: 'form'})}
        />
      }>
      <ScrollContent isRefreshable>
        <QueryState query={salesQuery} skeleton={skeleton}>
          {sales =>
            sales.tiers.length === 0 ? (
              <EmptyState
                illustration="event"
                title={t('tickets.emptyTitle')}
                message={t('tickets.emptyMessage')}
              />
            ) : (
              <>
                <SalesSummary label={t('tickets.salesLabel')} {...sales} />
                <TierList
                  tiers={sales.tiers}
                  onEdit={tier => setOpenOverlay({name: 'form', tier})}
                />
                {event && <TicketTools event={event} tiers={sales.tiers} />}
                {event && <SalesSettings event={event} tiers={sales.tiers} />}
              </>
            )
          }
        </QueryState>
      </ScrollContent>
      {openOverlay?.name === 'form' && (
        <TierSheet
          eventId={eventId}
          tier={openOverlay.tier}
          onHide={({id, name}) =>
            navigation.navigate('DiscountCodes', {eventId, hiddenTier: {id, name}})
          }
          onRemove={tier => setOpenOverlay({name: 'remove', tier})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveTierDialog tier={openOverlay.tier} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
