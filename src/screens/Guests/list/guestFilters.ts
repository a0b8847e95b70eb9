import type {Schemas} from '../../../api/types';

type Filter = Schemas['GuestFilter'];

export const mainFilters: Filter[] = [
  'all',
  'pending_request',
  'accepted',
  'invited',
  'declined',
  'checked_in',
];
const invitationFilters: Filter[] = ['not_sent', 'invite_failed'];

export const countKeys: Record<Filter, keyof Schemas['GuestCounts']> = {
  all: 'all',
  pending_request: 'pendingRequest',
  accepted: 'accepted',
  invited: 'invited',
  declined: 'declined',
  checked_in: 'checkedIn',
  no_show: 'noShow',
  not_sent: 'notSent',
  invite_failed: 'inviteFailed',
};

/** Choosing Invited reveals its two subsets. Only the Command Center opens the no-shows. */
export function listExtraFilters(value: Filter): Filter[] | undefined {
  if (value === 'invited' || invitationFilters.includes(value)) {
    return invitationFilters;
  }
  return value === 'no_show' ? [value] : undefined;
}
