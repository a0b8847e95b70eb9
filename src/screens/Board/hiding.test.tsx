import {focusManager} from '@tanstack/react-query';
import {fireEvent, screen} from '@testing-library/react-native';
import {buildBoard, buildGift, sendStreamEvent} from '../../../jest/boardFixtures';
import {buildEvent, buildPage} from '../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../jest/mockServer';
import {advanceTime, pressButton, renderScreen} from '../../../jest/renderScreen';
import {boardScreens} from './routes';

const giftPath = '/events/event-1/gifts/gift-of-Tola';
const namesPath = '/events/event-1/hidden-names';
const hideTolaLabel = 'Hide the name and message of Tola';

async function openBoard(board = buildBoard(), hiddenNames = []) {
  focusManager.setFocused(true);
  mockServer.onGet('/events/event-1').reply(200, buildEvent());
  mockServer.onGet(namesPath).reply(200, buildPage(hiddenNames));
  mockServer.onPatch(giftPath).reply(204);
  mockServer.onPut(namesPath).reply(204);
  await renderScreen(boardScreens, 'Board', {eventId: 'event-1'});
  await sendStreamEvent('snapshot', board);
}

function sendGift(displayName) {
  return sendStreamEvent('update', {
    giftCount: 187,
    sprayCount: 187,
    gifts: [buildGift({displayName})],
  });
}

function touchList() {
  fireEvent(screen.getByTestId('latest-gift'), 'startShouldSetResponderCapture');
}

async function openLeaderboard() {
  fireEvent.press(screen.getByRole('tab', {name: 'Top sprayers'}));
  await advanceTime(1);
}

describe('the list', () => {
  test('shows the whole of a long message', async () => {
    const message = 'word '.repeat(28).trim();

    await openBoard(buildBoard({gifts: [buildGift(), buildGift({displayName: 'Ada', message})]}));

    expect(screen.getByText(message).props.numberOfLines).toBeUndefined();
  });

  test('holds its rows when a gift arrives during a touch', async () => {
    await openBoard();
    touchList();

    await sendGift('Zainab');

    expect(screen.queryAllByText(/Zainab/)).toHaveLength(0);
  });

  test('shows the gifts that arrived meanwhile on request', async () => {
    await openBoard();
    touchList();
    await sendGift('Zainab');

    await pressButton('1 new gift');

    expect(screen.getByText('Zainab sprayed')).toBeOnTheScreen();
  });

  test('follows the stream again 6 s after the last touch', async () => {
    await openBoard();
    touchList();
    await sendGift('Zainab');

    await advanceTime(6000);

    expect(screen.getByText('Zainab sprayed')).toBeOnTheScreen();
  });

  test('holds its rows for as long as it is scrolled down', async () => {
    await openBoard();
    const size = {width: 390, height: 600};
    fireEvent.scroll(screen.getByTestId('latest-gift'), {
      nativeEvent: {contentOffset: {x: 0, y: 200}, contentSize: size, layoutMeasurement: size},
    });
    await sendGift('Zainab');

    await advanceTime(20_000);

    expect(screen.queryAllByText(/Zainab/)).toHaveLength(0);
  });

  test('removes hidden text while it is held', async () => {
    await openBoard();
    touchList();
    const hiddenGift = {...buildGift(), displayName: 'A guest', message: '', hidden: true};

    await sendStreamEvent('snapshot', buildBoard({gifts: [hiddenGift]}));

    expect(screen.queryAllByText(/Tola|Dance well/)).toHaveLength(0);
  });
});

describe('hiding a gift', () => {
  test('takes one tap and names what was hidden', async () => {
    await openBoard();

    await pressButton(hideTolaLabel);

    expect(await screen.findByText('Hidden: the gift from Tola')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openBoard();
    await pressButton(hideTolaLabel);

    await pressButton('Undo');

    expect(getRequestBodies('patch', giftPath)).toEqual([{hidden: true}, {hidden: false}]);
  });

  test('asks first when the rows moved just before the tap', async () => {
    await openBoard(buildBoard({gifts: [buildGift({displayName: 'Heckler'})]}));
    await sendGift('Tola');

    await pressButton(hideTolaLabel);

    expect(screen.getByText('Hide the gift from Tola?')).toBeOnTheScreen();
    expect(getRequestBodies('patch', giftPath)).toEqual([]);
  });
});

describe('a leaderboard name', () => {
  test('is hidden with all of its gifts', async () => {
    await openBoard();
    await openLeaderboard();

    await pressButton('Hide Chief Adébáyọ̀ and all of their gifts');

    expect(getRequestBodies('put', namesPath)).toEqual([
      {displayName: 'Chief Adébáyọ̀', hidden: true},
    ]);
  });

  test('can be restored later', async () => {
    await openBoard(buildBoard(), [{id: 'name-1', displayName: 'Heckler'}]);
    await openLeaderboard();

    await pressButton(/^Hidden names/);
    await pressButton('Restore Heckler');

    expect(getRequestBodies('put', namesPath)).toEqual([{displayName: 'Heckler', hidden: false}]);
  });
});
