import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {convertToDay, convertToDayOffset} from '../../../api/relativeSchedule';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DateTimeSheet} from '../../../components/overlays/DateTimeSheet';
import type {EventValues} from '../../../navigation/types';
import {formatDate} from '../../../utils/dates';

const weekBeforeOffset = -7;

export function ReplyByRow() {
  const {t} = useTranslation();
  const {field, fieldState} = useController<EventValues, 'replyBy'>({name: 'replyBy'});
  const startAt = useWatch<EventValues, 'startAt'>({name: 'startAt'});
  const [isOpen, setIsOpen] = useState(false);
  const suggestedOffset = Math.max(weekBeforeOffset, convertToDayOffset(Date.now(), startAt));

  return (
    <>
      <DetailRow
        icon={CalendarClock}
        label={t('events.form.replyBy')}
        value={field.value === null ? '' : formatDate(convertToDay(field.value, startAt))}
        placeholder={t('events.form.add')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          mode="date"
          title={t('events.form.replyBy')}
          note={t('events.form.hints.replyBy')}
          value={convertToDay(field.value ?? suggestedOffset, startAt)}
          onChange={day => field.onChange(convertToDayOffset(day, startAt))}
          onRemove={field.value === null ? undefined : () => field.onChange(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
