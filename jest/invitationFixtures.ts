import {buildEvent} from './fixtures';
import {buildGuest} from './guestFixtures';

export const noLinks = {
  hasTickets: false,
  hasSpray: false,
  giftStyle: 'festive',
  hasGifts: false,
  hasBoard: false,
  publicSlug: 'k7m2xq',
};

/** Returns an invitation for a party of up to three that awaits its reply. */
export function buildInvitation(overrides = {}, guestOverrides = {}) {
  return {
    id: 'guest-1',
    token: 'TOKEN',
    state: 'invited',
    event: buildEvent({role: 'guest', permissions: ['view_event']}),
    guest: buildGuest({
      maxPartySize: 3,
      inviteUrl: 'https://ariya.example/i/TOKEN',
      ...guestOverrides,
    }),
    links: noLinks,
    ...overrides,
  };
}

export function buildAcceptedInvitation(guestOverrides = {}) {
  return buildInvitation(
    {state: 'going'},
    {rsvp: 'accepted', passCode: 'guest-1.221f031c4746e518', ...guestOverrides},
  );
}
