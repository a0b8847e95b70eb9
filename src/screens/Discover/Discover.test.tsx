import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {noLinks} from '../../../jest/invitationFixtures';
import {mockServer} from '../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../jest/renderScreen';
import {Stack} from '../../navigation/Stack';
import {DiscoverScreen} from './DiscoverScreen';
import {discoverScreens} from './routes';

const publicFields = {title: 'Praise Night', visibility: 'public', role: 'visitor'};
const event = buildEvent(publicFields);
const requestPath = `/events/${event.id}/attendance-requests`;

function renderDiscover(events = [event]) {
  mockServer.onGet('/discover').reply(200, buildPage(events));
  return renderScreen(<Stack.Screen name="Discover" component={DiscoverScreen} />, 'Discover');
}

function renderPublicEvent(eventOverrides) {
  mockServer.onGet(`/discover/${event.id}`).reply(200, {
    event: buildEvent({...publicFields, ...eventOverrides}),
    hostName: 'Adé',
    pageUrl: 'https://ariya.example/e/event-1',
    links: noLinks,
  });
  return renderScreen(discoverScreens, 'PublicEvent', {eventId: event.id});
}

test('searches within the chosen type', async () => {
  await renderDiscover();

  fireEvent.press(await screen.findByRole('radio', {name: 'Religious'}));
  fireEvent.changeText(screen.getByLabelText('Search events or venues'), 'praise');

  await waitFor(() =>
    expect(mockServer.history.get.at(-1).params).toEqual({search: 'praise', type: 'religious'}),
  );
});

test('clears a search that has no matches', async () => {
  await renderDiscover([]);
  fireEvent.changeText(await screen.findByLabelText('Search events or venues'), 'zzz');

  await pressButton('Show all events');

  expect(screen.getByLabelText('Search events or venues')).toHaveDisplayValue('');
});

test('confirms a request that awaits approval', async () => {
  await renderDiscover();
  mockServer.onPost(requestPath).reply(201, {rsvp: 'pending_request'});

  await pressButton('Request to attend');

  expect(await screen.findByText('Request sent to the host')).toBeOnTheScreen();
});

test('opens the tickets when attending requires one', async () => {
  const {externalRoutes} = await renderDiscover();
  mockServer.onPost(requestPath).reply(409, {code: 'ticket_required', message: 'Get a ticket.'});

  await pressButton('Request to attend');

  await waitFor(() =>
    expect(externalRoutes).toEqual([{name: 'BuyTickets', params: {eventId: event.id}}]),
  );
});

test('an attending user opens the pass from the event', async () => {
  const {externalRoutes} = await renderPublicEvent({attendance: {token: 'TOKEN', state: 'going'}});

  await pressButton('Show pass');

  expect(externalRoutes).toEqual([{name: 'Pass', params: {token: 'TOKEN'}}]);
});

test('a cancelled event takes no request', async () => {
  await renderPublicEvent({status: 'cancelled'});

  await screen.findByText('This event was cancelled');

  expect(screen.queryByRole('button', {name: 'Request to attend'})).toBeNull();
});

test('a co-host manages their event and cannot request to attend it', async () => {
  await renderPublicEvent({role: 'co_host'});

  expect(await screen.findByRole('button', {name: 'Manage event'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Request to attend'})).toBeNull();
});
