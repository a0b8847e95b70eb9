import {focusManager, onlineManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {dropStream, refuseStream, sendStreamEvent, streamRequests} from '../../jest/boardFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {createFakeDevice} from '../../jest/fakeDevice';
import {buildEvent, buildPage, session} from '../../jest/fixtures';
import {buildAcceptedInvitation, noLinks} from '../../jest/invitationFixtures';
import {mockServer} from '../../jest/mockServer';
import {advanceTime, apiUrl, pressButton, storeSession} from '../../jest/renderScreen';
import {buildDashboard} from '../../jest/reportFixtures';
import {fallbackPollIntervalMs} from '../api/topics';

const event = buildEvent({status: 'live'});
const eventPath = `/events/${event.id}`;
const invitation = buildAcceptedInvitation();
const vendor = {id: 'vendor-1', eventId: event.id, name: 'DJ Kola', category: 'Music'};

beforeEach(() => focusManager.setFocused(true));

async function startApp({events = [], invitations = []} = {}) {
  mockServer.onGet('/events').reply(200, buildPage(events));
  mockServer.onGet('/invitations').reply(200, buildPage(invitations));
  mockServer.onGet('/me').reply(200, session.user);
  const device = createFakeDevice();
  await storeSession(device);
  render(<App deviceServices={device} apiUrl={apiUrl} />);
  await advanceTime(100);
}

async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', {name}));
  await advanceTime(100);
}

async function setAppActive(isActive) {
  await act(async () => focusManager.setFocused(isActive));
  await advanceTime(100);
}

async function openEvent(...buttonNames) {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/dashboard`).reply(200, buildDashboard());
  mockServer.onGet(`${eventPath}/vendors`).reply(200, buildPage([vendor]));
  mockServer.onGet(`${eventPath}/vendors/totals`).reply(200, {vendorCount: 1, arrivedCount: 0});
  await startApp({events: [event]});
  for (const name of [new RegExp(event.title), ...buttonNames]) {
    await pressButton(name);
  }
  await advanceTime(100);
  mockServer.resetHistory();
}

async function sendChange(...topics) {
  await sendStreamEvent('change', {topics});
  await advanceTime(100);
}

function listReadPaths() {
  return mockServer.history.get.map(({url}) => url.replace(eventPath, '')).sort();
}

describe('on focus', () => {
  const movedEvent = {...invitation.event, startAt: '2037-03-21T13:00:00Z'};

  test.each([
    ['a cancellation', {}, {state: 'cancelled'}, 'Cancelled'],
    ['a new date', {}, {event: movedEvent}, /21 Mar/],
    ['an approval', {state: 'awaiting_approval'}, {}, 'Going'],
  ])('Home shows %s', async (_description, before, after, expectedText) => {
    await startApp({invitations: [{...invitation, ...before}]});
    await openTab('Profile');
    mockServer.onGet('/invitations').reply(200, buildPage([{...invitation, ...after}]));

    await openTab('Home');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('Profile shows a name that was changed while the app was in the background', async () => {
    await startApp();
    await openTab('Profile');
    await setAppActive(false);
    mockServer.onGet('/me').reply(200, {...session.user, displayName: 'Tola Bello'});

    await setAppActive(true);

    expect(await screen.findByText('Tola Bello')).toBeOnTheScreen();
  });
});

test('an open invitation’s Spray row works after the link is replaced', async () => {
  const serveLink = publicSlug =>
    mockServer.onGet('/invitations/TOKEN').reply(200, {
      ...invitation,
      state: 'invited',
      links: {...noLinks, hasSpray: true, publicSlug},
    });
  serveLink('old');
  await startApp({invitations: [{...invitation, state: 'invited'}]});
  await pressButton(/^Reply to/);
  await screen.findByRole('button', {name: /^Spray/});
  serveLink('new');
  mockServer.onGet('/spray-pages/old').reply(404, {code: 'not_found', message: 'Not found.'});
  mockServer
    .onGet('/spray-pages/new')
    .reply(200, {event, isOpen: true, presetsKobo: [500_00], minKobo: 100_00, maxKobo: 900_00});

  await pressButton(/^Spray/);

  expect(await screen.findByText('Pay ₦500')).toBeOnTheScreen();
});

describe('while staff have an event open', () => {
  test.each([
    ['the dashboard', [], 'event', ['', '/dashboard']],
    ['Vendors', [/^Vendors/], 'vendors', ['/vendors', '/vendors/totals']],
    ['Vendors', [/^Vendors/], 'gifts', []],
    ['Guests', [/^Guests/], 'guests', expect.arrayContaining(['/guests', '/guests/counts'])],
    ['Tickets', [/^Tickets/], 'tickets', ['/ticket-sales']],
    ['the Command Center', [/Command Center/], 'checkins', ['/command-center']],
    ['the scanner', ['Scan guests in'], 'guests', []],
  ])('%s %p refetches only what depends on %s', async (_name, buttonNames, topic, expected) => {
    createFakeCheckInServer([]).serveRequests(mockServer);
    await openEvent(...buttonNames);

    await sendChange(topic);

    expect(listReadPaths()).toEqual(expected);
  });

  test('the scanner downloads the guests that its stream has skipped', async () => {
    createFakeCheckInServer([]).serveRequests(mockServer);
    await openEvent('Scan guests in');
    await sendChange('guests');

    await sendStreamEvent('scanner', {afterVersion: 50, version: 50, guests: []});
    await advanceTime(100);

    expect(listReadPaths()).toEqual(['/scanner']);
  });

  test('the dashboard polls once a minute while its stream is connected', async () => {
    await openEvent();
    await sendChange('guests');
    mockServer.resetHistory();

    for (let heartbeatCount = 0; heartbeatCount < 6; heartbeatCount++) {
      await advanceTime(10_000);
      await sendStreamEvent('heartbeat', {});
    }

    expect(listReadPaths()).toEqual(['/dashboard']);
  });

  test('a write refetches only the topics that its response names', async () => {
    await openEvent(/^Vendors/);
    mockServer.onPut().reply(200, vendor, {'changed-topics': 'vendors'});

    await pressButton('Mark DJ Kola arrived');

    expect(listReadPaths()).toEqual(['/vendors', '/vendors/totals']);
  });

  test('a saved form refetches only the topics that its response names', async () => {
    await openEvent(/^Vendors/, 'Add vendor');
    mockServer.onPost().reply(201, vendor, {'changed-topics': 'vendors'});

    await pressButton('Save');

    expect(listReadPaths()).toEqual(['/vendors', '/vendors/totals']);
  });

  test('Tickets polls, because a sales window opens and closes without a write', async () => {
    await openEvent(/^Tickets/);

    await advanceTime(fallbackPollIntervalMs);

    expect(listReadPaths()).toContain('/ticket-sales');
  });

  test('changes during a slow refetch cause one more', async () => {
    await openEvent();
    mockServer
      .onGet(`${eventPath}/dashboard`)
      .reply(() => new Promise(resolve => setTimeout(resolve, 3000, [200, buildDashboard()])));

    for (const topic of ['gifts', 'gifts', 'wallet', 'gifts']) {
      await sendChange(topic);
    }
    await advanceTime(10_000);

    expect(listReadPaths()).toEqual(['/dashboard', '/dashboard']);
  });

  test('all of its screens share one stream, which closes in the background', async () => {
    await openEvent(/^Vendors/);

    await setAppActive(false);

    expect(streamRequests).toMatchObject([{url: `${apiUrl}${eventPath}/changes`, isAborted: true}]);
  });

  test('a dropped stream reconnects and catches up', async () => {
    await openEvent(/^Vendors/);
    await dropStream();
    mockServer.onGet(`${eventPath}/vendors`).reply(200, buildPage([{...vendor, name: 'DJ Ayo'}]));

    await advanceTime(3000);
    await sendChange('event', 'vendors');

    expect(await screen.findByText('DJ Ayo')).toBeOnTheScreen();
  });

  test('a dropped stream reveals that the phone is offline', async () => {
    await openEvent();
    mockServer.resetHandlers();
    mockServer.onAny().networkError();

    await dropStream();

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('the screen says that the role has ended, and leads Home', async () => {
    await openEvent(/^Vendors/);
    await sendChange('event');
    await dropStream();
    await advanceTime(3000);

    await refuseStream(404, 'Not found.');

    expect(await screen.findByText('You’re no longer on this event’s team')).toBeOnTheScreen();
    await pressButton('Back to Home');
    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  test('an ended session signs the user out and says so', async () => {
    await openEvent();

    await refuseStream(401, 'Please sign in again.');

    expect(await screen.findByText('Please sign in again.')).toBeOnTheScreen();
    expect(screen.queryByText(event.title)).toBeNull();
  });
});
