import {screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {mockServer} from '../../../../jest/mockServer';
import {advanceTime, renderScreen} from '../../../../jest/renderScreen';
import {orderCheckpoint} from '../../../../jest/scannerCheckpoints';
import {eventScreens} from '../routes';

const endedEvent = buildEvent({
  role: 'checker',
  permissions: ['view_event', 'scan_passes'],
  status: 'ended',
  allowedActions: ['record_scans', 'settle_orders'],
  restriction: {code: 'event_ended', reason: 'This event has ended', isTemporary: false},
});

async function renderEndedEvent(checkpointFields = {}) {
  const eventPath = `/events/${endedEvent.id}`;
  mockServer.onGet(eventPath).reply(200, endedEvent);
  mockServer.onGet(`${eventPath}/checkpoints`).reply(200, {...buildPage([]), ...checkpointFields});
  await renderScreen(eventScreens, 'EventDashboard', {eventId: endedEvent.id});
  await screen.findByText('This event has ended');
  await advanceTime(100);
}

test('a checker can still scan orders after the event', async () => {
  await renderEndedEvent({orderCheckpoint});

  expect(screen.getByRole('button', {name: 'Scan to collect'})).toBeOnTheScreen();
});

test('a checker has nothing to scan after an event without orders', async () => {
  await renderEndedEvent();

  expect(screen.queryByRole('button', {name: 'Scan to collect'})).toBeNull();
});
