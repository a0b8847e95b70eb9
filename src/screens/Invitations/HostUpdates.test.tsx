import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../jest/fakeDevice';
import {buildPage} from '../../../jest/fixtures';
import {buildInvitation} from '../../../jest/invitationFixtures';
import {mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {invitationScreens} from './routes';

function renderWithUpdates(messages, device = createFakeDevice()) {
  const updates = messages.map(message => ({id: message, message, sentAt: '2027-01-15T08:00:00Z'}));
  mockServer.onGet('/invitations').reply(200, buildPage([]));
  mockServer.onGet('/invitations/TOKEN').reply(200, buildInvitation({updates}));
  return renderScreen(invitationScreens, 'Invitation', {token: 'TOKEN'}, device);
}

test('opens the earlier updates from the latest', async () => {
  await renderWithUpdates(['Aso-ebi is ready', 'Wear gold']);

  await pressButton(/Aso-ebi is ready/);

  expect(await screen.findByText('Wear gold')).toBeOnTheScreen();
});

test('counts only unopened updates as new after a restart', async () => {
  const {device, unmount} = await renderWithUpdates(['Wear gold']);
  await pressButton(/Updates from the host/);
  unmount();

  await renderWithUpdates(['Hall B', 'Aso-ebi is ready', 'Wear gold'], device);

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});
