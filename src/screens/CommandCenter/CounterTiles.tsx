import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {StatTile, TileGrid} from '../../components/indicators/StatTile';
import {formatNaira} from '../../utils/money';
import {formatCount} from '../../utils/text';

interface CounterTilesProps {
  eventId: string;
  report: Schemas['CommandCenter'];
  onShowGuests: (filter: Schemas['GuestFilter']) => void;
}

export function CounterTiles({eventId, report, onShowGuests}: CounterTilesProps) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {vendorCount, vendorArrivedCount, sprayCount} = report;
  const expectedVendorCount = vendorCount - vendorArrivedCount;
  const isSubEventUpcoming = report.status === 'live' && report.hasSubEventStarted === false;
  const noShowStage = isSubEventUpcoming ? 'upcoming' : report.status;

  return (
    <TileGrid>
      <StatTile
        icon={UsersRound}
        tone="brand"
        label={t('commandCenter.attendance')}
        value={formatCount(report.attendanceCount)}
        caption={t('commandCenter.attendanceCaption', {
          count: report.expectedAttendanceCount,
          formattedCount: formatCount(report.expectedAttendanceCount),
        })}
        onPress={() => onShowGuests('checked_in')}
      />
      <StatTile
        icon={UserRoundCheck}
        tone="success"
        label={t('commandCenter.confirmed')}
        value={formatCount(report.confirmedCount)}
        caption={t('commandCenter.confirmedCaption', {count: report.confirmedCount})}
        onPress={() => onShowGuests('accepted')}
      />
      <StatTile
        icon={UserRoundX}
        tone="warning"
        label={t('commandCenter.noShows')}
        value={formatCount(report.noShowCount)}
        caption={t(`commandCenter.noShowCaptions.${noShowStage}`, {count: report.noShowCount})}
        onPress={() => onShowGuests('no_show')}
      />
      <StatTile
        icon={Store}
        tone="info"
        label={t('dashboard.features.vendors')}
        value={t('dashboard.fraction', {part: vendorArrivedCount, total: vendorCount})}
        caption={t('commandCenter.stillExpected', {count: expectedVendorCount})}
        onPress={() =>
          navigate('Vendors', {eventId, filter: expectedVendorCount > 0 ? 'expected' : undefined})
        }
      />
      <StatTile
        icon={Wallet}
        tone="success"
        label={t('commandCenter.collected')}
        value={formatNaira(report.collectedKobo)}
        caption={t('commandCenter.collectedCaption')}
        onPress={() => navigate('Wallet', {eventId})}
      />
      <StatTile
        icon={Sparkles}
        tone="brand"
        label={t('commandCenter.sprayed', {context: report.giftStyle})}
        value={formatNaira(report.sprayedKobo)}
        caption={t('dashboard.sprayCount', {
          context: report.giftStyle,
          count: sprayCount,
          formattedCount: formatCount(sprayCount),
        })}
        onPress={() => navigate('Board', {eventId})}
      />
    </TileGrid>
  );
}
