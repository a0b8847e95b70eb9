import {focusManager} from '@tanstack/react-query';
import {fireEvent, screen} from '@testing-library/react-native';
import {buildScannerOrder, getCollectionCode} from '../../../../jest/collectionFixtures';
import {buildEvent} from '../../../../jest/fixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {
  expectText,
  guest,
  openScanner,
  readCode,
  renderScanner,
} from '../../../../jest/renderScanner';
import {advanceTime, goOffline, pressButton, renderScreen} from '../../../../jest/renderScreen';
import {orderCheckpoint, shopRules, souvenir} from '../../../../jest/scannerCheckpoints';
import {fallbackPollIntervalMs} from '../../../api/topics';
import {repeatWindowMs} from '../repeatFilter';
import {scannerScreens} from '../routes';

const order = buildScannerOrder({guestId: guest.id});
const owingOrder = {...order, status: 'owing'};
const code = getCollectionCode(order);
const checkerEvent = buildEvent({role: 'checker', permissions: ['view_event', 'scan_passes']});
const earlierScan = {
  id: 'scan-1',
  checkpointId: orderCheckpoint.id,
  scannedAt: '2020-01-22T10:00:00Z',
  checkerName: 'Tèmi Eze',
};

const renderCollection = (orders = [order], options = {}) =>
  renderScanner({rules: shopRules, orders, collectsOrders: true, ...options});

const listUploadedScans = () =>
  getRequestBodies('post', '/checkins/sync').flatMap(batch => batch.scans);

beforeEach(() => focusManager.setFocused(true));

test('an event without orders requests none', async () => {
  await renderScanner();

  expect(mockServer.history.get.map(({url}) => url)).not.toContain(
    '/events/event-1/scanner-orders',
  );
});

describe('at Order collection', () => {
  test('a paid order is green with its lines, after an offline restart', async () => {
    const {device, unmount} = await renderCollection();
    await goOffline();
    unmount();
    await openScanner(device, undefined, true);

    await readCode(code);

    await expectText('Hand over 3 items');
    await expectText('1 × Aso-oke gele');
  });

  test('an usher starts there when the route names it', async () => {
    await renderScanner({rules: shopRules, checkpointId: orderCheckpoint.id});

    await expectText('Point the camera at an order');
  });

  test('the selector counts the collected orders', async () => {
    await renderCollection([order, buildScannerOrder()]);
    await readCode(code);

    await pressButton(/^Scanning for Order collection/);

    await expectText('1 of 2 orders collected');
  });

  test('the same code does not replace its own green result', async () => {
    await renderCollection();
    await readCode(code);
    await advanceTime(repeatWindowMs);

    await readCode(code);

    await expectText('Same code again. Counted once.');
  });

  test('Undo voids the hand-over on the server', async () => {
    const {server} = await renderCollection();
    await readCode(code);

    await pressButton('Undo');
    await advanceTime(100);

    expect(server.getOrder(order.id).scans).toMatchObject([{voidedAt: expect.any(String)}]);
  });

  test('a collected order names who handed it over', async () => {
    await renderCollection([{...order, scans: [earlierScan]}]);

    await readCode(code);

    await expectText('Already collected');
    await expectText('Handed over by Tèmi');
  });

  test('a refunded order is red', async () => {
    await renderCollection([{...order, status: 'cancelled', lines: []}]);

    await readCode(code);

    await expectText('Order cancelled');
  });

  test('a replaced code is red once its order has been downloaded', async () => {
    const {server} = await renderCollection([]);
    server.putOrder({...order, codeVersion: 2});

    await readCode(code);

    await expectText('Code replaced');
  });

  test('a pass is red, and offers the entry', async () => {
    await renderCollection();
    await readCode();
    await expectText('This is a gate pass');

    await pressButton('Switch to Reception entry');

    await expectText('Point the camera at a pass');
  });

  test('an order is found by its number', async () => {
    await renderCollection();
    await pressButton('Find order');
    fireEvent.changeText(screen.getByLabelText('Name, order number or phone'), '1048');

    await pressButton('Hand over order 1048');

    await expectText('Hand over 3 items');
  });
});

describe('an order that owes', () => {
  test('cannot be handed over by a checker whose list is current', async () => {
    await renderCollection([owingOrder], {event: checkerEvent});

    await readCode(code);

    await expectText('Still owing');
    expect(screen.queryByText('Hand over anyway')).toBeNull();
  });

  test('is downloaded again at once, in case it was paid', async () => {
    const {server} = await renderCollection([owingOrder]);
    server.putOrder(order);

    await readCode(code);

    await expectText('Paid in full');
  });

  test('is not recorded by a payment that arrives while it is on screen', async () => {
    const {server} = await renderCollection([owingOrder]);
    await readCode(code);

    server.putOrder(order);
    await advanceTime(fallbackPollIntervalMs);

    await expectText('Tap Hand over to record it');
    expect(listUploadedScans()).toEqual([]);
  });

  test('says when an offline phone last synced', async () => {
    jest.setSystemTime(new Date('2037-01-22T14:18:00Z'));
    await renderCollection([owingOrder]);
    await goOffline();

    await readCode(code);

    await expectText(/^Orders last synced 3:18\sPM/);
    await expectText(/^Paid since then\?/);
  });

  test('can be handed over by an offline checker after a confirmation', async () => {
    await renderCollection([owingOrder], {event: checkerEvent});
    await goOffline();
    await readCode(code);

    await pressButton('Hand over anyway');
    await pressButton('Hand over');

    await expectText('Payment not confirmed here.');
  });
});

describe('at another checkpoint', () => {
  test('an order’s code is red, and offers Order collection', async () => {
    await renderScanner({rules: shopRules, orders: [order]});
    await readCode(code);
    await expectText('Not a gate pass');

    await pressButton('Switch to Order collection');

    await expectText('Point the camera at an order');
  });

  test('a pass at the souvenirs shows what its guest bought and kept', async () => {
    const refundedOrder = buildScannerOrder({guestId: guest.id, number: 1049, status: 'cancelled'});
    const orders = [order, refundedOrder, buildScannerOrder({number: 1050})];
    await renderScanner({rules: shopRules, orders, checkpointId: souvenir.id});

    await readCode();

    expect(await screen.findByText(/^Bought/)).toHaveTextContent('Bought · order 1048');
  });

  test('an usher without Order collection sees purchases at the souvenirs', async () => {
    const rules = {...shopRules, orderCheckpoint: undefined};
    await renderScanner({rules, orders: [order], checkpointId: souvenir.id});

    await readCode();

    await expectText('Bought · order 1048');
  });

  test('a pass at the entry shows no purchase', async () => {
    await renderScanner({rules: shopRules, orders: [order]});

    await readCode();

    await expectText('Checked in');
    expect(screen.queryByText(/^Bought/)).toBeNull();
  });
});

test('the host undoes one scan of a flagged order', async () => {
  const conflict = {
    id: order.id,
    number: 1048,
    buyerName: order.name,
    kind: 'collected_twice',
    scans: [earlierScan],
  };
  mockServer.onGet('/events/event-1').reply(200, buildEvent());
  mockServer
    .onGet('/events/event-1/collection-conflicts')
    .reply(200, {items: [conflict], nextCursor: null});
  mockServer.onPost('/checkins/sync').reply(200, {results: []});
  await renderScreen(scannerScreens, 'FlaggedOrders', {eventId: 'event-1'});

  await pressButton('Undo the scan by Tèmi Eze');
  await pressButton('Undo');
  await advanceTime(100);

  expect(listUploadedScans()).toMatchObject([
    {
      id: 'scan-1',
      orderId: order.id,
      checkpointId: orderCheckpoint.id,
      voidedAt: expect.any(String),
    },
  ]);
});
