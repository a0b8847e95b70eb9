import {fireEvent, screen} from '@testing-library/react-native';
import {scannerScreens} from '../src/screens/Scanner/routes';
import {buildScannerGuest, getPassCode} from './checkInFixtures';
import {createFakeCheckInServer} from './fakeCheckInServer';
import {createFakeDevice} from './fakeDevice';
import {buildEvent} from './fixtures';
import {mockServer} from './mockServer';
import {advanceTime, pressButton, renderScreen} from './renderScreen';
import {singleEntryRules} from './scannerCheckpoints';

export const guest = buildScannerGuest({
  tableLabel: '7',
  ticketTierName: 'Dinner seat',
  phoneSuffix: '4567',
});

export const openScanner = (device, checkpointId, collectsOrders) =>
  renderScreen(
    scannerScreens,
    'Scanner',
    {eventId: 'event-1', checkpointId, collectsOrders},
    device,
  );

export async function renderScanner({
  guests = [guest],
  event = buildEvent(),
  device = createFakeDevice(),
  rules = singleEntryRules,
  orders = [],
  checkpointId = undefined,
  collectsOrders = false,
} = {}) {
  const server = createFakeCheckInServer(guests, {rules, orders});
  server.serveRequests(mockServer);
  mockServer.onGet('/events/event-1').reply(200, event);
  const rendered = await openScanner(device, checkpointId, collectsOrders);
  await screen.findByText('Recent scans');
  await advanceTime(100);
  return {...rendered, server};
}

export async function readCode(code = getPassCode(guest)) {
  fireEvent(await screen.findByTestId('code-scanner'), 'codeRead', code);
  await advanceTime(100);
}

export async function searchFor(query) {
  await pressButton('Search name');
  fireEvent.changeText(screen.getByLabelText('Name or last digits of phone'), query);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
