import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createFakeDevice} from '../../jest/fakeDevice';
import {buildEvent, buildPage} from '../../jest/fixtures';
import {writeFormat1Storage} from '../../jest/format1Storage';
import {mockServer} from '../../jest/mockServer';
import {advanceTime, apiUrl, goOffline, pressButton, storeSession} from '../../jest/renderScreen';

async function startApp(device) {
  render(<App deviceServices={device} apiUrl={apiUrl} />);
  await advanceTime(0);
}

describe('the first start after an upgrade from format 1, offline', () => {
  beforeEach(async () => {
    await goOffline();
    await startApp(await writeFormat1Storage(createFakeDevice()));
  });

  test('opens a pass', async () => {
    fireEvent.press(await screen.findByRole('tab', {name: 'Passes'}));
    await pressButton(/Chiamaka Nwosu/);

    expect(await screen.findByLabelText('QR pass for Chiamaka Nwosu')).toBeOnTheScreen();
  });

  test('opens the scanner with its queued scan', async () => {
    await pressButton(/Adé at 40/);
    await pressButton('Scan guests in');

    expect(await screen.findByText('1 queued')).toBeOnTheScreen();
  });

  test('opens Home although an HTML page was cached as its invitations', async () => {
    expect(await screen.findByText('Adé at 40')).toBeOnTheScreen();
    expect(screen.queryByText('This screen stopped working')).toBeNull();
  });
});

describe('a screen that throws', () => {
  const event = buildEvent({role: 'checker', permissions: ['view_event', 'scan_passes']});

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {}); // React logs each caught error.
    mockServer.onGet('/events').reply(200, buildPage([event]));
    mockServer.onGet('/events/event-1').reply(200, {...event, permissions: null});
    mockServer.onGet('/invitations').reply(200, buildPage([]));
    const device = createFakeDevice();
    await storeSession(device);
    await startApp(device);
    await pressButton(new RegExp(event.title));
    await screen.findByText('This screen stopped working');
  });

  afterEach(() => console.error.mockRestore());

  test('offers a way back', async () => {
    await pressButton('Go back');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  test('opens with fresh data on a retry', async () => {
    mockServer.onGet('/events/event-1').reply(200, event);

    await pressButton('Try again');

    expect(await screen.findByRole('button', {name: 'Scan guests in'})).toBeOnTheScreen();
  });
});
