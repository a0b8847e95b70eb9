import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import type {Schemas} from '../api/types';
import {i18n} from '../locales/i18n';
import {convertToWat, formatDate, formatDateTime, type Timestamp} from './dates';
import {joinDetails} from './text';

type SubEventSummary = Schemas['SubEventSummary'];
type TimeSpan = Pick<SubEventSummary, 'startAt' | 'endAt'>;

/** When and where an event is for its reader. A stored pass can lack `endAt`. */
export type EventTimes = Pick<Schemas['Event'], 'startAt' | 'venue' | 'subEvents'> & {
  endAt?: string;
};

/** Formats as "12–13 Feb" or "28 Feb – 1 Mar", and a single day as formatDate does. */
export function formatDayRange(startAt: Timestamp, endAt: Timestamp): string {
  const [first, last] = [convertToWat(startAt), convertToWat(endAt)];
  if (isSameDay(first, last)) {
    return formatDate(startAt);
  }
  const lastDay = format(last, isSameYear(last, convertToWat(Date.now())) ? 'd MMM' : 'd MMM yyyy');
  return isSameYear(first, last) && first.getMonth() === last.getMonth()
    ? `${first.getDate()}–${lastDay}`
    : `${format(first, 'd MMM')} – ${lastDay}`;
}

/** Formats as "Fri". */
export function formatWeekday(timestamp: Timestamp): string {
  return format(convertToWat(timestamp), 'EEE');
}

/** Returns 0 for a `timestamp` within `span`. */
export function computeDistanceMs(span: TimeSpan, timestamp: number): number {
  return Math.max(0, Date.parse(span.startAt) - timestamp, timestamp - Date.parse(span.endAt));
}

/** Returns the sub-event in progress that started last, or else the nearest in time. `subEvents` is sorted by start. */
export function findCurrentSubEvent<Span extends TimeSpan>(
  subEvents: Span[],
  now: number,
): Span | undefined {
  const minDistanceMs = Math.min(...subEvents.map(subEvent => computeDistanceMs(subEvent, now)));
  return subEvents
    .filter(subEvent => computeDistanceMs(subEvent, now) === minDistanceMs)
    .at(minDistanceMs === 0 ? -1 : 0);
}

/** Returns "Friday and Saturday", or a range for more than two days. */
export function describeDays(subEvents: SubEventSummary[]): string {
  const weekdays = listDistinct(subEvents, ({startAt}) => format(convertToWat(startAt), 'EEEE'));
  const dayCount = listDistinct(subEvents, ({startAt}) => formatDate(startAt)).length;
  return dayCount <= 2 && dayCount === weekdays.length
    ? joinPair(weekdays)
    : formatStartDays(subEvents);
}

/** Returns "12–13 Feb · Ikeja and Lekki". */
export function describeDaysAndVenues(subEvents: SubEventSummary[]): string {
  return joinDetails(formatStartDays(subEvents), describeVenues(subEvents));
}

/** Reports whether the reader's sub-events start on different days, so that a time alone is ambiguous. */
export function hasSeveralDays({subEvents = []}: EventTimes): boolean {
  return listDistinct(subEvents, ({startAt}) => formatDate(startAt)).length > 1;
}

/** Formats the start with `formatStart`, or else the days of an event in which the reader has several or no sub-event. */
export function formatEventStart(event: EventTimes, formatStart = formatDateTime): string {
  const {startAt, endAt = startAt, subEvents} = event;
  if (subEvents?.length === 0) {
    return formatDayRange(startAt, endAt);
  }
  return subEvents && hasSeveralDays(event) ? formatStartDays(subEvents) : formatStart(startAt);
}

export function describeEventVenue({venue, subEvents}: EventTimes): string {
  return subEvents ? describeVenues(subEvents) : venue;
}

/** Returns `event` without the sub-events that `replies` declines. */
export function narrowToAttended(
  event: EventTimes,
  replies: Schemas['SubEventReplies'] = {},
): EventTimes {
  const subEvents = event.subEvents?.filter(({id}) => replies[id] !== 'declined');
  const {startAt, venue} = subEvents?.[0] ?? event;
  return {startAt, endAt: event.endAt, venue, subEvents};
}

/** Two venues are named by the part after their last comma. */
function describeVenues(subEvents: SubEventSummary[]): string {
  const venues = listDistinct(subEvents, ({venue}) => venue);
  const areas = listDistinct(subEvents, ({venue}) =>
    venue.slice(venue.lastIndexOf(',') + 1).trim(),
  );
  return areas.length > 2
    ? i18n.t('sessions.venueCount', {total: venues.length})
    : joinPair(venues.length > 1 ? areas : venues);
}

/** Uses the starts alone, because a party that ends after midnight adds no day. */
function formatStartDays(subEvents: SubEventSummary[]): string {
  const starts = subEvents.map(({startAt}) => Date.parse(startAt));
  return formatDayRange(Math.min(...starts), Math.max(...starts));
}

function listDistinct(
  subEvents: SubEventSummary[],
  getText: (subEvent: SubEventSummary) => string,
): string[] {
  return [...new Set(subEvents.map(getText))].filter(Boolean);
}

function joinPair([first = '', second]: string[]): string {
  return second ? i18n.t('sessions.pair', {first, second}) : first;
}
