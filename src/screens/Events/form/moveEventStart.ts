import {addMilliseconds} from 'date-fns/addMilliseconds';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import type {EventValues} from '../../../navigation/types';

type EventTimes = Pick<EventValues, 'startAt' | 'endAt' | 'schedule'>;

/** Moves an event to `startAt`. Its end and each schedule item move by the same offset. */
export function moveEventStart(times: EventTimes, startAt: string): EventTimes {
  const offsetMs = differenceInMilliseconds(startAt, times.startAt);
  const shiftTime = (time: string) => addMilliseconds(time, offsetMs).toISOString();
  return {
    startAt,
    endAt: shiftTime(times.endAt),
    schedule: times.schedule.map(({label, time}) => ({label, time: shiftTime(time)})),
  };
}
