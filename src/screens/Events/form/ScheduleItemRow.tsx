import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {Icon} from '../../../components/graphics/Icon';
import {ListRow} from '../../../components/lists/ListRow';
import {Touchable} from '../../../components/buttons/Touchable';
import {minTouchSize, spacing} from '../../../constants/layout';

interface ScheduleItemRowProps {
  item: Schemas['ScheduleItem'];
  overline: string;
  onPress: () => void;
  /** Moves the item without dragging, for screen readers. */
  onMove: (offset: -1 | 1) => void;
}

export function ScheduleItemRow({item, overline, onPress, onMove}: ScheduleItemRowProps) {
  const {t} = useTranslation();
  const startDrag = useReorderableDrag();
  const handle = (
    <Touchable
      aria-label={t('events.schedule.reorder', {label: item.label})}
      accessibilityActions={[
        {name: 'moveUp', label: t('events.schedule.moveUp')},
        {name: 'moveDown', label: t('events.schedule.moveDown')},
      ]}
      onAccessibilityAction={event => onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      onPressIn={startDrag}
      style={styles.handle}>
      <Icon icon={GripVertical} color="textSecondary" />
    </Touchable>
  );
  return (
    <View style={styles.cell}>
      <Card variant="muted" hasRows>
        <ListRow title={item.label} overline={overline} action={handle} onPress={onPress} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {paddingTop: spacing.sm},
  handle: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
