import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {computePercentage} from '../../../components/indicators/Progress';
import {StatTile, TileGrid} from '../../../components/indicators/StatTile';
import {formatNaira} from '../../../utils/money';
import {formatCount, joinDetails} from '../../../utils/text';
import {TablesTile} from '../../Tables/TablesTile';

export function DashboardTiles({
  eventId,
  dashboard,
}: {
  eventId: string;
  dashboard: Schemas['Dashboard'];
}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {guests, ticketCapacity, sprayCount} = dashboard;

  return (
    <TileGrid>
      <StatTile
        icon={UsersRound}
        tone="brand"
        label={t('dashboard.guests')}
        value={formatCount(guests.all)}
        caption={
          guests.pendingRequest > 0
            ? t('dashboard.requestsWaiting', {count: guests.pendingRequest})
            : t('dashboard.peopleComing', {
                count: guests.expectedPeople,
                formattedCount: formatCount(guests.expectedPeople),
              })
        }
        onPress={() => navigate('Guests', {eventId})}
      />
      <StatTile
        icon={Ticket}
        tone="info"
        label={t('dashboard.tickets')}
        value={formatCount(dashboard.ticketsSold)}
        caption={
          ticketCapacity > 0
            ? t('dashboard.soldOf', {capacity: formatCount(ticketCapacity)})
            : t('dashboard.noTiers')
        }
        onPress={() => navigate('Tickets', {eventId})}
      />
      <StatTile
        icon={Sparkles}
        tone="warning"
        label={t('dashboard.spray')}
        value={formatNaira(dashboard.sprayedKobo)}
        caption={t('dashboard.sprayCount', {
          count: sprayCount,
          formattedCount: formatCount(sprayCount),
        })}
        onPress={() => navigate('SpraySetup', {eventId})}
      />
      <StatTile
        icon={Gift}
        tone="success"
        label={t('dashboard.registry')}
        value={formatNaira(dashboard.giftedKobo)}
        caption={joinDetails(
          t('dashboard.fundCount', {count: dashboard.fundCount}),
          t('dashboard.itemCount', {count: dashboard.registryItemCount}),
        )}
        onPress={() => navigate('Registry', {eventId})}
      />
      <StatTile
        icon={Store}
        tone="info"
        label={t('dashboard.vendors')}
        value={t('dashboard.fraction', {
          part: dashboard.vendorArrivedCount,
          total: dashboard.vendorCount,
        })}
        caption={t('dashboard.arrived')}
        onPress={() => navigate('Vendors', {eventId})}
      />
      <StatTile
        icon={IdCard}
        tone="brand"
        label={t('dashboard.staff')}
        value={formatCount(dashboard.staffCount)}
        caption={t('dashboard.checkerCount', {count: dashboard.checkerCount})}
        onPress={() => navigate('Staff', {eventId})}
      />
      <StatTile
        icon={Wallet}
        tone="success"
        label={t('dashboard.wallet')}
        value={formatNaira(dashboard.availableKobo)}
        caption={t('dashboard.available')}
        onPress={() => navigate('Wallet', {eventId})}
      />
      <StatTile
        icon={ChartColumn}
        tone="warning"
        label={t('dashboard.analytics')}
        value={`${computePercentage(guests.checkedIn, guests.accepted)}%`}
        caption={t('dashboard.attendance')}
        onPress={() => navigate('Analytics', {eventId})}
      />
      <TablesTile eventId={eventId} />
    </TileGrid>
  );
}
