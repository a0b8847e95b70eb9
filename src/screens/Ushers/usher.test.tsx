import {onlineManager} from '@tanstack/react-query';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {createGate, getPassCode} from '../../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../../jest/fakeCheckInServer';
import {createFakeDevice} from '../../../jest/fakeDevice';
import {buildPage, session} from '../../../jest/fixtures';
import {mockServer} from '../../../jest/mockServer';
import {expectText, guest, readCode} from '../../../jest/renderScanner';
import {
  advanceTime,
  apiUrl,
  goOffline,
  pressButton,
  storeSession,
} from '../../../jest/renderScreen';
import {fallbackPollIntervalMs} from '../../api/topics';
import {openUshers} from '../../db/ushers';

const gateUrl = 'https://ariya.example/g/code-1';
const claimPath = '/gate-codes/code-1/claim';
const preview = {
  status: 'open',
  eventId: 'event-1',
  eventTitle: 'Adé at 40',
  themeColor: '#3434A8',
  coverPattern: 'adire-rings',
  gateName: 'Main gate',
  canAlreadyScan: false,
};
const usher = {
  token: 'usher-token',
  user: {id: 'usher-1', displayName: 'Blessing Udoh', createdAt: '2027-01-13T11:00:00Z'},
  eventId: 'event-1',
  eventTitle: 'Adé at 40',
};

let device;
let server;

function serveRequests() {
  server.serveRequests(mockServer);
  mockServer.onGet('/gate-codes/code-1').reply(200, preview);
  mockServer.onPost(claimPath).reply(200, usher);
  mockServer.onGet('/events/event-1/host-contact').reply(200, {phone: '+2348035550100'});
  mockServer.onPost('/auth/sign-out').reply(204);
  mockServer.onGet('/events').reply(200, buildPage([]));
  mockServer.onGet('/invitations').reply(200, buildPage([]));
}

beforeEach(() => {
  device = createFakeDevice();
  server = createFakeCheckInServer([guest]);
  serveRequests();
});

async function startApp() {
  render(<App deviceServices={device} apiUrl={apiUrl} />);
  await advanceTime(100);
}

async function restartApp() {
  screen.unmount();
  await startApp();
}

async function openLink(url = gateUrl) {
  await act(async () => device.links.subscribe.mock.lastCall[0](url));
  await advanceTime(100);
}

async function submitName() {
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Blessing Udoh');
  await pressButton('Start scanning');
  await advanceTime(100);
}

async function startAsUsher() {
  await openUshers(device.secureStorage).write({usher, formerUshers: []});
  await startApp();
  await screen.findByText('Search name');
  await advanceTime(100);
}

async function goOnline() {
  serveRequests();
  await act(async () => onlineManager.setOnline(true));
  await advanceTime(100);
}

async function leaveGate() {
  await pressButton('Leave the gate');
  await pressButton('Leave');
  await advanceTime(1000);
  await advanceTime(100);
}

async function searchFor(query) {
  await pressButton('Search name');
  fireEvent.changeText(screen.getByLabelText('Name or last digits of phone'), query);
  await advanceTime(100);
}

const listPosts = path => mockServer.history.post.filter(request => request.url === path);

async function listUsherKeys() {
  return (await device.storage.getAllKeys()).filter(key => key.includes(usher.user.id));
}

describe('joining', () => {
  test('takes a scan and a name from the sign-in screen', async () => {
    await startApp();

    await pressButton('I’m an usher');
    await readCode(gateUrl);
    await submitName();

    await expectText('Search name');
  });

  test('says so when the camera reads another code', async () => {
    await startApp();

    await pressButton('I’m an usher');
    await readCode(getPassCode(guest));

    await expectText(/That isn’t a gate code/);
  });

  test('takes the host’s pasted message when the camera is denied', async () => {
    device.permissions.requestPermission.mockResolvedValue(false);
    await startApp();

    await pressButton('I’m an usher');
    await pressButton('Enter a link instead');
    fireEvent.changeText(screen.getByLabelText('Gate link'), `Please help: ${gateUrl} `);
    await pressButton('Continue');

    await expectText('What’s your name?');
  });

  test.each([
    ['used', 'This code has been used'],
    ['expired', 'This code has expired'],
  ])('explains a code that is %s', async (status, expectedTitle) => {
    mockServer.onGet('/gate-codes/code-1').reply(200, {...preview, status});
    await startApp();

    await openLink();

    await expectText(expectedTitle);
  });

  test('repeats a claim whose response was lost with the same key, after a restart', async () => {
    mockServer.onPost(claimPath).networkError();
    await startApp();
    await openLink();
    await submitName();
    await goOnline();
    mockServer.onGet('/gate-codes/code-1').reply(200, {...preview, status: 'used'});

    await restartApp();
    await openLink();
    await submitName();

    const [first, second] = listPosts(claimPath).map(({headers}) => headers['Idempotency-Key']);
    expect([first, second]).toEqual([expect.any(String), first]);
  });
});

describe('a signed-in user', () => {
  beforeEach(() => storeSession(device));

  test('scans a gate code from their profile', async () => {
    await startApp();
    fireEvent.press(await screen.findByRole('tab', {name: 'Profile'}));

    await pressButton(/^I’m an usher/);
    await readCode(gateUrl);

    await expectText('What’s your name?');
  });

  test('is back on their own Home after leaving the gate', async () => {
    await startApp();
    await openLink();
    await submitName();
    expect(screen.queryByRole('tab', {name: 'Home'})).toBeNull();

    await leaveGate();

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  test('goes on uploading their own queue, with their own token', async () => {
    const {processor} = await createGate([guest], {device});
    await processor.scanPass(getPassCode(guest));
    mockServer.onPost('/checkins/sync').reply(503);
    await startApp();
    await openLink();
    await submitName();
    mockServer.resetHistory();

    serveRequests();
    await advanceTime(fallbackPollIntervalMs);

    const uploads = listPosts('/checkins/sync').filter(({data}) => data.includes(guest.id));
    expect(uploads.map(({headers}) => headers.Authorization)).toEqual([`Bearer ${session.token}`]);
  });

  test('who can already scan is not asked to use the code', async () => {
    mockServer.onGet('/gate-codes/code-1').reply(200, {...preview, canAlreadyScan: true});
    await startApp();

    await openLink();
    await pressButton('Open scanner');

    await expectText('Search name');
    expect(listPosts(claimPath)).toEqual([]);
  });

  test('opens the event of a staff link', async () => {
    await startApp();

    await openLink('https://ariya.example/t/event-2');

    expect(mockServer.history.get.map(({url}) => url)).toContain('/events/event-2');
  });
});

describe('after a restart offline', () => {
  beforeEach(async () => {
    await startAsUsher();
    await goOffline();
    await restartApp();
  });

  test('the usher scans', async () => {
    await readCode();

    await expectText('1 queued');
  });

  test('a failed search offers to call the host', async () => {
    await searchFor('Nobody');
    await pressButton('Call the host');

    expect(device.sharing.openUrl).toHaveBeenCalledWith('tel:+2348035550100');
  });
});

test('a failed search offers no call when the host has no phone', async () => {
  mockServer.onGet('/events/event-1/host-contact').reply(200, {});
  await startAsUsher();

  await searchFor('Nobody');

  await expectText(/No guest matches/);
  expect(screen.queryByText('Call the host')).toBeNull();
});

describe('leaving with a queue', () => {
  beforeEach(async () => {
    await startAsUsher();
    await goOffline();
    await readCode();
  });

  test('warns of it', async () => {
    await pressButton('Leave the gate');

    await expectText(/1 check-in hasn’t reached the host/);
  });

  test('deletes the list and the secret at once', async () => {
    await leaveGate();

    expect((await listUsherKeys()).filter(key => key.includes(':guests:'))).toEqual([]);
    expect(await device.secureStorage.getItem('check-in:usher-1:event-1:secret:')).toBeNull();
  });

  test('uploads it after a restart', async () => {
    await leaveGate();
    await restartApp();

    await goOnline();

    expect(server.getGuest(guest.id).scans).toHaveLength(1);
  });

  test('revokes the token and keeps nothing once it is uploaded', async () => {
    await leaveGate();

    await goOnline();

    expect(listPosts('/auth/sign-out')[0].headers.Authorization).toBe('Bearer usher-token');
    expect(await listUsherKeys()).toEqual([]);
    expect(await openUshers(device.secureStorage).read()).toEqual({formerUshers: []});
  });
});

describe.each([
  [404, 'not_found', 'The host has removed you'],
  [403, 'event_ended', 'This event has ended'],
  [403, 'event_cancelled', 'This event was cancelled'],
  [401, 'unauthenticated', 'Your access has ended'],
])('after a refusal with %d %s', (status, code, expectedTitle) => {
  beforeEach(async () => {
    await startAsUsher();
    mockServer.onGet('/events/event-1/scanner').reply(status, {code, message: 'Refused.'});
    await advanceTime(fallbackPollIntervalMs);
    await advanceTime(100);
  });

  test('the app says why, also after a restart offline', async () => {
    await goOffline();
    await restartApp();

    await expectText(expectedTitle);
  });

  test('the host’s number is deleted', () => {
    expect([...device.storage.values.values()].join()).not.toContain('+2348035550100');
  });

  test('the secret is deleted', async () => {
    expect(await device.secureStorage.getItem('check-in:usher-1:event-1:secret:')).toBeNull();
  });
});
