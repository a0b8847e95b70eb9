import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {roundScreens} from './routes';

const eventId = buildEvent().id;
const roundsPath = `/events/${eventId}/rounds`;
const linkPath = `/events/${eventId}/mc-link`;

function buildRound(id, title, overrides = {}) {
  const totals = {totalKobo: 0, netKobo: 0, giftCount: 0};
  return {id, title, isActive: false, isRemoved: false, ...totals, ...overrides};
}

const finishedRound = buildRound('parents', 'Groom’s parents', {
  startedAt: '2027-01-01T15:15:00Z',
  totalKobo: 290_000_00,
  netKobo: 279_850_50,
  giftCount: 47,
});
const activeRound = buildRound('mother', 'Mother of the bride', {
  startedAt: '2027-01-01T15:30:00Z',
  isActive: true,
});
const nextRound = buildRound('friends', 'Friends of the couple');

async function renderRounds({
  name = 'Rounds',
  items = [finishedRound, activeRound, nextRound],
  status = 'live',
  giftStyle = 'festive',
} = {}) {
  const total = {totalKobo: 89_500_00, netKobo: 86_000_00, giftCount: 23};
  mockServer.onGet(`/events/${eventId}`).reply(200, buildEvent({status, type: 'wedding'}));
  mockServer.onGet(`/events/${eventId}/spray-config`).reply(200, {giftStyle});
  mockServer
    .onGet(roundsPath)
    .reply(200, {items, nextCursor: null, outsideRounds: total, eventTotal: total});
  const result = await renderScreen(roundScreens, name, {eventId});
  await screen.findByText(items[0]?.title ?? 'Who will dance?');
  return result;
}

test('starts the next round in one tap', async () => {
  mockServer.onPost().reply(200, nextRound);
  await renderRounds();

  await pressButton('Start: Friends of the couple');

  expect(getRequestBodies('post', `${roundsPath}/friends/start`)).toHaveLength(1);
});

test('ends the round that it shows as active', async () => {
  mockServer.onPost().reply(200, activeRound);
  await renderRounds();

  await pressButton('End round');

  expect(getRequestBodies('post', `${roundsPath}/mother/end`)).toHaveLength(1);
});

test('resumes a finished round', async () => {
  mockServer.onPost().reply(200, finishedRound);
  await renderRounds();

  await pressButton(/^Groom’s parents/);
  await pressButton('Resume this round');

  await waitFor(() =>
    expect(getRequestBodies('post', `${roundsPath}/parents/start`)).toHaveLength(1),
  );
});

test('shares a round’s gross and net to the kobo', async () => {
  const {device} = await renderRounds();

  await pressButton(/^Groom’s parents/);
  await pressButton('Share these figures');

  await waitFor(() =>
    expect(device.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('₦290,000 from 47 gifts. After fees: ₦279,850.50.'),
    ),
  );
});

test('does not offer to resume a removed round', async () => {
  await renderRounds({items: [{...finishedRound, isRemoved: true}]});

  await pressButton(/^Groom’s parents/);
  await screen.findByText('Share these figures');

  expect(screen.queryByText('Resume this round')).toBeNull();
});

test.each(['draft', 'ended', 'cancelled'])('offers no Start at a %s event', async status => {
  await renderRounds({items: [finishedRound, nextRound], status});

  expect(screen.queryByRole('button', {name: /^Start/})).toBeNull();
});

test('disables Start while offline', async () => {
  await renderRounds();

  await goOffline();

  expect(screen.getByRole('button', {name: 'Start: Friends of the couple'})).toBeDisabled();
});

test('says "Now giving" in the calm style', async () => {
  await renderRounds({giftStyle: 'calm'});

  expect(await screen.findByText('Now giving')).toBeOnTheScreen();
});

test('adds a suggested round once after two taps', async () => {
  mockServer.onPost(roundsPath).reply(201, nextRound);
  await renderRounds({items: []});
  await pressButton('Add rounds');

  await pressButton('Add Everybody');
  await pressButton('Add Everybody');

  expect(getRequestBodies('post', roundsPath)).toEqual([{title: 'Everybody'}]);
});

test('moves a round among those that are not removed', async () => {
  mockServer.onPatch().reply(200, nextRound);
  const items = [activeRound, {...finishedRound, isRemoved: true}, nextRound];
  await renderRounds({name: 'EditRounds', items});

  await pressButton('Move Friends of the couple up');

  expect(getRequestBodies('patch', `${roundsPath}/friends`)).toEqual([{index: 0}]);
});

test('renames a round', async () => {
  mockServer.onPatch().reply(200, nextRound);
  await renderRounds({name: 'EditRounds'});

  fireEvent.press(screen.getByText('Friends of the couple'));
  fireEvent.changeText(await screen.findByLabelText('Who is it for?'), 'Unilag crew');
  await pressButton('Save');

  expect(getRequestBodies('patch', `${roundsPath}/friends`)).toEqual([{title: 'Unilag crew'}]);
});

test('says that a started round keeps its gifts before removing it', async () => {
  await renderRounds({name: 'EditRounds'});

  fireEvent.press(screen.getByText('Groom’s parents'));
  await pressButton('Remove');

  expect(await screen.findByText(/Its gifts stay in your wallet/)).toBeOnTheScreen();
});

test('shows inside the sheet why the MC’s link was not created', async () => {
  mockServer.onGet(linkPath).reply(200, {});
  mockServer.onPut(linkPath).reply(503, {code: 'unavailable', message: 'Ariya is busy.'});
  await renderRounds();

  await pressButton('MC’s page');
  await pressButton('Create the link');

  expect(await screen.findByText('Ariya is busy.')).toBeOnTheScreen();
});
