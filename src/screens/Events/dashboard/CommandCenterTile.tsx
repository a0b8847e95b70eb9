import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../api/connectivity';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {Icon} from '../../../components/graphics/Icon';
import {ListRow} from '../../../components/lists/ListRow';
import {ProgressRing} from '../../../components/indicators/Progress';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {formatCount} from '../../../utils/text';
import {healthAppearances} from '../../CommandCenter/healthAppearances';

export function CommandCenterTile({
  eventId,
  dashboard,
}: {
  eventId: string;
  dashboard: Schemas['Dashboard'];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const health = useIsOnline() ? dashboard.health : 'red';
  const {checkedIn, accepted} = dashboard.guests;
  const caption = t('dashboard.checkedIn', {
    checkedInCount: formatCount(checkedIn),
    confirmedCount: formatCount(accepted),
  });

  const ring = (
    <ProgressRing value={checkedIn} total={accepted} size={48}>
      <Icon icon={Activity} color="textBrand" />
    </ProgressRing>
  );
  return (
    <Card variant="brand" hasRows>
      <ListRow
        title={t('commandCenter.title')}
        caption={caption}
        avatar={ring}
        trailing={
          <StatusChip {...healthAppearances[health]} label={t(`dashboard.health.${health}`)} />
        }
        onPress={() => navigation.navigate('CommandCenter', {eventId})}
      />
    </Card>
  );
}
