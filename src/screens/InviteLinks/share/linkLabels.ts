import {isActionAllowed} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import {i18n} from '../../../locales/i18n';
import {formatCount} from '../../../utils/text';

type InviteLink = Schemas['InviteLink'];

export type LinkStatus = 'open' | 'approval' | 'full' | 'closed' | 'inactive';

/** The first matching case wins, as on the guest's page. */
export function getLinkStatus(link: InviteLink, event: Schemas['Event']): LinkStatus {
  if (!isActionAllowed(event, 'request') || event.isPastReplyBy) {
    return 'inactive';
  }
  if (link.isClosed) {
    return 'closed';
  }
  if (link.seatLimit !== undefined && link.takenSeatCount >= link.seatLimit) {
    return 'full';
  }
  return link.requireApproval || event.requireApproval ? 'approval' : 'open';
}

export function isTakingReplies(status: LinkStatus): boolean {
  return status === 'open' || status === 'approval';
}

export function getLinkName({isMain, groupName}: InviteLink): string {
  return isMain ? i18n.t('inviteLinks.mainLink') : groupName || i18n.t('inviteLinks.unnamedLink');
}

export function describeSeats({takenSeatCount, seatLimit}: InviteLink): string {
  const takenCount = formatCount(takenSeatCount);
  if (seatLimit !== undefined) {
    return i18n.t('inviteLinks.seats.takenOfLimit', {
      count: seatLimit,
      takenCount,
      seatLimit: formatCount(seatLimit),
    });
  }
  return takenSeatCount === 0
    ? i18n.t('inviteLinks.seats.none')
    : i18n.t('inviteLinks.seats.taken', {count: takenSeatCount, takenCount});
}

export function describeSeatLimit(seatLimit: number | undefined): string {
  return seatLimit === undefined
    ? i18n.t('inviteLinks.limits.noLimit')
    : i18n.t('inviteLinks.limits.people', {count: seatLimit, peopleCount: formatCount(seatLimit)});
}

export function describePartyLimit(maxPartySize: number): string {
  return maxPartySize === 1
    ? i18n.t('inviteLinks.limits.guestOnly')
    : i18n.t('inviteLinks.limits.guestPlus', {companionCount: maxPartySize - 1});
}
