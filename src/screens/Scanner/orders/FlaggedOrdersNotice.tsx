import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useCollectionConflicts} from '../../../api/checkIns';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/indicators/Notice';

/** Renders nothing while no order is flagged. */
export function FlaggedOrdersNotice({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: conflicts = [], hasNextPage} = useCollectionConflicts(eventId);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t(hasNextPage ? 'scanner.flaggedOrders.noticeMore' : 'scanner.flaggedOrders.notice', {
        count: conflicts.length,
      })}
      trailing={
        <TextButton
          label={t('scanner.flaggedOrders.review')}
          onPress={() => navigation.navigate('FlaggedOrders', {eventId})}
        />
      }
    />
  );
}
