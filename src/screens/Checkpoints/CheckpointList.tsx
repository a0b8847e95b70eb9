import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCheckpoints, type Checkpoint} from '../../api/checkpoints';
import {useSubEventSummaries, type SubEventSummary} from '../../api/subEvents';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {ListRow} from '../../components/lists/ListRow';
import {QueryState} from '../../components/states/QueryState';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {i18n} from '../../locales/i18n';
import {joinDetails} from '../../utils/text';
import {CheckpointBadge} from './CheckpointBadge';

interface CheckpointListProps {
  eventId: string;
  /** Absent once the event cannot be edited. */
  onEdit?: (checkpoint: Checkpoint) => void;
}

/** Lists the checkpoints that the host added. An entry is part of its session. */
export function CheckpointList({eventId, onEdit}: CheckpointListProps) {
  const {t} = useTranslation();
  const query = useCheckpoints(eventId);
  const subEvents = useSubEventSummaries(eventId);

  function renderRows(checkpoints: Checkpoint[]) {
    if (checkpoints.length === 0) {
      return (
        <Card variant="muted" hasRows>
          <ListRow
            title={t('checkpoints.empty.title')}
            caption={onEdit && t('checkpoints.empty.message')}
            leading={<CheckpointBadge kind="entry" />}
          />
        </Card>
      );
    }
    return (
      <DividedRows>
        {checkpoints.map(checkpoint => (
          <ListRow
            key={checkpoint.id}
            title={checkpoint.name}
            caption={describeCheckpoint(checkpoint, subEvents)}
            leading={<CheckpointBadge kind={checkpoint.kind} />}
            hasChevron={onEdit !== undefined}
            onPress={onEdit && (() => onEdit(checkpoint))}
          />
        ))}
      </DividedRows>
    );
  }

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title={t('checkpoints.title')} />
        <Text variant="caption" color="textSecondary">
          {t('checkpoints.purpose')}
        </Text>
      </View>
      <QueryState query={query} hasBanner={false} skeleton={<Skeleton height={72} />}>
        {({items}) => renderRows(items.filter(checkpoint => checkpoint.kind !== 'entry'))}
      </QueryState>
    </View>
  );
}

function describeCheckpoint(
  {kind, subEventId, groupNames, tierIds}: Checkpoint,
  subEvents: SubEventSummary[],
): string {
  return joinDetails(
    subEvents.find(subEvent => subEvent.id === subEventId)?.title,
    groupNames.length > 0 &&
      i18n.t('checkpoints.groups', {count: groupNames.length, groupName: groupNames[0]}),
    tierIds.length > 0 && i18n.t('checkpoints.tiers', {count: tierIds.length}),
    i18n.t(`checkpoints.rules.${kind}`),
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, marginTop: spacing.sm},
});
