import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {pressButton, renderScreen} from '../../../../jest/renderScreen';
import {buildTier} from '../../../../jest/ticketFixtures';
import {ticketScreens} from '../routes';

const event = buildEvent();
const eventPath = `/events/${event.id}`;
const codesPath = `${eventPath}/discount-codes`;
const tier = buildTier();
const code = {
  id: 'code-1',
  eventId: event.id,
  code: 'EARLY',
  percentOff: 20,
  maxUses: 50,
  tierIds: [],
  status: 'active',
  useCount: 12,
  reservedCount: 0,
  revenueKobo: 48_000_00,
  url: 'https://ariya.example/d/token-1',
};
const codePath = `${codesPath}/${code.id}`;

function renderHostScreen(name = 'DiscountCodes') {
  mockServer.onGet(eventPath).reply(200, event);
  mockServer
    .onGet(`${eventPath}/ticket-sales`)
    .reply(200, {tiers: [tier], sold: 90, capacity: 150, revenueKobo: 0});
  mockServer.onGet(codesPath).reply(200, buildPage([code]));
  mockServer.onPost(codesPath).reply(201, code);
  mockServer.onPatch(codePath).reply(200, code);
  return renderScreen(ticketScreens, name, {eventId: event.id});
}

test('lists a code with its uses and revenue', async () => {
  await renderHostScreen();

  expect(await screen.findByText('12 of 50 used')).toBeOnTheScreen();
  expect(screen.getByText('₦48,000')).toBeOnTheScreen();
});

test('creates a code with an amount for the chosen tier', async () => {
  await renderHostScreen();

  await pressButton('New code');
  fireEvent.changeText(await screen.findByLabelText('Code'), 'family');
  fireEvent.press(screen.getByText('Amount'));
  fireEvent.changeText(screen.getByLabelText('Amount off each ticket'), '1k');
  fireEvent.press(screen.getByRole('checkbox', {name: tier.name}));
  await pressButton('Save');

  await waitFor(() =>
    expect(getRequestBodies('post', codesPath)).toEqual([
      {code: 'family', amountOffKobo: 1_000_00, tierIds: [tier.id]},
    ]),
  );
});

test('clears the limit of a code and nothing else', async () => {
  await renderHostScreen();

  await pressButton(/^EARLY/);
  await pressButton('Edit code');
  fireEvent.changeText(await screen.findByLabelText('Number of tickets'), '');
  await pressButton('Save');

  await waitFor(() => expect(getRequestBodies('patch', codePath)).toEqual([{clearMaxUses: true}]));
});

test('shares the link of a code', async () => {
  const {device} = await renderHostScreen();

  await pressButton(/^EARLY/);
  await pressButton(/^Share link/);

  await waitFor(() =>
    expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(code.url)),
  );
});

test('ends a code after a confirmation', async () => {
  await renderHostScreen();

  await pressButton(/^EARLY/);
  await pressButton('End code');
  await screen.findByText('End EARLY?');
  await pressButton('End code');

  await waitFor(() => expect(getRequestBodies('patch', codePath)).toEqual([{isArchived: true}]));
});

test('hiding a tier opens the form of its code', async () => {
  await renderHostScreen('Tickets');
  mockServer.onPatch(`${eventPath}/ticket-tiers/${tier.id}`).reply(200, {...tier, isHidden: true});

  await pressButton('Edit After-party');
  fireEvent.press(screen.getByRole('switch', {name: 'Hidden'}));
  await pressButton('Save');

  expect(await screen.findByLabelText('Code')).toHaveDisplayValue(/^AFTERPARTY-[\dA-F]{6}$/);
});

test('offers to share a complimentary pass that no message brings', async () => {
  const {device} = await renderHostScreen('Tickets');
  const inviteUrl = 'https://ariya.example/i/pass-1';
  mockServer.onPost(`${eventPath}/complimentary-tickets`).reply(201, {
    id: 'order-1',
    tickets: [{holderName: 'Ngozi Eze', inviteUrl}],
    isHolderUnreachable: true,
  });

  await pressButton(/^Give free tickets/);
  fireEvent.changeText(screen.getByLabelText('Name on the pass'), 'Ngozi Eze');
  await pressButton('Give 1 ticket');
  await pressButton('Share pass');

  await waitFor(() =>
    expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(inviteUrl)),
  );
});
