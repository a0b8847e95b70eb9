import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {mockServer} from '../../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildDashboard, buildGuestCounts} from '../../../../jest/reportFixtures';
import {buildShopTotals} from '../../../../jest/shopFixtures';
import {eventScreens} from '../routes';
import {CollapsedHeader} from './DashboardCover';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const inviteLink = {id: 'link-1', isMain: true, url: 'https://ariya.example/j/t8wd3nq6'};
const guests = buildGuestCounts({all: 640, accepted: 306, expectedPeople: 522});
const coHostAccess = {
  role: 'co_host',
  permissions: buildEvent().permissions.filter(permission => permission !== 'manage_payouts'),
};
const overfullSeating = {
  tableCount: 54,
  seatedCount: 480,
  unseatedCount: 42,
  overfullTableCount: 1,
  firstOverfullTable: {label: '3', seatedCount: 12, capacity: 10},
};
const shop = {
  productCount: 3,
  totals: buildShopTotals({
    orderCount: 33,
    owingCount: 4,
    paidCount: 29,
    receivedKobo: 2_255_000_00,
  }),
};
const requests = {guests: {...guests, pendingRequest: 8}, oldestRequestAt: '2037-01-21T09:00:00Z'};

beforeEach(() => jest.setSystemTime(new Date('2037-01-24T09:00:00Z')));

async function renderDashboard(
  eventOverrides = {},
  dashboardOverrides = {},
  dashboardStatus = 200,
) {
  mockServer.onGet(eventPath).reply(200, buildEvent(eventOverrides));
  mockServer
    .onGet(`${eventPath}/dashboard`)
    .reply(dashboardStatus, buildDashboard(dashboardOverrides));
  mockServer.onGet(`${eventPath}/invite-links`).reply(200, buildPage([inviteLink]));
  const rendered = await renderScreen(eventScreens, 'EventDashboard', {eventId});
  await advanceTime(100);
  await advanceTime(100);
  return rendered;
}

function countButtons(label) {
  return screen.queryAllByRole('button', {name: new RegExp(`^${label}`)}).length;
}

describe('tiles', () => {
  const destinations = [
    'Guests',
    'Tickets',
    'Spray',
    'Funds & Registry',
    'Vendors',
    'Staff',
    'Command Center',
    'Wallet',
    'Analytics',
  ];
  const openPhases = [
    ['without guests', {}, {}],
    ['in planning', {}, {guests}],
    ['that is live', {status: 'live'}, {guests}],
  ];

  test.each([
    ...openPhases,
    ['that is a draft', {status: 'draft'}, {}],
    ['that has ended', {status: 'ended'}, {guests, availableKobo: 5000_00}],
    ['that was cancelled', {status: 'cancelled'}, {guests}],
  ])('an event %s has each of the nine destinations once', async (_name, event, dashboard) => {
    await renderDashboard(event, dashboard);

    expect(destinations.filter(label => countButtons(label) !== 1)).toEqual([]);
  });

  test.each(openPhases)(
    'an event %s offers its link and scanner once',
    async (_name, event, dashboard) => {
      await renderDashboard(event, dashboard);

      expect(['Share invitation', 'Scan guests in'].map(countButtons)).toEqual([1, 1]);
    },
  );

  test('on the day, the link is in the header that stays while the tiles scroll', async () => {
    const {externalRoutes} = await renderDashboard({status: 'live'}, {guests});
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {nativeEvent: {contentOffset: {y: 300}}});
    const header = within(screen.UNSAFE_getByType(CollapsedHeader));

    fireEvent.press(header.getByRole('button', {name: 'Share invitation'}));
    await advanceTime(100);

    expect(externalRoutes).toEqual([{name: 'ShareInvitation', params: {eventId}}]);
  });

  test('the scanner opens although the figures have failed to load', async () => {
    const {externalRoutes} = await renderDashboard({}, {}, 503);

    await pressButton('Scan guests in');

    expect(externalRoutes).toEqual([{name: 'Scanner', params: {eventId}}]);
  });

  test.each([
    [shop, /₦2,255,000/],
    [{...shop, totals: buildShopTotals()}, /3 products/],
  ])(
    'the shop shows its money, or its products until an order comes (%#)',
    async (summary, expected) => {
      await renderDashboard({}, {guests, shop: summary});

      expect(screen.getByRole('button', {name: /^Shop/})).toHaveTextContent(expected);
    },
  );

  test('a feature with data shows its figure, from the dashboard’s response alone', async () => {
    await renderDashboard({}, {guests, seating: overfullSeating});

    expect(screen.getByRole('button', {name: /^Tables/})).toHaveTextContent(/480 seated/);
    expect(new Set(mockServer.history.get.map(({url}) => url))).not.toContain(
      `${eventPath}/seating`,
    );
  });

  test('scrolling past the cover shows the title in a header', async () => {
    await renderDashboard({}, {guests});

    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {nativeEvent: {contentOffset: {y: 300}}});

    expect(screen.getAllByRole('heading', {name: buildEvent().title})).toHaveLength(2);
  });
});

describe('an event without guests', () => {
  test('copies its link in one tap', async () => {
    const {device} = await renderDashboard();

    await pressButton('Copy link');

    expect(device.sharing.copyText).toHaveBeenCalledWith(inviteLink.url);
  });

  test('shows no zero', async () => {
    await renderDashboard();

    expect(screen.getByText('Your invitation is ready')).toBeOnTheScreen();
    expect(screen.queryAllByText(/(^|[ ₦])0\b/)).toEqual([]);
  });

  test('keeps Tables behind More tools', async () => {
    const {externalRoutes} = await renderDashboard();
    expect(countButtons('Tables')).toBe(0);

    await pressButton('More tools');
    await pressButton(/^Tables/);

    await waitFor(() => expect(externalRoutes).toEqual([{name: 'Tables', params: {eventId}}]));
  });
});

describe('headline', () => {
  const arrivals = {guests: {...guests, checkedIn: 238, admittedPeople: 406}};

  test.each([
    ['published', {guests}, '306 guests said yes, bringing 216 more'],
    ['published', {guests: buildGuestCounts({all: 3})}, 'No guest has said yes yet'],
    ['live', arrivals, '116 still to come, of 522 expected'],
    ['live', {guests: {...guests, admittedPeople: 522}}, 'Everyone you expected is here'],
    ['ended', {...arrivals, pendingKobo: 900_00}, '₦900 more is pending settlement'],
    ['ended', arrivals, 'of 522 expected'],
  ])('a %s event leads with its figure (%#)', async (status, dashboard, expected) => {
    await renderDashboard({status}, dashboard);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('arrivals lead from midnight in Lagos on the day', async () => {
    jest.setSystemTime(new Date('2037-02-13T23:05:00Z'));

    await renderDashboard({}, {guests});

    expect(screen.getByText('people are in')).toBeOnTheScreen();
  });
});

test.each([
  ['2037-01-24T18:00:00Z', 'Today'],
  ['2037-01-24T23:30:00Z', 'Tomorrow'],
  ['2037-01-29T13:00:00Z', 'In 5 days'],
  ['2037-02-14T13:00:00Z', 'In 3 weeks'],
  ['2037-05-23T13:00:00Z', 'In 4 months'],
])('the countdown to %s reads "%s"', async (startAt, expected) => {
  await renderDashboard({startAt}, {guests});

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('tasks', () => {
  test.each([
    ['Review: 8 requests to attend', 'published', requests, 'Guests', {filter: 'pending_request'}],
    [
      'Remind: 300 haven’t replied',
      'published',
      {awaitedReplyCount: 300},
      'Announcement',
      {audience: 'invited'},
    ],
    ['Fix: Table 3 is over by 2', 'published', {seating: overfullSeating}, 'Tables', {}],
    [
      'View: 1 vendor hasn’t arrived',
      'live',
      {vendorCount: 6, vendorArrivedCount: 5},
      'Vendors',
      {filter: 'expected'},
    ],
    ['View: 2 vendors are still owed', 'ended', {vendorOwedCount: 2}, 'Vendors', {}],
    ['View: 4 orders have a balance', 'published', {shop}, 'Shop', {filter: 'owing'}],
    ['View: 29 orders to hand over', 'ended', {shop}, 'Shop', {filter: 'paid'}],
    ['Add: No bank account yet', 'ended', {pendingKobo: 900_00}, 'BankAccount', {}],
    ['View: Refunds are waiting', 'cancelled', {owedRefundKobo: 5000_00}, 'Wallet', {}],
  ])('"%s" opens its screen', async (label, status, dashboard, name, params) => {
    const {externalRoutes} = await renderDashboard({status}, {guests, ...dashboard});

    await pressButton(label);

    expect(externalRoutes).toEqual([{name, params: {eventId, ...params}}]);
  });

  test('a reminder names the reply-by date', async () => {
    await renderDashboard({replyBy: '2037-01-31'}, {guests, awaitedReplyCount: 300});

    expect(screen.getByText('Replies close Sat 31 Jan')).toBeOnTheScreen();
  });

  test('no reminder is offered once replies have closed', async () => {
    await renderDashboard({isPastReplyBy: true}, {...requests, awaitedReplyCount: 300});

    expect(['Review', 'Remind'].map(countButtons)).toEqual([1, 0]);
  });

  test('at most three are shown', async () => {
    await renderDashboard(
      {},
      {...requests, awaitedReplyCount: 300, owedRefundKobo: 5000_00, seating: overfullSeating},
    );

    expect(countButtons('\\w+: ')).toBe(3);
  });

  test('the card is absent without any', async () => {
    await renderDashboard({}, {guests});

    expect(screen.getByText('people coming')).toBeOnTheScreen();
    expect(screen.queryByText('Needs you')).toBeNull();
  });
});

test.each([
  ['host', {}, 5000_00, 1],
  ['host', {}, 0, 0],
  ['co-host', coHostAccess, 5000_00, 0],
])(
  'Withdraw needs the right and a balance (%s, case %#)',
  async (_role, access, availableKobo, expected) => {
    await renderDashboard({status: 'ended', ...access}, {availableKobo});

    expect(countButtons('Withdraw')).toBe(expected);
  },
);

test('calls the Spray tile Giving in the calm style', async () => {
  await renderDashboard({}, {giftStyle: 'calm', sprayCount: 2});

  expect(countButtons('Giving')).toBe(1);
  expect(screen.queryAllByText(/spray/i)).toHaveLength(0);
});
