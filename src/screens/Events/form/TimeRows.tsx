import {addMilliseconds} from 'date-fns/addMilliseconds';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateTimeRow} from './DateTimeRow';

type TimeValues = {startAt: string; endAt: string};

/** Edits the surrounding form's `startAt`, and moves its `endAt` as far. */
export function StartRow() {
  const {t} = useTranslation();
  const start = useController<TimeValues>({name: 'startAt'});
  const end = useController<TimeValues>({name: 'endAt'});

  function changeStart(startAt: string) {
    const durationMs = differenceInMilliseconds(end.field.value, start.field.value);
    start.field.onChange(startAt);
    end.field.onChange(addMilliseconds(startAt, durationMs).toISOString());
  }

  return (
    <DateTimeRow
      icon={Calendar}
      label={t('events.form.startAt')}
      value={start.field.value}
      error={start.fieldState.error?.message}
      onChange={changeStart}
    />
  );
}

export function EndRow() {
  const {t} = useTranslation();
  const {field, fieldState} = useController<TimeValues>({name: 'endAt'});
  return (
    <DateTimeRow
      icon={Clock}
      label={t('events.form.endAt')}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
