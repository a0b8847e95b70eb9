import IdCard from 'lucide-react-native/icons/id-card';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';

export function ResponsibilityCard({responsibility}: {responsibility?: string}) {
  const {t} = useTranslation();
  if (!responsibility) {
    return null;
  }
  return (
    <Card variant="muted" hasRows>
      <ListRow
        leading={<IconBadge icon={IdCard} />}
        overline={t('events.dashboard.responsibility')}
        title={responsibility}
        maxTitleLines={8}
      />
    </Card>
  );
}
