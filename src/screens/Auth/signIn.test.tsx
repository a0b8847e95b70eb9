import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../App';
import {buildScannerGuest, createGate} from '../../../jest/checkInFixtures';
import {createFakeDevice} from '../../../jest/fakeDevice';
import {buildEvent, buildPage, session} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {
  advanceTime,
  apiUrl,
  goOffline,
  pressButton,
  storeSession,
} from '../../../jest/renderScreen';

const signInHeadline = 'Every celebration starts here';

async function renderApp(device = createFakeDevice()) {
  mockServer.onPost('/auth/code').reply(204);
  mockServer.onGet('/help-links').reply(200, {});
  render(<App deviceServices={device} apiUrl={apiUrl} />);
  await advanceTime(0);
  return device;
}

async function renderSignedInApp() {
  const device = createFakeDevice();
  await storeSession(device);
  return renderApp(device);
}

async function requestCode(phone = '8031234567') {
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  await pressButton('Send code');
}

async function enterCode() {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482713');
  await advanceTime(0);
}

async function restartApp(device) {
  screen.unmount();
  await renderApp(device);
}

async function openProfile() {
  fireEvent.press(await screen.findByRole('tab', {name: 'Profile'}));
}

async function signOut() {
  await openProfile();
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
  await screen.findByText(signInHeadline);
}

test('asks a new user for a name', async () => {
  await renderApp();
  mockServer
    .onPost('/auth/verify')
    .reply(200, {...session, user: {...session.user, displayName: ''}});

  await requestCode();
  await enterCode();

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

test('keeps the token in the keychain only', async () => {
  const device = await renderApp();
  mockServer.onPost('/auth/verify').reply(200, session);

  await requestCode();
  await enterCode();
  await screen.findByText('My events');

  expect([...device.secureStorage.values.values()].join()).toContain(session.token);
  expect([...device.storage.values.values()].join()).not.toContain(session.token);
});

test.each(['+2348031234567', '2348031234567', '002348031234567', "'+2348031234567"])(
  'does not repeat the country code of the pasted number %s',
  async phone => {
    await renderApp();

    await requestCode(phone);

    expect(getRequestBodies('post', '/auth/code')).toEqual([{phone: '+2348031234567'}]);
  },
);

test('applies a selected country to the number that is already entered', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByLabelText('Phone number'), '551234567');

  await pressButton('Country: Nigeria');
  await pressButton(/Algeria/);
  await pressButton('Send code');

  expect(getRequestBodies('post', '/auth/code')).toEqual([{phone: '+213551234567'}]);
});

test('shows the server’s message for a wrong code', async () => {
  await renderApp();
  const message = 'That code isn’t right.';
  mockServer
    .onPost('/auth/verify')
    .reply(400, {code: 'invalid_input', message, fields: {code: message}});

  await requestCode();
  await enterCode();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('sends another code after 30 seconds', async () => {
  await renderApp();
  await requestCode();
  expect(await screen.findByRole('button', {name: /Resend in/})).toBeDisabled();

  await advanceTime(31_000);
  await pressButton('Resend code');

  expect(getRequestBodies('post', '/auth/code')).toHaveLength(2);
});

test('offers email when SMS is unavailable', async () => {
  await renderApp();
  mockServer.onPost('/auth/code').reply(503, {code: 'sms_unavailable', message: 'No SMS.'});

  await requestCode();
  await pressButton('Use email instead');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
});

test('returns to Sign-in after a 401', async () => {
  mockServer
    .onGet('/events')
    .reply(401, {code: 'unauthenticated', message: 'Please sign in again.'});

  const device = await renderSignedInApp();

  expect(await screen.findByText(signInHeadline)).toBeOnTheScreen();
  expect(await device.secureStorage.getItem('session')).toBeNull();
});

test('deletes cached reads on sign-out', async () => {
  const event = buildEvent();
  mockServer.onGet('/events').reply(200, buildPage([event]));
  mockServer.onPost('/auth/sign-out').reply(204);
  const device = await renderSignedInApp();
  await screen.findByText(event.title);

  await signOut();

  expect([...device.storage.values.values()].join()).not.toContain(event.title);
});

test.each([
  ['https://ariya.example/i/TOKEN123?from=whatsapp', '/invitations/TOKEN123'],
  ['ariya://s/k7m2p9xq', 'k7m2p9xq'],
])('opens the link %s after sign-in', async (url, expectedRequestPath) => {
  const device = createFakeDevice();
  device.links.subscribe.mockImplementation(listener => listener(url));
  await renderApp(device);
  mockServer.onPost('/auth/verify').reply(200, session);

  await requestCode();
  await enterCode();
  await advanceTime(1000);

  expect(mockServer.history.get.map(request => request.url)).toContainEqual(
    expect.stringContaining(expectedRequestPath),
  );
});

test('an offline sign-out is sent after a restart with a connection', async () => {
  const device = await renderSignedInApp();
  await goOffline();
  await signOut();
  mockServer.reset();
  mockServer.onGet('/healthz').reply(204);
  mockServer.onPost('/auth/sign-out').reply(204);

  await restartApp(device);
  await advanceTime(3000);

  expect(mockServer.history.post).toMatchObject([
    {url: '/auth/sign-out', headers: {Authorization: `Bearer ${session.token}`}},
  ]);
  expect([...device.secureStorage.values.values()].join()).not.toContain(session.token);
});

test('sign-out warns of unsent scans', async () => {
  const device = createFakeDevice();
  const guest = buildScannerGuest();
  await (await createGate([guest], {device})).processor.admitGuest(guest);
  mockServer.onPost('/checkins/sync').reply(503, {code: 'unavailable', message: 'Ariya is busy.'});
  await storeSession(device);
  await renderApp(device);

  await openProfile();
  await pressButton('Sign out');

  expect(screen.getByText(/1 check-in hasn’t reached the host/)).toBeOnTheScreen();
});

describe('after a restart', () => {
  test('the code screen returns with its remaining time', async () => {
    const device = await renderApp();
    await requestCode();
    jest.setSystemTime(Date.now() + 4 * 60_000);

    await restartApp(device);

    expect(await screen.findByText(/6:00/)).toBeOnTheScreen();
  });

  test.each([
    ['has expired', () => jest.setSystemTime(Date.now() + 10 * 60_000)],
    ['was abandoned', () => pressButton('Back')],
  ])('the screen of a code that %s stays closed', async (_, endCode) => {
    const device = await renderApp();
    await requestCode();
    await endCode();

    await restartApp(device);
    await advanceTime(0);

    expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen();
  });

  test('a change of phone number can be finished', async () => {
    const phone = '+2348035550000';
    mockServer.onPost('/me/contacts').reply(200, {...session.user, phone});
    const device = await renderSignedInApp();
    await openProfile();
    await pressButton(/Verified/);
    await requestCode(phone);

    await restartApp(device);
    await enterCode();

    expect(getRequestBodies('post', '/me/contacts')).toEqual([{phone, code: '482713'}]);
  });
});
