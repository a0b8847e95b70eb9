import {TZDate} from '@date-fns/tz';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import {i18n} from '../locales/i18n';

/** An RFC 3339 string, milliseconds since the epoch, or a Date. */
export type Timestamp = string | number | Date;

export const watOffsetMinutes = 60;

/** Returns `timestamp` in West Africa Time. A fixed offset needs no time zone data in Hermes. */
export function convertToWat(timestamp: Timestamp): TZDate {
  return new TZDate(new Date(timestamp), '+01:00');
}

/** Adds "WAT" to the formatted `time` of `timestamp` on a device in another time zone. */
export function appendZoneLabel(time: string, timestamp: Timestamp): string {
  const isDeviceInWat = new Date(timestamp).getTimezoneOffset() === -watOffsetMinutes;
  return isDeviceInWat ? time : i18n.t('common.time.withZone', {time});
}

/** Formats as "2:00 PM" with a no-break space, followed by "WAT" on a device in another time zone. */
export function formatTime(timestamp: Timestamp): string {
  return appendZoneLabel(format(convertToWat(timestamp), 'h:mm\u00A0a'), timestamp);
}

/** Formats as "Sat 13 Feb", with the year when it is not the current one. */
export function formatCalendarDate(timestamp: Timestamp): string {
  const date = convertToWat(timestamp);
  return format(date, isSameYear(date, convertToWat(Date.now())) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Formats as "Today", or as formatCalendarDate does. */
export function formatDate(timestamp: Timestamp): string {
  const isToday = isSameDay(convertToWat(timestamp), convertToWat(Date.now()));
  return isToday ? i18n.t('common.time.today') : formatCalendarDate(timestamp);
}

/** Formats as "Saturday, 13 February", with the year when it is not the current one. */
export function formatLongDate(timestamp: Timestamp): string {
  const date = convertToWat(timestamp);
  return format(
    date,
    isSameYear(date, convertToWat(Date.now())) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy',
  );
}

/** Formats as "Sat 13 Feb, 2:00 PM". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** Formats as "13 Feb 2027, 2:00 PM", for a record that is kept. */
export function formatDateTimeWithYear(timestamp: Timestamp): string {
  return `${format(convertToWat(timestamp), 'd MMM yyyy')}, ${formatTime(timestamp)}`;
}

/** Formats a timestamp of today as its time, and any other with its date. */
export function formatRecentTime(timestamp: Timestamp): string {
  const isToday = isSameDay(convertToWat(timestamp), convertToWat(Date.now()));
  return isToday ? formatTime(timestamp) : formatDateTime(timestamp);
}

/** Formats the last hour as "Just now" or "5 min ago", and anything earlier as formatRecentTime does. */
export function formatElapsedTime(timestamp: Timestamp, now: number): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) {
    return i18n.t('common.time.justNow');
  }
  return minuteCount < 60
    ? i18n.t('common.time.minutesAgo', {minuteCount})
    : formatRecentTime(timestamp);
}

/** Formats as "Sat 13 Feb, 2:00 PM WAT", for text that others read later and in any time zone. */
export function formatMessageDateTime(timestamp: Timestamp): string {
  return i18n.t('common.time.withZone', {
    time: format(convertToWat(timestamp), 'EEE d MMM, h:mm a'),
  });
}

/** "9:42" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
