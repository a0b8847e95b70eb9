import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {Schemas} from '../../../api/types';
import {convertToWat} from '../../../utils/dates';

export type Phase = 'draft' | 'noGuests' | 'planning' | 'eventDay' | 'ended' | 'cancelled';

/** What the dashboard's headline, tasks and tiles are computed from. */
export interface DashboardState {
  event: Schemas['Event'];
  phase: Phase;
  dashboard: Schemas['Dashboard'];
}

/** DashboardState while `dashboard` may still be loading, or has failed to load. */
export type PartialDashboardState = Omit<DashboardState, 'dashboard'> & Partial<DashboardState>;

/** Counts calendar days in West Africa Time. The result is negative after the start's day. */
export function countDaysUntilStart({startAt}: {startAt: string}): number {
  return differenceInCalendarDays(convertToWat(startAt), convertToWat(Date.now()));
}

export function getPhase(event: Schemas['Event'], dashboard?: Schemas['Dashboard']): Phase {
  if (event.status === 'live') {
    return 'eventDay';
  }
  if (event.status !== 'published') {
    return event.status;
  }
  if (dashboard?.guests.all === 0) {
    return 'noGuests';
  }
  return countDaysUntilStart(event) > 0 ? 'planning' : 'eventDay';
}

export function isSetupPhase(phase: Phase): boolean {
  return phase === 'draft' || phase === 'noGuests';
}
