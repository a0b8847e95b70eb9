import {addHours} from 'date-fns/addHours';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useFieldArray, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {Text} from '../../../components/text/Text';
import {screenPadding} from '../../../constants/layout';
import type {EventValues} from '../../../navigation/types';
import {ScheduleItemRow} from './ScheduleItemRow';
import {ScheduleItemSheet} from './ScheduleItemSheet';
import {moveScheduleItem, sortSchedule} from './scheduleOrder';

export function ScheduleSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const {control, getValues} = useFormContext<EventValues>();
  const {fields: items, remove, replace} = useFieldArray({control, name: 'schedule'});
  const [editedIndex, setEditedIndex] = useState<number | 'new'>();
  const closeEditor = () => setEditedIndex(undefined);
  const lastItem = items.at(-1);
  const nextTime = lastItem ? addHours(lastItem.time, 1).toISOString() : getValues('startAt');

  function moveItem(fromIndex: number, toIndex: number) {
    if (toIndex >= 0 && toIndex < items.length) {
      replace(moveScheduleItem(getValues('schedule'), fromIndex, toIndex));
    }
  }

  function saveItem(index: number, item: EventValues['schedule'][number]) {
    const schedule = [...getValues('schedule')];
    schedule[index] = item;
    replace(sortSchedule(schedule));
  }

  const footer = (
    <ButtonRow>
      <Button
        label={t('events.schedule.add')}
        icon={Plus}
        variant="outline"
        onPress={() => setEditedIndex('new')}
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
          keyExtractor={item => item.id}
          onReorder={({from, to}) => moveItem(from, to)}
          renderItem={({item, index}) => (
            <ScheduleItemRow
              item={item}
              onPress={() => setEditedIndex(index)}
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
      {editedIndex === 'new' && (
        <ScheduleItemSheet
          item={{label: '', time: nextTime}}
          onSave={item => saveItem(items.length, item)}
          onClose={closeEditor}
        />
      )}
      {typeof editedIndex === 'number' && (
        <ScheduleItemSheet
          item={getValues(`schedule.${editedIndex}`)}
          onSave={item => saveItem(editedIndex, item)}
          onRemove={() => remove(editedIndex)}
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
