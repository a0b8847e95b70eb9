import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  buildBoard,
  buildGift,
  dropStream,
  refuseStream,
  sendStreamEvent,
  streamRequests,
} from '../../../jest/boardFixtures';
import {buildEvent, cancellationRestriction} from '../../../jest/fixtures';
import {mockServer} from '../../../jest/mockServer';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../jest/renderScreen';
import {boardScreens} from './routes';

const params = {eventId: 'event-1'};
const boardWithoutAmounts = buildBoard(
  {
    totalKobo: undefined,
    gifts: [buildGift({amountKobo: undefined})],
    leaderboard: [{displayName: 'Tola'}],
  },
  {hideAmounts: true},
);

beforeEach(() => {
  focusManager.setFocused(true);
  mockServer.onGet('/events/event-1').reply(200, buildEvent());
});

async function openScreen(name, board = buildBoard()) {
  const result = await renderScreen(boardScreens, name, params);
  await sendStreamEvent('snapshot', board);
  return result;
}

function sendGifts(...gifts) {
  return sendStreamEvent('update', {
    totalKobo: 1_300_000_00,
    giftCount: 190,
    sprayCount: 190,
    gifts: gifts.map(buildGift),
  });
}

function getLatestGiftCard() {
  return within(screen.getByTestId('latest-gift'));
}

describe('Celebration Board', () => {
  test('shows an arriving gift on the card', async () => {
    await openScreen('Board');

    await sendGifts({displayName: 'Zainab'});

    expect(getLatestGiftCard().getByText('Zainab sprayed')).toBeOnTheScreen();
  });

  test('counts up to the new total', async () => {
    await openScreen('Board');

    await sendGifts({displayName: 'Zainab'});

    expect(screen.getByText('₦1,284,500')).toBeOnTheScreen();
    expect(await screen.findByText('₦1,300,000')).toBeOnTheScreen();
  });

  test('keeps the leaderboard when an update omits it', async () => {
    await openScreen('Board');

    await sendGifts({displayName: 'Zainab'});
    fireEvent.press(screen.getByRole('tab', {name: 'Top sprayers'}));

    expect(screen.getByText('Chief Adébáyọ̀')).toBeOnTheScreen();
  });

  test('says when there is no gift yet', async () => {
    await openScreen('Board', buildBoard({gifts: [], giftCount: 0, totalKobo: 0}));

    expect(screen.getByText('No gifts yet')).toBeOnTheScreen();
  });

  test('has no tabs while the leaderboard is hidden', async () => {
    await openScreen('Board', buildBoard({leaderboard: undefined}, {hideLeaderboard: true}));

    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('offers a guest no way to hide a gift', async () => {
    const event = buildEvent({role: 'guest', permissions: ['view_event']});
    mockServer.onGet('/events/event-1').reply(200, event);

    await openScreen('Board');

    expect(screen.queryByRole('button', {name: /^Hide/})).toBeNull();
  });

  test('leads to the spray page', async () => {
    const {externalRoutes} = await openScreen('Board');

    await pressButton('Spray now');

    expect(externalRoutes).toEqual([{name: 'Spray', params: {publicSlug: 'k7m2x9qp'}}]);
  });

  test('shows the last board after an offline restart', async () => {
    const {device, unmount} = await openScreen('Board');
    await sendGifts({displayName: 'Zainab'});
    await advanceTime(10_000);
    unmount();

    await goOffline();
    await renderScreen(boardScreens, 'Board', params, device);

    expect(await screen.findByText('Zainab sprayed')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});

describe.each(['Board', 'BigScreen'])('%s', name => {
  test('shows no amount while amounts are hidden', async () => {
    await openScreen(name, boardWithoutAmounts);

    expect(screen.getByText('186 sprays')).toBeOnTheScreen();
    expect(screen.queryByText(/₦/)).toBeNull();
  });

  test('does not count a contribution as a spray', async () => {
    await openScreen(name, buildBoard({giftCount: 2, sprayCount: 1}));

    expect(screen.getByText(/2 gifts/)).toBeOnTheScreen();
  });

  test('speaks of giving in the calm style', async () => {
    const gifts = [buildGift(), buildGift({displayName: 'Ada', message: ''})];
    await openScreen(name, buildBoard({gifts}, {giftStyle: 'calm'}));

    expect(screen.getByText('Tola gave')).toBeOnTheScreen();
    expect(screen.getByText('Top givers')).toBeOnTheScreen();
    expect(screen.queryAllByText(/spray/i)).toHaveLength(0);
  });

  test('shows the round with its total', async () => {
    const round = {title: 'Mother of the bride', totalKobo: 485_000_00, giftCount: 52};

    await openScreen(name, buildBoard({round}));

    expect(screen.getByText(/Mother of the bride/)).toBeOnTheScreen();
    expect(screen.getByText(/₦485,000/)).toBeOnTheScreen();
  });

  test('offers no way to give while gifting is closed', async () => {
    await openScreen(name, buildBoard({}, {isGiftingOpen: false, isSprayingOpen: false}));

    expect(screen.getByText('Gifting is closed')).toBeOnTheScreen();
    expect(screen.queryByText(/Spray now|Scan to spray/)).toBeNull();
  });

  test('says why gifting is closed', async () => {
    await openScreen(
      name,
      buildBoard({}, {isGiftingOpen: false, restriction: cancellationRestriction}),
    );

    expect(screen.getByText('This event was cancelled')).toBeOnTheScreen();
  });

  test('an empty board offers nobody the floor once gifting is closed', async () => {
    await openScreen(name, buildBoard({giftCount: 0, gifts: []}, {isGiftingOpen: false}));

    expect(screen.getByText('The floor is closed')).toBeOnTheScreen();
  });

  test('removes the text of an arriving gift as soon as it is hidden', async () => {
    await openScreen(name);
    await sendGifts({displayName: 'Heckler'});

    await sendStreamEvent('snapshot', buildBoard());

    expect(screen.queryByText(/Heckler/)).toBeNull();
  });

  test('replaces the board with the server’s message when access ends', async () => {
    await openScreen(name);
    await dropStream();
    await advanceTime(3000);

    await refuseStream(403, 'The board is for guests.');

    expect(screen.getByText('The board is for guests.')).toBeOnTheScreen();
    expect(screen.queryByText('Tola sprayed')).toBeNull();
  });
});

describe('the big screen’s logo', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({window: initialWindow})));

  function openAtSize(width, height) {
    Dimensions.set({window: {...initialWindow, width, height}});
    return openScreen('BigScreen');
  }

  test('is hidden on a 16:9 phone until the close button disappears', async () => {
    await openAtSize(568, 320);
    expect(screen.getByText('Ariya')).not.toBeVisible();

    await advanceTime(5000);

    expect(screen.getByText('Ariya')).toBeVisible();
  });

  test('stays beside the close button on a wider phone', async () => {
    await openAtSize(844, 390);

    expect(screen.getByText('Ariya')).toBeVisible();
  });
});

describe('big screen', () => {
  test('keeps the phone awake in landscape', async () => {
    const {device} = await openScreen('BigScreen');

    expect(device.display.lockOrientation).toHaveBeenLastCalledWith('landscape');
    expect(device.display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('restores the display when it closes', async () => {
    const {device} = await openScreen('BigScreen');

    await pressButton('Close big screen');

    expect(device.display.lockOrientation).toHaveBeenLastCalledWith('portrait');
    expect(device.display.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('condenses a burst into its largest gift', async () => {
    await openScreen('BigScreen');
    await sendGifts({displayName: 'Ada'});

    await sendGifts({displayName: 'Chief', amountKobo: 100_000_00}, {displayName: 'Bisi'});
    await sendGifts({displayName: 'Dayo'});
    await advanceTime(2400);

    expect(getLatestGiftCard().getByText('Chief sprayed')).toBeOnTheScreen();
    expect(getLatestGiftCard().getByText('and 2 more gifts')).toBeOnTheScreen();
  });

  test('shows at most 16 thrown notes', async () => {
    await openScreen('BigScreen');

    await sendStreamEvent('notes', {count: 10, noteKobo: 500_00});
    await sendStreamEvent('notes', {count: 50, noteKobo: 500_00});

    expect(screen.getAllByTestId('falling-note')).toHaveLength(16);
  });

  test('shows no notes in the calm style', async () => {
    await openScreen('BigScreen', buildBoard({}, {giftStyle: 'calm'}));

    await sendGifts({displayName: 'Ada'});

    expect(screen.queryAllByTestId('falling-note')).toHaveLength(0);
  });

  test.each([
    [true, 'Your name appears on this screen'],
    [false, 'Your name stays hidden'],
  ])(
    'shows the transfer account with showsSenderName %s',
    async (showsSenderName, expectedNotice) => {
      const transferAccount = {
        bankName: 'Wema Bank',
        accountNumber: '9812047736',
        accountName: 'ARIYA/OLA',
        showsSenderName,
      };

      await openScreen('BigScreen', buildBoard({}, {transferAccount}));

      expect(screen.getByText('981 204 7736')).toBeOnTheScreen();
      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    },
  );

  test('removes a note once it has fallen', async () => {
    await openScreen('BigScreen');
    await sendStreamEvent('notes', {count: 1});

    await advanceTime(2400);

    expect(screen.queryByTestId('falling-note')).toBeNull();
  });

  test('shows a featured fund in place of the total', async () => {
    const fund = {
      title: 'Our first home',
      raisedKobo: 900_000_00,
      goalKobo: 1_500_000_00,
      percentage: 60,
    };

    await openScreen('BigScreen', buildBoard({fund}));

    expect(screen.getByText('60% of ₦1,500,000')).toBeOnTheScreen();
    expect(screen.queryByText('₦1,284,500')).toBeNull();
  });
});

describe('stream', () => {
  function countOpenRequests() {
    return streamRequests.filter(request => !request.isAborted).length;
  }

  test('reconnects after a dropped connection', async () => {
    await openScreen('BigScreen');

    await dropStream();
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    await advanceTime(3000);
    await sendStreamEvent('snapshot', buildBoard());

    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  test('replaces a connection that has been silent for 30 s', async () => {
    await openScreen('Board');

    await advanceTime(33_001);

    expect(streamRequests.map(request => request.isAborted)).toEqual([true, false]);
  });

  test('replaces a connection whose response has grown large', async () => {
    await openScreen('Board');

    await sendStreamEvent('heartbeat', {padding: 'x'.repeat(500_000)});

    expect(streamRequests.map(request => request.isAborted)).toEqual([true, false]);
  });

  test('offers Retry when no snapshot arrives within 15 s', async () => {
    await renderScreen(boardScreens, 'Board', params);

    await advanceTime(15_001);

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  test('does not reconnect after a 4xx response', async () => {
    await renderScreen(boardScreens, 'Board', params);

    await refuseStream(403, 'The board is for guests.');
    await advanceTime(10_000);

    expect(streamRequests).toHaveLength(1);
  });

  test('ends the session after a 401', async () => {
    const {device} = await renderScreen(boardScreens, 'Board', params);

    await refuseStream(401, 'Please sign in again.');

    expect(await device.secureStorage.getItem('session')).toBeNull();
  });

  test('is open only while the app is in the foreground', async () => {
    await openScreen('Board');

    act(() => focusManager.setFocused(false));
    await advanceTime(10_000);
    expect(countOpenRequests()).toBe(0);

    act(() => focusManager.setFocused(true));
    await advanceTime(1);
    expect(countOpenRequests()).toBe(1);
  });
});
