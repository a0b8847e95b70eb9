import {addMilliseconds} from 'date-fns/addMilliseconds';
import {millisecondsInDay} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import type {EventValues} from '../../../navigation/types';
import {convertToWat} from '../../../utils/dates';

type EventTimes = Pick<EventValues, 'startAt' | 'endAt' | 'schedule'>;

/** Moves an event to `startAt`. It keeps its duration, and each schedule item keeps its time of day. */
export function moveEventStart(times: EventTimes, startAt: string): EventTimes {
  const durationMs = differenceInMilliseconds(times.endAt, times.startAt);
  const dayCount = differenceInCalendarDays(convertToWat(startAt), convertToWat(times.startAt));
  return {
    startAt,
    endAt: addMilliseconds(startAt, durationMs).toISOString(),
    schedule: times.schedule.map(({label, time}) => ({
      label,
      time: addMilliseconds(time, dayCount * millisecondsInDay).toISOString(),
    })),
  };
}
