import type {Audience, ScannerCheckpoint, ScannerSubEvent} from '../db/checkpoint';
import type {ScannerGuest} from '../db/scan';

export type Ineligibility = 'not_invited' | 'declined_sub_event' | 'not_in_audience';

/** Returns why `checkpoint` is not for `guest`, or undefined when it is. */
export function findIneligibility(
  guest: ScannerGuest,
  checkpoint: ScannerCheckpoint,
): Ineligibility | undefined {
  if (!isInvitedTo(guest, checkpoint.subEvent)) {
    return 'not_invited';
  }
  if (guest.declinedSubEventIds?.includes(checkpoint.subEventId)) {
    return 'declined_sub_event';
  }
  return isInAudience(guest, checkpoint) ? undefined : 'not_in_audience';
}

export function isInvitedTo(guest: ScannerGuest, subEvent: ScannerSubEvent): boolean {
  return guest.subEventInvitations?.[subEvent.id] ?? isInAudience(guest, subEvent);
}

/** The ticket of a guest listed as `needs_ticket` is newer than the list, so it may be of any tier. */
export function isInAudience(guest: ScannerGuest, audience: Audience): boolean {
  return (
    audience.isForEveryone ||
    audience.groupNames.some(groupName => groupName === guest.groupName) ||
    audience.tierIds.some(tierId => tierId === guest.tierId || guest.status === 'needs_ticket')
  );
}
