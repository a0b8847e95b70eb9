import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {staffScreens} from './routes';

const event = buildEvent();
const staffPath = `/events/${event.id}/staff`;
const checker = {
  id: 'staff-1',
  eventId: event.id,
  userId: 'user-2',
  displayName: 'Musa Garba',
  hasOpenedEvent: true,
  role: 'checker',
  responsibility: 'Main gate',
};

async function renderStaff(members = [checker]) {
  mockServer.onGet(`/events/${event.id}`).reply(200, event);
  mockServer.onGet(staffPath).reply(200, buildPage(members));
  await renderScreen(staffScreens, 'Staff', {eventId: event.id});
}

test('explains the roles when there is no staff', async () => {
  await renderStaff([]);

  expect(await screen.findByText('Share the work')).toBeOnTheScreen();
});

test('invites a member with the chosen role', async () => {
  await renderStaff();
  mockServer.onPost(staffPath).reply(201, checker);

  await pressButton('Add staff');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '8031234567');
  fireEvent.press(screen.getByRole('radio', {name: /Co-host/}));
  await pressButton('Send invite');

  await waitFor(() =>
    expect(getRequestBodies('post', staffPath)).toEqual([
      {phone: '+2348031234567', role: 'co_host', responsibility: ''},
    ]),
  );
});

test('shows the server’s message for a refused phone number', async () => {
  await renderStaff();
  const message = 'Enter a full phone number.';
  mockServer
    .onPost(staffPath)
    .reply(400, {code: 'invalid_input', message, fields: {phone: message}});

  await pressButton('Add staff');
  await pressButton('Send invite');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('asks before discarding a started invite', async () => {
  await renderStaff();

  await pressButton('Add staff');
  fireEvent.changeText(screen.getByLabelText('Responsibility'), 'Side gate');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('removes a member after a confirmation', async () => {
  await renderStaff();
  mockServer.onDelete(`${staffPath}/${checker.id}`).reply(204);

  await pressButton(/Musa Garba/);
  await pressButton('Remove');
  await screen.findByText('Remove Musa Garba?');
  await pressButton('Remove');

  await waitFor(() => expect(mockServer.history.delete).toHaveLength(1));
});

test('disables adding while offline', async () => {
  await renderStaff();
  await screen.findByText('Musa Garba');

  await goOffline();

  expect(screen.getByRole('button', {name: 'Add staff'})).toBeDisabled();
});

test('an open form says why it cannot be sent offline', async () => {
  await renderStaff();
  await screen.findByText('Musa Garba');
  await pressButton('Add staff');

  await goOffline();

  expect(screen.getByText('Go online to finish this.')).toBeOnTheScreen();
});
