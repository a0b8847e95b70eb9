import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {Stack} from '../../../navigation/Stack';
import {PrintCardsSheet} from './PrintCardsSheet';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const sheetProps = {eventId: event.id, onClose: () => {}};

beforeEach(() => {
  mockServer.onGet(eventPath).reply(200, event);
});

function renderElement(element) {
  return renderScreen(<Stack.Screen name="Guests">{() => element}</Stack.Screen>, 'Guests');
}

test('opens the print page of numbered cards', async () => {
  const url = 'https://ariya.example/cards/token';
  mockServer
    .onPost(`${eventPath}/access-cards`, {numberedCount: 50, partySize: 1})
    .reply(201, {url, cardCount: 50});
  const {device} = await renderElement(<PrintCardsSheet {...sheetProps} />);

  fireEvent.press(await screen.findByRole('radio', {name: /Numbered cards/}));
  fireEvent.changeText(await screen.findByLabelText('Number of cards'), '50');
  await pressButton('Open print page');

  await waitFor(() => expect(device.sharing.openUrl).toHaveBeenCalledWith(url));
});

test('an edited retry of numbered cards keeps the key of the lost request', async () => {
  mockServer.onPost().reply(502);
  await renderElement(<PrintCardsSheet {...sheetProps} />);
  fireEvent.press(await screen.findByRole('radio', {name: /Numbered cards/}));

  for (const cardCount of ['50', '60']) {
    fireEvent.changeText(await screen.findByLabelText('Number of cards'), cardCount);
    await pressButton('Open print page');
  }

  const [firstKey, secondKey] = mockServer.history.post.map(
    ({headers}) => headers?.['Idempotency-Key'],
  );
  expect([firstKey, secondKey]).toEqual([expect.any(String), firstKey]);
});
