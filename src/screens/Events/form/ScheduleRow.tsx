import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {convertToOffsets, convertToTimes, moveSubEvents} from '../../../api/relativeSchedule';
import type {SubEventSummary} from '../../../api/subEvents';
import {DetailRow} from '../../../components/lists/DetailRow';
import type {EventValues} from '../../../navigation/types';
import {ScheduleSheet} from './ScheduleSheet';

export function ScheduleRow({subEvents}: {subEvents: SubEventSummary[]}) {
  const {t} = useTranslation();
  // The schedule is one field, because a refetch of the event would discard the edits of useFieldArray.
  const {field, fieldState} = useController<EventValues, 'schedule'>({name: 'schedule'});
  const startAt = useWatch<EventValues, 'startAt'>({name: 'startAt'});
  const [isOpen, setIsOpen] = useState(false);
  const count = field.value.length;
  return (
    <>
      <DetailRow
        icon={ListOrdered}
        label={t('events.form.schedule')}
        value={count > 0 ? t('events.form.scheduleCount', {count}) : undefined}
        placeholder={t('events.form.add')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ScheduleSheet
          items={convertToTimes(field.value, startAt)}
          startAt={startAt}
          subEvents={moveSubEvents(subEvents, startAt)}
          onChange={items => field.onChange(convertToOffsets(items, startAt))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
