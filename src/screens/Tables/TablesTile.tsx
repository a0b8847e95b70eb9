import {useNavigation} from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import {useTranslation} from 'react-i18next';
import {useSeatingPlan} from '../../api/seating';
import {StatTile} from '../../components/indicators/StatTile';
import {formatCount} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';

/** The dashboard's way to the tables. */
export function TablesTile({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const plan = useSeatingPlan(eventId).data;
  return (
    <StatTile
      icon={Armchair}
      tone="brand"
      label={t('tables.title')}
      value={plan ? t('tables.tile.seated', {total: formatCount(plan.seatedCount)}) : '–'}
      caption={
        plan?.tables.length
          ? t('tables.tile.unseated', toPluralValues(plan.unseatedCount))
          : t('tables.tile.invitation')
      }
      onPress={() => navigation.navigate('Tables', {eventId})}
    />
  );
}
