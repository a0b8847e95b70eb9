import {focusManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {buildCommandCenter} from '../../../jest/reportFixtures';
import {fallbackPollIntervalMs} from '../../api/topics';
import {commandCenterScreens} from './routes';

const eventId = buildEvent().id;
const reportPath = `/events/${eventId}/command-center`;

async function renderCommandCenter(overrides = {}) {
  mockServer.onGet(`/events/${eventId}`).reply(200, buildEvent());
  mockServer.onGet(reportPath).reply(200, buildCommandCenter(overrides));
  const result = await renderScreen(commandCenterScreens, 'CommandCenter', {eventId});
  await screen.findByText('248');
  return result;
}

beforeEach(() => focusManager.setFocused(true));

test('shows a new check-in without the change stream', async () => {
  await renderCommandCenter();
  mockServer.onGet(reportPath).reply(200, buildCommandCenter({checkedInCount: 249}));

  await advanceTime(fallbackPollIntervalMs + 1000);

  expect(screen.getByText('249')).toBeOnTheScreen();
});

test('stops polling in the background', async () => {
  await renderCommandCenter();

  act(() => focusManager.setFocused(false));
  mockServer.resetHistory();
  await advanceTime(2 * fallbackPollIntervalMs);

  expect(mockServer.history.get).toHaveLength(0);
});

test('names the phone that has not synced, and since when', async () => {
  jest.setSystemTime(new Date('2027-02-13T15:42:00Z'));
  const issue = {code: 'silent_scanner', checkerName: 'Musa', since: '2027-02-13T15:18:00Z'};

  await renderCommandCenter({health: 'amber', healthIssues: [issue]});

  expect(screen.getByText(/Musa’s phone hasn’t synced since 4:18 PM/)).toBeOnTheScreen();
});

test('replaces a green health with red when the server is unreachable', async () => {
  await renderCommandCenter();

  await goOffline();

  expect(screen.getByText('Ariya can’t be reached')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is healthy')).toBeNull();
});

test.each([
  ['Checked in', 'Guests', 'checked_in'],
  ['Confirmed', 'Guests', 'accepted'],
  ['No-shows', 'Guests', 'no_show'],
  ['Vendors', 'Vendors', 'expected'],
])('the counter "%s" opens %s filtered by %s', async (label, name, filter) => {
  const {externalRoutes} = await renderCommandCenter();

  await pressButton(label);

  expect(externalRoutes).toEqual([{name, params: {eventId, filter}}]);
});

test('says which figures are passes and which are people', async () => {
  await renderCommandCenter({status: 'live', expectedAttendanceCount: 540, noShowCount: 64});

  expect(screen.getByText('of 312 confirmed passes')).toBeOnTheScreen();
  expect(screen.getByText('of 540 people')).toBeOnTheScreen();
  expect(screen.getByText('passes not used yet')).toBeOnTheScreen();
});

test('dismisses the warning about a dead phone', async () => {
  const issue = {code: 'silent_scanner', checkerName: 'Musa', deviceId: 'device-1'};
  const dismissalPath = `/events/${eventId}/scanner-devices/device-1/dismissal`;
  await renderCommandCenter({health: 'amber', healthIssues: [issue]});
  mockServer.onPut(dismissalPath).reply(() => {
    mockServer.onGet(reportPath).reply(200, buildCommandCenter());
    return [204];
  });

  await pressButton('Dismiss the warning about Musa’s phone');
  await pressButton('Dismiss');

  expect(await screen.findByText('Everything is healthy')).toBeOnTheScreen();
});
