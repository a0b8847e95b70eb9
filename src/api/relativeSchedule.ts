import {addMilliseconds} from 'date-fns/addMilliseconds';
import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';
import type {Schemas} from './types';

/** A schedule whose times are offsets from the event's start, so that moving the start does not edit it. */
export type RelativeSchedule = {label: string; offsetMs: number}[];

/** What a form saves of an event. */
export type EventDetails = Required<Omit<Schemas['EventInput'], 'requireTicket' | 'schedule'>> & {
  schedule: RelativeSchedule;
};

export function convertToOffsets(
  schedule: Schemas['ScheduleItem'][],
  startAt: string,
): RelativeSchedule {
  return schedule.map(({label, time}) => ({
    label,
    offsetMs: differenceInMilliseconds(time, startAt),
  }));
}

export function convertToTimes(
  schedule: RelativeSchedule,
  startAt: string,
): Schemas['ScheduleItem'][] {
  return schedule.map(({label, offsetMs}) => ({
    label,
    time: addMilliseconds(startAt, offsetMs).toISOString(),
  }));
}
