import {addHours} from 'date-fns/addHours';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {convertToDayOffset} from '../../../api/relativeSchedule';
import type {SubEventSummary} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {screenPadding} from '../../../constants/layout';
import {formatDateTime, formatTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {ScheduleItemRow} from './ScheduleItemRow';
import {ScheduleItemSheet} from './ScheduleItemSheet';
import {moveScheduleItem, replaceScheduleItem, sortSchedule} from './scheduleOrder';

interface ScheduleSheetProps {
  items: Schemas['ScheduleItem'][];
  startAt: string;
  subEvents: SubEventSummary[];
  onChange: (items: Schemas['ScheduleItem'][]) => void;
  onClose: () => void;
}

export function ScheduleSheet({items, startAt, subEvents, onChange, onClose}: ScheduleSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const [editedItem, setEditedItem] = useState<Schemas['ScheduleItem'] | 'new'>();
  const closeEditor = () => setEditedItem(undefined);
  const lastItem = items.at(-1);
  const nextTime = lastItem ? addHours(lastItem.time, 1).toISOString() : startAt;

  function describeTime({time, subEventId}: Schemas['ScheduleItem']): string {
    const hasSeveralDays =
      subEvents.length > 0 || items.some(item => convertToDayOffset(item.time, startAt) !== 0);
    return joinDetails(
      hasSeveralDays ? formatDateTime(time) : formatTime(time),
      subEvents.find(subEvent => subEvent.id === subEventId)?.title,
    );
  }

  function moveItem(fromIndex: number, toIndex: number) {
    if (toIndex >= 0 && toIndex < items.length) {
      onChange(moveScheduleItem(items, fromIndex, toIndex));
    }
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('events.schedule.add')}
        icon={Plus}
        variant="outline"
        onPress={() => setEditedItem('new')}
      />
      <Button label={t('common.done')} onPress={overlay.close} />
    </ButtonRow>
  );
  return (
    <Sheet overlay={overlay} title={t('events.schedule.title')} footer={footer} hasOwnList>
      {/* On Android a modal is a separate window, which needs a gesture root of its own. */}
      <GestureHandlerRootView style={styles.listFrame}>
        <ReorderableList
          data={items}
          keyExtractor={(item, index) => `${index} ${item.label}`}
          onReorder={({from, to}) => moveItem(from, to)}
          renderItem={({item, index}) => (
            <ScheduleItemRow
              item={item}
              overline={describeTime(item)}
              onPress={() => setEditedItem(item)}
              onMove={offset => moveItem(index, index + offset)}
            />
          )}
          ListHeaderComponent={
            <Text color="textSecondary">
              {t(items.length > 1 ? 'events.schedule.hint' : 'events.schedule.empty')}
            </Text>
          }
          contentContainerStyle={styles.list}
        />
      </GestureHandlerRootView>
      {editedItem === 'new' && (
        <ScheduleItemSheet
          subEvents={subEvents}
          item={{label: '', time: nextTime, subEventId: lastItem?.subEventId ?? subEvents[0]?.id}}
          onSave={item => onChange(sortSchedule([...items, item]))}
          onClose={closeEditor}
        />
      )}
      {typeof editedItem === 'object' && (
        <ScheduleItemSheet
          subEvents={subEvents}
          item={editedItem}
          onSave={item => onChange(replaceScheduleItem(items, editedItem, [item]))}
          onRemove={() => onChange(replaceScheduleItem(items, editedItem, []))}
          onClose={closeEditor}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  listFrame: {flexShrink: 1, height: 360},
  list: {paddingHorizontal: screenPadding},
});
