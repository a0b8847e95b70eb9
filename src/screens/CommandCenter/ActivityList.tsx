import Activity from 'lucide-react-native/icons/activity';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {useCurrentTime} from '../../utils/useCurrentTime';
import {ActivityRow} from './ActivityRow';

const collapsedRowCount = 4;
const clockIntervalMs = 10_000;

export function ActivityList({report: {activity, giftStyle}}: {report: Schemas['CommandCenter']}) {
  const {t} = useTranslation();
  const now = useCurrentTime(clockIntervalMs);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: t(isExpanded ? 'commandCenter.showLess' : 'commandCenter.showMore'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  const visibleItems = isExpanded ? activity : activity.slice(0, collapsedRowCount);

  return (
    <>
      <SectionHeader
        title={t('commandCenter.activityTitle')}
        action={activity.length > collapsedRowCount ? toggleAction : undefined}
      />
      {activity.length > 0 ? (
        <DividedRows>
          {visibleItems.map(item => (
            <ActivityRow key={item.id} item={item} giftStyle={giftStyle} now={now} />
          ))}
        </DividedRows>
      ) : (
        <Card variant="muted" hasRows>
          <ListRow
            title={t('commandCenter.noActivityTitle')}
            caption={t('commandCenter.noActivityMessage')}
            leading={<IconBadge icon={Activity} tone="neutral" />}
          />
        </Card>
      )}
    </>
  );
}
