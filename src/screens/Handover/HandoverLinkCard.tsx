import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {useHasPermission} from '../../api/events';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';

/** Renders nothing for anyone but the host. */
export function HandoverLinkCard({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canHandOver = useHasPermission(eventId, 'manage_payouts');
  if (!canHandOver) {
    return null;
  }
  return (
    <Card variant="muted" hasRows>
      <ListRow
        title={t('handover.title')}
        caption={t('handover.entryCaption')}
        leading={<IconBadge icon={Crown} tone="onBrand" />}
        hasChevron
        onPress={() => navigation.navigate('Handover', {eventId})}
      />
    </Card>
  );
}
