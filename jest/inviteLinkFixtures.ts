import {buildEvent} from './fixtures';

export const linkToken = 'k7m2xq9dbc34';

export function buildInviteLink(overrides = {}) {
  const url = `https://ariya.example/j/${overrides.token ?? linkToken}`;
  return {
    id: '6d0f3c52-0d0b-4d55-8f52-0a5d3a1c9e01',
    eventId: buildEvent().id,
    token: linkToken,
    url,
    shareText: `Reply and get your pass: ${url}`,
    whatsAppUrl: `https://wa.me/?text=${encodeURIComponent(url)}`,
    isMain: true,
    groupName: '',
    maxPartySize: 2,
    requireApproval: false,
    isClosed: false,
    takenSeatCount: 0,
    pendingSeatCount: 0,
    ...overrides,
  };
}

export function buildSharedInvitation(overrides = {}) {
  return {
    token: linkToken,
    event: buildEvent(),
    hostName: 'Ọláyínká Akíntọ́lá',
    maxPartySize: 2,
    needsApproval: false,
    needsTicket: false,
    ...overrides,
  };
}
