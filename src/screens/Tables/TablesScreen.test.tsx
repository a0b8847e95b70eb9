import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {buildGuest, buildTable} from '../../../jest/guestFixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {tableScreens} from './routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const guests = [
  buildGuest({tableLabel: '1', seatCount: 2}),
  buildGuest({id: 'guest-2', name: 'Osas Ehigie', seatCount: 4}),
];

function renderTables(secondTable = buildTable('2')) {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/seating`).reply(200, {
    tables: [buildTable('1', {seatedCount: 12}), secondTable],
    seatedCount: 12,
    unseatedCount: 42,
  });
  mockServer
    .onGet(`${eventPath}/guests`)
    .reply(({params}) => [
      200,
      buildPage(guests.filter(guest => guest.tableLabel === params.tableLabel)),
    ]);
  return renderScreen(tableScreens, 'Tables', {eventId: event.id});
}

function expectRequests(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, eventPath + path)).toEqual(expectedBodies));
}

test('narrows the tables to the overfull ones', async () => {
  await renderTables();

  fireEvent.press(await screen.findByRole('radio', {name: /^Over/}));

  expect(screen.getByText('Over by 2')).toBeOnTheScreen();
  expect(screen.queryByText('Table 2')).toBeNull();
});

test('suggests enough tables for the people who lack a seat', async () => {
  await renderTables();

  await pressButton('Add tables');

  expect(await screen.findByLabelText('Number of tables')).toHaveDisplayValue('4');
});

test('says what to do when automatic seating leaves people out', async () => {
  mockServer.onPost().reply(200, {id: 'run-1', seatedCount: 0, unseatedCount: 42});
  await renderTables();

  await pressButton('Seat automatically');

  expect(await screen.findByText('No table has room for 42 people')).toBeOnTheScreen();
});

test('names the kept seats when automatic seating leaves people out', async () => {
  mockServer.onPost().reply(200, {id: 'run-1', seatedCount: 0, unseatedCount: 42});
  await renderTables(buildTable('2', {capacity: 50, groupName: 'Choir'}));

  await pressButton('Seat automatically');

  expect(await screen.findByText(/^50 free seats are kept for a group/)).toBeOnTheScreen();
});

test('suggests tables for everyone whom automatic seating left out', async () => {
  mockServer.onPost().reply(200, {id: 'run-1', seatedCount: 0, unseatedCount: 42});
  await renderTables(buildTable('2', {groupName: 'Choir'}));
  await pressButton('Seat automatically');
  await screen.findByText('No table has room for 42 people');

  await pressButton('Add tables');

  expect(await screen.findByLabelText('Number of tables')).toHaveDisplayValue('5');
});

test('keeps a refused move open with the reason', async () => {
  mockServer.onPost().reply(404, {code: 'not_found', message: 'We couldn’t find this table.'});
  await renderTables();
  await pressButton(/Table 1/);

  await pressButton('Move Chiamaka Nwosu');
  fireEvent.press(await screen.findByText('10 free · Empty'));

  expect(await screen.findByText('We couldn’t find this table.')).toBeOnTheScreen();
});

test('seats a suggested party in the free seats', async () => {
  mockServer.onPost().reply(200, buildTable('2'));
  await renderTables();
  await pressButton(/Table 2/);

  await pressButton('Seat here');

  await expectRequests('post', '/tables/table-2/guests', [{guestIds: ['guest-2']}]);
});

test('renaming sends only the label', async () => {
  mockServer.onPatch().reply(200, buildTable('2'));
  await renderTables();
  await pressButton(/Table 2/);
  await pressButton('Edit table');

  fireEvent.changeText(await screen.findByLabelText('Name or number'), 'High table');
  await pressButton('Save');

  await expectRequests('patch', '/tables/table-2', [{label: 'High table'}]);
});

test('opens the list by table in the browser', async () => {
  const url = 'https://ariya.example/guest-lists/token';
  mockServer.onPost(`${eventPath}/seating/print-link`, {order: 'table'}).reply(200, {url});
  const {device} = await renderTables();

  await pressButton('Print a list');
  await pressButton(/List by table/);

  await waitFor(() => expect(device.sharing.openUrl).toHaveBeenCalledWith(url));
});

test('stays readable and disables seating while offline', async () => {
  await renderTables();
  await screen.findByText('Table 1');

  await goOffline();

  expect(screen.getByText('12 of 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Seat automatically'})).toBeDisabled();
});
