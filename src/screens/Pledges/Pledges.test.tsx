import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage, cancellationRestriction} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {giftBookScreens} from '../GiftBook/routes';
import {pledgeScreens} from './routes';

const eventId = buildEvent().id;
const eventPath = `/events/${eventId}`;
const pledgePath = `${eventPath}/pledges/pledge-1`;
const pledge = {
  id: 'pledge-1',
  eventId,
  displayName: 'Ọ̀túnba Bánkọ́lé',
  amountKobo: 500_000_00,
  paidKobo: 200_000_00,
  writtenOffKobo: 0,
  balanceKobo: 300_000_00,
  status: 'open',
  fundId: 'fund-1',
  fundTitle: 'The new roof',
  phone: '+2348055550119',
  dueAt: '2027-04-13T11:00:00Z',
  remindAt: '2027-04-10T09:00:00Z',
  isOverdue: false,
  isReminderOn: true,
  payUrl: 'https://ariya.example/pledge/k7m2xq9d4wz8',
  whatsAppUrl: 'https://wa.me/2348055550119?text=Dear',
  payments: [],
};

beforeEach(() => {
  const funds = [{id: 'fund-1', title: 'The new roof', isFeatured: true, isArchived: false}];
  mockServer.onGet(eventPath).reply(200, buildEvent());
  mockServer.onGet(`${eventPath}/gift-options`).reply(200, {giftStyle: 'calm', funds, rounds: []});
  mockServer.onGet(`${eventPath}/giver-suggestions`).reply(200, buildPage([]));
  mockServer.onPatch(pledgePath).reply(200, pledge);
});

function expectRequestBodies(method, path, expectedBodies) {
  return waitFor(() => expect(getRequestBodies(method, path)).toEqual(expectedBodies));
}

describe('a pledge', () => {
  async function renderPledge(overrides = {}) {
    mockServer.onGet(pledgePath).reply(200, {...pledge, ...overrides});
    const result = await renderScreen(pledgeScreens, 'Pledge', {eventId, pledgeId: pledge.id});
    await screen.findByText('Payments');
    return result;
  }

  test('suggests its balance for a recorded payment', async () => {
    mockServer.onPost().reply(201, {id: 'gift-1'});
    await renderPledge();

    await pressButton('Record a payment');
    await pressButton('Save');

    await expectRequestBodies('post', `${eventPath}/recorded-gifts`, [
      {pledgeId: pledge.id, amountKobo: 300_000_00, method: 'cash', note: ''},
    ]);
  });

  test('sends only the fund that an edit cleared', async () => {
    await renderPledge();
    await pressButton('More actions');
    await pressButton('Edit pledge');

    await pressButton('Purpose: The new roof');
    await pressButton('Live giving');
    await screen.findByRole('button', {name: 'Purpose: Live giving'});
    await pressButton('Save');

    await expectRequestBodies('patch', pledgePath, [{fundId: ''}]);
  });

  test('undoes a write-off', async () => {
    await renderPledge({status: 'written_off', balanceKobo: 0, writtenOffKobo: 300_000_00});

    await pressButton('More actions');
    await pressButton('Undo the write-off');

    await expectRequestBodies('patch', pledgePath, [{isWrittenOff: false}]);
  });

  test('says why its reminder was not sent', async () => {
    await renderPledge({
      lastReminder: {status: 'failed', cause: 'Check the number.', createdAt: pledge.remindAt},
    });

    expect(screen.getByText('Not sent. Check the number.')).toBeOnTheScreen();
  });

  test('opens WhatsApp with the reminder', async () => {
    const {device} = await renderPledge();

    await pressButton('Remind on WhatsApp now');

    expect(device.sharing.openUrl).toHaveBeenCalledWith(pledge.whatsAppUrl);
  });

  test('offers no link once the event is cancelled', async () => {
    await renderPledge({restriction: cancellationRestriction});

    expect(screen.getByText('The pay link is closed')).toBeOnTheScreen();
    expect(screen.queryByText('Personal pay link')).toBeNull();
  });

  test('sends no SMS offline', async () => {
    await renderPledge();

    await goOffline();

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });
});

describe('recording a pledge', () => {
  async function submitPledge(name) {
    await fireEvent.changeText(await screen.findByLabelText('Amount pledged'), '25000000');
    await fireEvent.changeText(screen.getByLabelText('From'), name);
    await pressButton('Save and next');
  }

  beforeEach(async () => {
    mockServer.onPost(`${eventPath}/pledges`).reply(201, pledge);
    await renderScreen(giftBookScreens, 'RecordGift', {eventId, method: 'pledge'});
  });

  test('takes an amount past the checkout limit for the featured fund', async () => {
    await submitPledge('Sir Emeka');

    await expectRequestBodies('post', `${eventPath}/pledges`, [
      {displayName: 'Sir Emeka', amountKobo: 25_000_000_00, fundId: 'fund-1', phone: ''},
    ]);
  });

  test('needs a name', async () => {
    await submitPledge('');

    expect(await screen.findByText('Enter who made this pledge.')).toBeOnTheScreen();
  });

  test('does not carry a phone over to the next giver', async () => {
    await fireEvent.changeText(await screen.findByLabelText(/^Phone/), '08055550119');

    await submitPledge('Sir Emeka');

    await waitFor(() => expect(screen.getByLabelText(/^Phone/)).toHaveDisplayValue(''));
  });

  test('is removed by Undo', async () => {
    mockServer.onDelete(pledgePath).reply(204);
    await submitPledge('Sir Emeka');

    await pressButton('Undo');

    expect(await screen.findByText(/^Undone: .*₦500,000 pledged$/)).toBeOnTheScreen();
  });
});

test('the list marks a pledge whose reminder failed', async () => {
  const lastReminder = {status: 'failed', createdAt: pledge.remindAt};
  mockServer.onGet(`${eventPath}/pledges`).reply(200, buildPage([{...pledge, lastReminder}]));
  mockServer.onGet(`${eventPath}/pledge-totals`).reply(200, {...pledge, count: 1, openCount: 1});

  await renderScreen(pledgeScreens, 'Pledges', {eventId});

  expect(await screen.findByText(/^SMS not sent/)).toBeOnTheScreen();
});
