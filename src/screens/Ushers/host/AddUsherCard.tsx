import {useNavigation} from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {useEvent} from '../../../api/events';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';

/** Renders nothing unless the event admits guests. */
export function AddUsherCard({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const event = useEvent(eventId).data;
  if (!event || !isActionAllowed(event, 'scan')) {
    return null;
  }
  return (
    <Card variant="brand" hasRows>
      <ListRow
        title={t('ushers.add.title')}
        caption={t('ushers.add.entryCaption')}
        leading={<IconBadge icon={QrCode} tone="onBrand" />}
        hasChevron
        onPress={() => navigation.navigate('AddUsher', {eventId})}
      />
    </Card>
  );
}
