import {buildEvent} from './fixtures';

/** Returns an invited guest of buildEvent's event. */
export function buildGuest(overrides = {}) {
  return {
    id: 'guest-1',
    eventId: buildEvent().id,
    name: 'Chiamaka Nwosu',
    phone: '+2348035550146',
    rsvp: 'invited',
    partySize: 1,
    maxPartySize: 1,
    groupName: '',
    tableLabel: '',
    inviteUrl: 'http://127.0.0.1:8080/i/TOKEN',
    inviteStatus: 'not_sent',
    needsTicket: false,
    isRefunded: false,
    admittedCount: 0,
    ...overrides,
  };
}

/** Returns an empty table of ten seats. */
export function buildTable(label, overrides = {}) {
  return {
    id: `table-${label}`,
    label,
    capacity: 10,
    groupName: '',
    seatedCount: 0,
    seatedGroupNames: [],
    ...overrides,
  };
}
