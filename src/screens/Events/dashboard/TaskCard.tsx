import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenClosingAccount} from '../../../api/closingAccount';
import {Button} from '../../../components/buttons/Button';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {useOpenDestination} from './destination';
import type {DashboardState} from './phase';
import {listTasks, type Task} from './tasks';

export function TaskCard({state}: {state: DashboardState}) {
  const {t} = useTranslation();
  const tasks = listTasks(state);
  if (tasks.length === 0) {
    return null;
  }
  const isOver = state.phase === 'ended' || state.phase === 'cancelled';
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyLarge" weight="bold">
        {t(isOver ? 'dashboard.wrapUp' : 'dashboard.needsYou')}
      </Text>
      <DividedRows>
        {tasks.map(task => (
          <TaskRow key={task.name} eventId={state.event.id} task={task} />
        ))}
      </DividedRows>
    </Card>
  );
}

function TaskRow({eventId, task}: {eventId: string; task: Task}) {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const openDestination = useOpenDestination(eventId);
  const openClosingAccount = useOpenClosingAccount(eventId);
  const {destination} = task;
  const pressProps =
    destination === 'closingAccount'
      ? {
          requiresNetwork: true,
          isLoading: openClosingAccount.isPending,
          onPress: () => openClosingAccount.mutate(),
        }
      : {onPress: () => openDestination(destination)};
  const action = t(`dashboard.tasks.${task.name}.action`);
  return (
    <View style={styles.row}>
      {!isCompact && <IconBadge icon={task.icon} tone={task.tone} size={28} />}
      <View style={styles.texts}>
        <Text weight="semibold">{task.title}</Text>
        <Text variant="caption" color="textSecondary">
          {task.caption}
        </Text>
      </View>
      <Button
        label={action}
        accessibilityLabel={t('dashboard.taskAction', {action, title: task.title})}
        variant="tonal"
        size="small"
        {...pressProps}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6},
  texts: {flex: 1},
  button: {minWidth: 80},
});
