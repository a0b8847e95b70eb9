import rulesByStatus from '../server/testdata/event-actions.json';

export const session = {
  token: 'session-token',
  user: {
    id: 'user-1',
    displayName: 'Tola Adé',
    phone: '+2348090000001',
    createdAt: '2027-01-01T09:00:00Z',
  },
};

const hostPermissions = [
  'view_event',
  'manage_event',
  'manage_guests',
  'manage_staff',
  'scan_passes',
  'mark_vendors',
  'manage_vendors',
  'manage_tickets',
  'manage_shop',
  'manage_orders',
  'manage_gifts',
  'view_gift_book',
  'record_gifts',
  'view_wallet',
  'manage_payouts',
  'view_reports',
];

export const treasurerAccess = {
  role: 'treasurer',
  permissions: ['view_event', 'view_gift_book', 'record_gifts', 'view_wallet', 'manage_orders'],
};

/** Returns a published event that the signed-in user hosts. */
export function buildEvent(overrides = {}) {
  return {
    id: 'event-1',
    hostId: session.user.id,
    title: 'Ọláyínká & Ṣẹ́gun',
    type: 'wedding',
    startAt: '2037-02-14T13:00:00Z',
    endAt: '2037-02-14T22:00:00Z',
    venue: 'Ìtura Gardens, Lekki',
    description: '',
    invitationMessage: '',
    schedule: [],
    coverPattern: 'adire-rings',
    themeColor: '#3434A8',
    visibility: 'private',
    requireApproval: false,
    requireTicket: true,
    status: 'published',
    currency: 'NGN',
    createdAt: '2027-01-01T09:00:00Z',
    role: 'host',
    permissions: hostPermissions,
    ...rulesByStatus[overrides.status ?? 'published'],
    ...overrides,
  };
}

export function buildPage(items, nextCursor = null) {
  return {items, nextCursor};
}

export const cancellationRestriction = rulesByStatus.cancelled.restriction;
