import {addDays} from 'date-fns/addDays';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import {format} from 'date-fns/format';
import {convertToWat, type Timestamp} from '../utils/dates';
import type {Schemas} from './types';

/** A schedule whose times are offsets from the event's start, so that moving the start does not edit it. */
export type RelativeSchedule = (Omit<Schemas['ScheduleItem'], 'time'> & {offsetMs: number})[];

/** A day in Lagos, counted from the event's first day, which it therefore follows. Null is no day. */
export type DayOffset = number | null;

/** What a form saves of an event. */
export type EventDetails = Required<
  Omit<Schemas['EventInput'], 'requireTicket' | 'schedule' | 'replyBy'>
> & {
  schedule: RelativeSchedule;
  replyBy: DayOffset;
};

export function convertToOffsets(
  schedule: Schemas['ScheduleItem'][],
  startAt: string,
): RelativeSchedule {
  return schedule.map(({time, ...item}) => ({
    ...item,
    offsetMs: differenceInMilliseconds(time, startAt),
  }));
}

export function convertToTimes(
  schedule: RelativeSchedule,
  startAt: string,
): Schemas['ScheduleItem'][] {
  return schedule.map(({offsetMs, ...item}) => ({
    ...item,
    time: addMilliseconds(startAt, offsetMs).toISOString(),
  }));
}

export function convertToDayOffset(day: Timestamp, startAt: string): number {
  return differenceInCalendarDays(convertToWat(day), convertToWat(startAt));
}

/** Returns a day such as "2027-01-30", or an empty string for no day. */
export function convertToDay(offset: DayOffset, startAt: string): string {
  return offset === null ? '' : format(addDays(convertToWat(startAt), offset), 'yyyy-MM-dd');
}

/** Returns `subEvents` as they will be once their event starts at `startAt`. */
export function moveSubEvents(
  subEvents: Schemas['SubEventSummary'][],
  startAt: string,
): Schemas['SubEventSummary'][] {
  const offsetMs = differenceInMilliseconds(startAt, subEvents[0]?.startAt ?? startAt);
  return subEvents.map(subEvent => ({
    ...subEvent,
    startAt: addMilliseconds(subEvent.startAt, offsetMs).toISOString(),
    endAt: addMilliseconds(subEvent.endAt, offsetMs).toISOString(),
  }));
}
