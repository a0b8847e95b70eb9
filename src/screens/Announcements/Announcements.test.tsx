import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {PrintCardsSheet} from './PrintCardsSheet';
import {announcementScreens} from './routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const sheetProps = {eventId: event.id, onClose: () => {}};

beforeEach(() => {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer.onGet(`${eventPath}/announcements`).reply(200, buildPage([]));
});

function renderElement(element) {
  return renderScreen(<Stack.Screen name="Guests">{() => element}</Stack.Screen>, 'Guests');
}

function renderAnnouncement() {
  return renderScreen(announcementScreens, 'Announcement', {
    eventId: event.id,
    suggestedMessage: 'New venue: Hall B.',
  });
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

test('announces the suggested message to the chosen audience', async () => {
  mockServer.onPost().reply(201, {reachedCount: 312});
  await renderAnnouncement();

  fireEvent.press(await screen.findByRole('radio', {name: 'Accepted'}));
  await pressButton('Send announcement');

  expect(getRequestBodies('post', `${eventPath}/announcements`)).toEqual([
    {message: 'New venue: Hall B.', audience: 'accepted', channel: 'sms'},
  ]);
});

test('keeps a refused announcement with the reason', async () => {
  mockServer.onPost().reply(429, {code: 'rate_limited', message: 'You can send 3,000 SMS a day.'});
  await renderAnnouncement();

  await pressButton('Send announcement');

  expect(await screen.findByText('You can send 3,000 SMS a day.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('New venue: Hall B.');
});
