import {fireEvent, screen} from '@testing-library/react-native';
import {buildEvent, buildPage} from '../../../../jest/fixtures';
import {buildGiftOptions, buildRecordedGift} from '../../../../jest/giftBookFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {giftBookScreens} from '../routes';

const eventId = 'event-1';
const eventPath = `/events/${eventId}`;
const recordPath = `${eventPath}/recorded-gifts`;
const guest = {id: 'guest-1', name: 'Chief Olú Akínwándé', groupName: 'Family', tableLabel: '2'};

async function renderForm(options = {}, pledges = []) {
  mockServer.onGet(`${eventPath}/pledges`).reply(200, buildPage(pledges));
  mockServer.onGet(eventPath).reply(200, buildEvent());
  mockServer.onGet(`${eventPath}/gift-options`).reply(200, buildGiftOptions(options));
  mockServer.onGet(`${eventPath}/giver-suggestions`).reply(200, buildPage([guest]));
  mockServer.onPost(recordPath).reply(201, buildRecordedGift());
  const rendered = await renderScreen(giftBookScreens, 'RecordGift', {eventId});
  await screen.findByLabelText('Amount');
  return rendered;
}

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

async function chooseMethod(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
  await advanceTime(0);
}

async function saveEnvelope(buttonName = 'Save and next') {
  await fillField('Amount', '20000');
  await fillField('From', 'Mrs Bello');
  await pressButton(buttonName);
}

function listRecordBodies() {
  return getRequestBodies('post', recordPath);
}

function listIdempotencyKeys() {
  return mockServer.history.post.map(request => request.headers['Idempotency-Key']);
}

describe('Save and next', () => {
  test('records cash from an amount and a name', async () => {
    await renderForm();

    await saveEnvelope();

    expect(listRecordBodies()).toEqual([
      {method: 'cash', amountKobo: 20_000_00, displayName: 'Mrs Bello', kind: 'general', note: ''},
    ]);
  });

  test('confirms the gift and clears the amount and the name', async () => {
    await renderForm();

    await saveEnvelope();

    expect(screen.getByText('Saved: Mrs Bello, ₦20,000 cash')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByLabelText('From')).toHaveDisplayValue('');
  });

  test('keeps the method and the purpose', async () => {
    await renderForm();
    await chooseMethod('Cheque');
    await pressButton('Purpose: General gift');
    await pressButton('Honeymoon');
    await screen.findByRole('button', {name: 'Purpose: Honeymoon'});
    await saveEnvelope();

    await saveEnvelope();

    expect(listRecordBodies()[1]).toMatchObject({method: 'cheque', fundId: 'fund-1'});
  });

  test('clears the form after every gift', async () => {
    await renderForm();
    await saveEnvelope();

    await saveEnvelope();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('sends two equal envelopes with different keys', async () => {
    await renderForm();

    await saveEnvelope();
    await saveEnvelope();

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });

  test('retries an unknown outcome with the same key', async () => {
    mockServer.onPost(recordPath).replyOnce(502);
    await renderForm();
    await saveEnvelope();

    await pressButton('Save and next');

    const [firstKey] = listIdempotencyKeys();
    expect(listIdempotencyKeys()).toEqual([firstKey, firstKey]);
  });

  test('keeps the typed values beside a refusal', async () => {
    const message = 'The amount can be at most ₦1,000,000,000.';
    mockServer
      .onPost(recordPath)
      .replyOnce(400, {code: 'invalid_input', message, fields: {amountKobo: message}});
    await renderForm();

    await saveEnvelope();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('₦20,000');
  });

  test('can be undone, which voids the gift', async () => {
    const voidPath = `${recordPath}/gift-1/void`;
    mockServer.onPost(voidPath).reply(200, buildRecordedGift({status: 'voided'}));
    await renderForm();
    await saveEnvelope();

    await pressButton('Undo');

    expect(await screen.findByText('Undone: Mrs Bello, ₦20,000 cash')).toBeOnTheScreen();
    expect(getRequestBodies('post', voidPath)).toEqual([
      {reason: 'Undone right after it was recorded'},
    ]);
  });
});

describe('closing', () => {
  test('Save and close records the gift and leaves', async () => {
    const {navigation} = await renderForm();

    await saveEnvelope('Save and close');

    expect(listRecordBodies()).toHaveLength(1);
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('Save and close leaves the blank form that follows a gift', async () => {
    const {navigation} = await renderForm();
    await saveEnvelope();

    await pressButton('Save and close');

    expect(listRecordBodies()).toHaveLength(1);
    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });

  test('Close asks before it discards a typed amount', async () => {
    await renderForm();
    await fillField('Amount', '20000');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the giver', () => {
  async function chooseGuest() {
    await renderForm();
    await fillField('From', 'Olu Akin');
    await pressButton(/Chief Olú Akínwándé/);
    await fillField('Amount', '100000');
  }

  test('can be chosen from the guest list', async () => {
    await chooseGuest();

    await pressButton('Save and next');

    expect(listRecordBodies()).toMatchObject([{displayName: guest.name, guestId: guest.id}]);
  });

  test('is no longer that guest once the name is edited', async () => {
    await chooseGuest();

    await saveEnvelope();

    expect(listRecordBodies()[0]).not.toHaveProperty('guestId');
  });

  test('does not carry over to the next gift', async () => {
    await chooseGuest();
    await pressButton('Save and next');

    await fillField('Amount', '500');
    await pressButton('Save and next');

    expect(listRecordBodies()[1]).toEqual({
      method: 'cash',
      amountKobo: 500_00,
      displayName: '',
      kind: 'general',
      note: '',
    });
  });
});

describe('a giver with an open pledge', () => {
  const pledge = {id: 'pledge-1', displayName: 'Sir Emeka Obi', balanceKobo: 300_000_00};

  beforeEach(async () => {
    await renderForm({}, [pledge]);
    await fillField('Amount', '100000');
    await fillField('From', 'Emeka');
    await pressButton(/Sir Emeka Obi/);
  });

  test('pays that pledge, whatever purpose the form had', async () => {
    await pressButton('Save and next');

    expect(listRecordBodies()).toEqual([
      {
        method: 'cash',
        amountKobo: 100_000_00,
        displayName: pledge.displayName,
        pledgeId: pledge.id,
        note: '',
      },
    ]);
  });

  test('does not pay it with the next envelope', async () => {
    await pressButton('Save and next');

    await fillField('Amount', '500');
    await pressButton('Save and next');

    expect(listRecordBodies()[1]).toEqual({
      method: 'cash',
      amountKobo: 500_00,
      displayName: '',
      kind: 'general',
      note: '',
    });
  });

  test('does not pay it with an item', async () => {
    await chooseMethod('Item');
    await fillField('What it is', 'Freezer');

    await pressButton('Save and next');

    expect(listRecordBodies()[0]).not.toHaveProperty('pledgeId');
  });
});

describe('an item', () => {
  test('has a description and a quantity in place of a typed amount', async () => {
    await renderForm();
    await fillField('Amount', '20000');
    await chooseMethod('Item');

    await fillField('What it is', 'Bag of cement');
    await fillField('Quantity', '50');
    await pressButton('Save and next');

    expect(listRecordBodies()).toEqual([
      {
        method: 'item',
        description: 'Bag of cement',
        quantity: 50,
        displayName: '',
        kind: 'general',
        note: '',
      },
    ]);
  });

  test('needs a description', async () => {
    await renderForm();
    await chooseMethod('Item');

    await pressButton('Save and next');

    expect(screen.getByText('Say what the item is.')).toBeOnTheScreen();
  });

  test('does not block the cash that follows it', async () => {
    await renderForm();
    await chooseMethod('Item');
    await fillField('What it is', 'Chest freezer');
    await pressButton('Save and next');

    await chooseMethod('Cash');
    await saveEnvelope();

    expect(listRecordBodies().map(body => body.method)).toEqual(['item', 'cash']);
  });
});

test('the featured fund is the default purpose', async () => {
  await renderForm({funds: [{id: 'fund-2', title: 'Roof', isFeatured: true, isArchived: false}]});

  expect(screen.getByRole('button', {name: 'Purpose: Roof'})).toBeOnTheScreen();
});
