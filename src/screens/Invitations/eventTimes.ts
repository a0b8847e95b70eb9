import {startOfDay} from 'date-fns/startOfDay';
import {convertToWat, formatDateTime, formatTime} from '../../utils/dates';

/** 6 AM on the second day, counted from the start of the first. */
const firstNightEndMs = 30 * 60 * 60 * 1000;

/** Formats a `timestamp` in the day or night of `startAt` as its time, and any other with its date. */
export function formatTimeAfter(startAt: string, timestamp: string): string {
  const offsetMs = Date.parse(timestamp) - startOfDay(convertToWat(startAt)).getTime();
  return offsetMs >= 0 && offsetMs <= firstNightEndMs
    ? formatTime(timestamp)
    : formatDateTime(timestamp);
}
