import {TZDate} from '@date-fns/tz';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import {i18n} from '../locales/i18n';

/** An RFC 3339 string, milliseconds since the epoch, or a Date. */
export type Moment = string | number | Date;

export const watOffsetMinutes = 60;

/** Returns `moment` in West Africa Time. A fixed offset needs no time zone data in Hermes. */
export function convertToWat(moment: Moment): TZDate {
  return new TZDate(new Date(moment), '+01:00');
}

/** Adds "WAT" to the formatted `time` of `moment` on a device in another time zone. */
export function appendZoneLabel(time: string, moment: Moment): string {
  const isDeviceInWat = new Date(moment).getTimezoneOffset() === -watOffsetMinutes;
  return isDeviceInWat ? time : i18n.t('common.time.withZone', {time});
}

/** Formats as "2:00 PM" with a no-break space, followed by "WAT" on a device in another time zone. */
export function formatTime(moment: Moment): string {
  return appendZoneLabel(format(convertToWat(moment), 'h:mm\u00A0a'), moment);
}

/** Formats as "Today" or "Sat 13 Feb", with the year when it is not the current one. */
export function formatDate(moment: Moment): string {
  const date = convertToWat(moment);
  const now = convertToWat(Date.now());
  if (isSameDay(date, now)) {
    return i18n.t('common.time.today');
  }
  return format(date, isSameYear(date, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** Formats as "Saturday, 13 February", with the year when it is not the current one. */
export function formatLongDate(moment: Moment): string {
  const date = convertToWat(moment);
  return format(
    date,
    isSameYear(date, convertToWat(Date.now())) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy',
  );
}

/** Formats as "Sat 13 Feb, 2:00 PM". */
export function formatDateTime(moment: Moment): string {
  return `${formatDate(moment)}, ${formatTime(moment)}`;
}

/** Formats a moment of today as its time, and any other with its date. */
export function formatRecentTime(moment: Moment): string {
  const isToday = isSameDay(convertToWat(moment), convertToWat(Date.now()));
  return isToday ? formatTime(moment) : formatDateTime(moment);
}

/** Formats the last hour as "Just now" or "5 min ago", and anything earlier as formatRecentTime does. */
export function formatElapsedTime(moment: Moment, now: number): string {
  const minuteCount = differenceInMinutes(now, moment);
  if (minuteCount < 1) {
    return i18n.t('common.time.justNow');
  }
  return minuteCount < 60
    ? i18n.t('common.time.minutesAgo', {minuteCount})
    : formatRecentTime(moment);
}

/** Formats as "Sat 13 Feb, 2:00 PM WAT", for text that others read later and in any time zone. */
export function formatMessageDateTime(moment: Moment): string {
  return i18n.t('common.time.withZone', {time: format(convertToWat(moment), 'EEE d MMM, h:mm a')});
}
