import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {sprayScreens} from '../routes';

const eventId = buildEvent().id;
const configPath = `/events/${eventId}/spray-config`;
const config = {
  eventId,
  enabled: true,
  isOpen: true,
  presetsKobo: [200_00, 500_00],
  minKobo: 100_00,
  maxKobo: 1_000_000_00,
  giftStyle: 'festive',
  hideAmounts: false,
  hideLeaderboard: false,
  publicSlug: 'k7mq2xdp',
  sprayUrl: 'https://ariya.example/s/k7mq2xdp',
  bigScreenUrl: 'https://ariya.example/b/token',
  sprayCount: 1860,
  sprayTotalKobo: 1_284_500_00,
};

beforeEach(() => {
  mockServer
    .onGet(`/events/${eventId}/transfer-account`)
    .reply(200, {enabled: false, status: 'none'});
});

async function renderSetup(eventOverrides = {}) {
  mockServer.onGet(`/events/${eventId}`).reply(200, buildEvent(eventOverrides));
  mockServer.onGet(configPath).reply(200, config);
  mockServer.onPatch(configPath).reply(200, config);
  const result = await renderScreen(sprayScreens, 'SpraySetup', {eventId});
  await screen.findByText('₦1,284,500 from 1,860 sprays');
  return result;
}

test.each([
  ['live', 'Spraying is on'],
  ['draft', 'Opens when you publish'],
  ['ended', 'Gifting is closed'],
])('describes spraying at a %s event', async (status, expectedTitle) => {
  await renderSetup({status});

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test.each([
  ['Spraying', {enabled: false}],
  ['Calm style', {giftStyle: 'calm'}],
  ['Hide amounts', {hideAmounts: true}],
  ['Hide leaderboard', {hideLeaderboard: true}],
])('saves the switch "%s" at once', async (name, expectedChanges) => {
  await renderSetup();

  fireEvent.press(screen.getByRole('switch', {name}));

  await waitFor(() => expect(getRequestBodies('patch', configPath)).toEqual([expectedChanges]));
});

test('disables the switches while offline', async () => {
  await renderSetup();

  await goOffline();

  expect(screen.getByRole('switch', {name: 'Spraying'})).toBeDisabled();
});

test('saves the changed presets and limits in kobo', async () => {
  await renderSetup();

  await pressButton(/^Preset amounts/);
  fireEvent.changeText(screen.getByLabelText('Preset 1'), '');
  fireEvent.changeText(screen.getByLabelText('Preset 3'), '10k');
  fireEvent.changeText(screen.getByLabelText('Minimum'), '500');
  await pressButton('Save amounts');

  expect(getRequestBodies('patch', configPath)).toEqual([
    {presetsKobo: [500_00, 10_000_00], minKobo: 500_00},
  ]);
});

test('asks for at least one preset', async () => {
  await renderSetup();

  await pressButton(/^Preset amounts/);
  fireEvent.changeText(screen.getByLabelText('Preset 1'), '');
  fireEvent.changeText(screen.getByLabelText('Preset 2'), '');
  await pressButton('Save amounts');

  expect(await screen.findByText('Keep at least one preset.')).toBeOnTheScreen();
});

test('copies the spray link', async () => {
  const {device} = await renderSetup();

  await pressButton('Copy link');

  expect(device.sharing.copyText).toHaveBeenCalledWith(config.sprayUrl);
});

test('shares the spray link', async () => {
  const {device} = await renderSetup();

  await pressButton('Share link');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(config.sprayUrl));
});

test('copies the projector link', async () => {
  const {device} = await renderSetup();

  await pressButton(/^Projector link/);
  await pressButton('Copy projector link');

  await waitFor(() => expect(device.sharing.copyText).toHaveBeenCalledWith(config.bigScreenUrl));
});

test('opens the table cards in the browser', async () => {
  const {device} = await renderSetup();
  const url = 'https://ariya.example/table-cards/token';
  mockServer.onPost(`${configPath}/table-cards`).reply(200, {url});

  await pressButton(/^Print table cards/);

  await waitFor(() => expect(device.sharing.openUrl).toHaveBeenCalledWith(url));
});

test('replaces the chosen link after a confirmation', async () => {
  await renderSetup();
  mockServer.onPost(`${configPath}/replace-link`).reply(200, config);

  await pressButton(/^Replace a link/);
  await pressButton(/^Replace the projector link/);
  await pressButton('Replace link');

  expect(getRequestBodies('post', `${configPath}/replace-link`)).toEqual([{link: 'big_screen'}]);
});

test('warns that replacing the spray link also replaces the gift link', async () => {
  await renderSetup();

  await pressButton(/^Replace a link/);
  await pressButton(/^Replace the spray link/);

  expect(await screen.findByText(/Funds & Registry link is replaced too/)).toBeOnTheScreen();
});

test('speaks of giving in the calm style', async () => {
  mockServer.onGet(`/events/${eventId}`).reply(200, buildEvent());
  mockServer.onGet(configPath).reply(200, {...config, giftStyle: 'calm'});

  await renderScreen(sprayScreens, 'SpraySetup', {eventId});

  expect(await screen.findByText('₦1,284,500 from 1,860 gifts')).toBeOnTheScreen();
  expect(screen.queryAllByText(/spray/i)).toHaveLength(0);
});
