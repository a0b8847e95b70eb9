import {buildEvent} from './fixtures';

export const noLinks = {
  hasTickets: false,
  hasSpray: false,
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
    guest: {
      id: 'guest-1',
      name: 'Chiamaka Nwosu',
      rsvp: 'invited',
      partySize: 1,
      maxPartySize: 3,
      tableLabel: '',
      inviteUrl: 'https://ariya.example/i/TOKEN',
      ...guestOverrides,
    },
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
