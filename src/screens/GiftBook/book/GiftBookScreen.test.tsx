import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildEvent, buildPage, treasurerAccess} from '../../../../jest/fixtures';
import {
  buildGiftOptions,
  buildGiftTotals,
  buildPaidGift,
  buildRecordedGift,
} from '../../../../jest/giftBookFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {giftBookScreens} from '../routes';

const eventId = 'event-1';
const eventPath = `/events/${eventId}`;
const giftsPath = `${eventPath}/gifts`;

function renderBook(gifts, {event = {}, options = {}, totalsStatus = 200} = {}) {
  mockServer.onGet(eventPath).reply(200, buildEvent(event));
  mockServer.onGet(giftsPath).reply(({params}) => [200, buildPage(params.search ? [] : gifts)]);
  mockServer.onGet(`${eventPath}/gift-totals`).reply(totalsStatus, buildGiftTotals());
  mockServer.onGet(`${eventPath}/gift-options`).reply(200, buildGiftOptions(options));
  return renderScreen(giftBookScreens, 'GiftBook', {eventId});
}

async function openGift(gift, settings = {}) {
  await renderBook([gift], settings);
  await pressButton(new RegExp(gift.displayName));
}

function getLastCriteria() {
  return mockServer.history.get.filter(request => request.url === giftsPath).pop().params;
}

async function toggleFilter(name) {
  fireEvent.press(await screen.findByRole('checkbox', {name}));
}

describe('the list', () => {
  test('keeps paid and recorded totals apart', async () => {
    await renderBook([buildPaidGift()]);

    expect(await screen.findByText('₦3,419,500')).toBeOnTheScreen();
    expect(screen.getByText('₦860,000')).toBeOnTheScreen();
  });

  test('shows its gifts when the totals fail to load', async () => {
    await renderBook([buildPaidGift()], {totalsStatus: 500});

    expect(await screen.findByText('We couldn’t load the totals')).toBeOnTheScreen();
    expect(screen.getByText('Aunty Ngọzị')).toBeOnTheScreen();
  });

  test.each([
    ['Spray · Mother of the bride', buildPaidGift({roundTitle: 'Mother of the bride'})],
    ['Spray · pledge payment', buildPaidGift({pledgeId: 'pledge-1'})],
    ['Spray · hidden from the board', buildPaidGift({hidden: true})],
    ['2 × Dinner set', buildPaidGift({kind: 'registry', purposeTitle: 'Dinner set', quantity: 2})],
    ['Anonymous', buildPaidGift({anonymous: true, displayName: undefined})],
    ['Refunded', buildPaidGift({status: 'refunded'})],
    ['Voided', buildRecordedGift({status: 'voided'})],
    ['Freezer · added by Funke', buildRecordedGift({method: 'item', description: 'Freezer'})],
  ])('labels a row "%s"', async (expected, gift) => {
    await renderBook([gift]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('does not say Spray in the calm style', async () => {
    await renderBook([buildPaidGift()], {options: {giftStyle: 'calm'}});

    expect(await screen.findByText('Live giving')).toBeOnTheScreen();
  });

  test('disables recording while offline', async () => {
    await renderBook([buildPaidGift()]);

    await goOffline();

    expect(screen.getByRole('button', {name: 'Record a gift'})).toBeDisabled();
  });

  test('says why a draft takes no record', async () => {
    await renderBook([], {event: {status: 'draft'}});

    expect(await screen.findByText('This event isn’t published yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Record a gift'})).toBeNull();
  });
});

describe('searching and filtering', () => {
  test('a search without a match leads back to all gifts', async () => {
    await renderBook([buildPaidGift()]);
    fireEvent.changeText(screen.getByLabelText('Search name or amount'), 'bello');

    await pressButton('Show all gifts');

    expect(await screen.findByText('Aunty Ngọzị')).toBeOnTheScreen();
  });

  test('By hand requests the recorded gifts', async () => {
    await renderBook([buildPaidGift()]);

    fireEvent.press(await screen.findByRole('radio', {name: /By hand/}));

    await waitFor(() => expect(getLastCriteria()).toMatchObject({source: 'recorded'}));
  });

  test('filters of different groups combine', async () => {
    await renderBook([buildPaidGift()]);
    await pressButton('Filter gifts');

    for (const name of ['Cash', 'Honeymoon', 'Mother of the bride', 'Not thanked', 'Hidden']) {
      await toggleFilter(name);
    }

    const expected = {
      method: 'cash',
      fundId: 'fund-1',
      roundId: 'round-1',
      thanked: false,
      hidden: true,
    };
    await waitFor(() => expect(getLastCriteria()).toMatchObject(expected));
  });

  test('a filter replaces the one of its group', async () => {
    await renderBook([buildPaidGift()]);
    await pressButton('Filter gifts');

    await toggleFilter('Honeymoon');
    await toggleFilter('Spray');

    await waitFor(() => expect(getLastCriteria()).toEqual({search: '', kind: 'spray'}));
  });
});

describe('a gift’s sheet', () => {
  test('shows the fee and the net of a paid gift', async () => {
    await openGift(buildPaidGift());

    expect(screen.getByText('₦1,850')).toBeOnTheScreen();
    expect(screen.getByText('₦48,150')).toBeOnTheScreen();
  });

  test.each([
    [/^Hide from the board/, false],
    [/^Restore to the board/, true],
  ])('%s changes that gift', async (action, hidden) => {
    mockServer.onPatch(`${giftsPath}/gift-1`).reply(204);
    await openGift(buildPaidGift({hidden}));

    await pressButton(action);

    await waitFor(() =>
      expect(getRequestBodies('patch', `${giftsPath}/gift-1`)).toEqual([{hidden: !hidden}]),
    );
  });

  test('cannot restore a gift that its giver hid', async () => {
    await openGift(buildPaidGift({hidden: true, isHiddenByGiver: true}));

    await screen.findByText('This giver asked to keep their name off the board.');

    expect(screen.queryByText('Restore to the board')).toBeNull();
  });

  test('restores the name when that is what hides the gift', async () => {
    const namesPath = `${eventPath}/hidden-names`;
    mockServer.onPut(namesPath).reply(204);
    await openGift(buildPaidGift({hidden: true, isNameHidden: true}));

    await pressButton(/^Restore this name/);

    await waitFor(() =>
      expect(getRequestBodies('put', namesPath)).toEqual([
        {displayName: 'Aunty Ngọzị', hidden: false},
      ]),
    );
  });

  test('reports a failure to hide after it has closed', async () => {
    mockServer
      .onPatch(`${giftsPath}/gift-1`)
      .reply(503, {code: 'unavailable', message: 'Try later.'});
    await openGift(buildPaidGift());

    await pressButton(/^Hide from the board/);

    expect(await screen.findByText('Try later.')).toBeOnTheScreen();
  });

  test('offers a treasurer no hiding', async () => {
    await openGift(buildPaidGift(), {event: treasurerAccess});

    expect(screen.getByText('To your wallet')).toBeOnTheScreen();
    expect(screen.queryByText('Hide from the board')).toBeNull();
  });

  test('voids a recorded gift with the typed reason', async () => {
    const voidPath = `${eventPath}/recorded-gifts/gift-1/void`;
    mockServer.onPost(voidPath).reply(200, buildRecordedGift({status: 'voided'}));
    await openGift(buildRecordedGift());
    await pressButton(/^Void this record/);

    fireEvent.changeText(await screen.findByLabelText('Reason'), 'The cheque bounced');
    await pressButton('Void record');

    expect(getRequestBodies('post', voidPath)).toEqual([{reason: 'The cheque bounced'}]);
  });

  test('says who voided a gift, and why', async () => {
    const voiding = {
      voidedAt: '2027-01-05T09:00:00Z',
      voidedByName: 'Tola Adé',
      voidReason: 'Counted twice',
    };

    await openGift(buildRecordedGift({status: 'voided', ...voiding}));

    expect(screen.getByText('Tola Adé')).toBeOnTheScreen();
    expect(screen.getByText('Counted twice')).toBeOnTheScreen();
  });
});
