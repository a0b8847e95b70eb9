import {buildScannerGuest, createGate, getPassCode, loadStore} from '../../jest/checkInFixtures';
import {buildScannerOrder, getCollectionCode} from '../../jest/collectionFixtures';
import {nodeCrypto} from '../../jest/nodeServices';
import {orderCheckpoint, saturday, shopRules, souvenir} from '../../jest/scannerCheckpoints';
import decisions from '../../server/testdata/collection-decisions.json';
import codes from '../../server/testdata/pass-codes.json';
import {buildRecordKey} from '../db/checkInRecords';
import {decideCollection} from './collectionResult';
import {buildScanMessages, parseMessage} from './lan/messages';
import {OrderProcessor} from './OrderProcessor';
import {searchOrders} from './orderSearch';
import {verifyCollectionCode, verifyPassCode} from './passCode';

const guest = buildScannerGuest();
const order = buildScannerOrder();
const code = getCollectionCode(order);

afterEach(() => jest.useRealTimers());

function downloadOrders(checkIns, orders) {
  const serverTime = new Date().toISOString();
  return checkIns.saveOrderPage({
    orders,
    version: 1,
    guestVersion: 1,
    imageUrls: {},
    isAsoEbi: true,
    hasMore: false,
    serverTime,
  });
}

function openCollection(gate) {
  const {checkIns} = gate;
  const checkpoint = checkIns.list.orderCheckpoint;
  return {
    ...gate,
    collector: new OrderProcessor(checkIns, 'Musa Garba', checkpoint),
    countOrders: () => checkIns.counter.getCounts(checkpoint),
  };
}

async function createCollection(orders = [order]) {
  const gate = await createGate([guest], {rules: shopRules});
  await downloadOrders(gate.checkIns, orders);
  return openCollection(gate);
}

describe('decideCollection', () => {
  const statusByKind = {
    collectable: 'checked_in',
    collected: 'duplicate',
    cancelled: 'revoked',
    closed: 'revoked',
  };
  const vectors = decisions.vectors.map(overrides => ({...decisions.defaults, ...overrides}));

  test.each(vectors)('agrees with the server on $name', vector => {
    const status = vector.downloadedStatus ?? vector.status;

    const {kind} = decideCollection({
      orderId: vector.isMacValid ? order.id : undefined,
      order: vector.isOnDownloadedList ? {...order, status} : undefined,
      firstScan: vector.isCollected ? {id: 'scan-1'} : undefined,
      restriction: vector.isEventCancelled ? {reason: 'This event was cancelled'} : undefined,
      isPaymentWaived: vector.isPaymentWaived,
    });

    expect(statusByKind[kind] ?? kind).toBe(vector.expectedOnScanner ?? vector.expected);
  });
});

describe('a collection code', () => {
  test('matches the server’s', () => {
    expect(verifyCollectionCode(nodeCrypto, codes.secret, codes.collectionCode)).toEqual({
      orderId: codes.orderId,
      codeVersion: 1,
    });
  });

  test.each([...codes.invalid, codes.passCode])('is not "%s"', invalidCode => {
    expect(verifyCollectionCode(nodeCrypto, codes.secret, invalidCode)).toBeUndefined();
  });

  test('is not a pass code', () => {
    expect(verifyPassCode(nodeCrypto, codes.secret, codes.collectionCode)).toBeUndefined();
  });

  test('records nothing at a gate', async () => {
    const {processor, checkIns} = await createCollection();

    expect(await processor.scanPass(code)).toEqual({kind: 'order_code'});
    expect(checkIns.queue.listUploads()).toEqual([]);
  });
});

describe('the order checkpoint', () => {
  test('queues a hand-over with its number of units', async () => {
    const {collector, checkIns} = await createCollection();

    await collector.scanCode(code);

    expect(checkIns.queue.listUploads()).toMatchObject([
      {orderId: order.id, checkpointId: orderCheckpoint.id, admittedCount: 3},
    ]);
  });

  test('records nothing for a pass', async () => {
    const {collector, checkIns} = await createCollection();

    expect(await collector.scanCode(getPassCode(guest))).toEqual({kind: 'gate_pass'});
    expect(checkIns.queue.listUploads()).toEqual([]);
  });

  test('hands an order over once for two reads at the same time', async () => {
    const {collector} = await createCollection();

    const results = await Promise.all([collector.scanCode(code), collector.scanCode(code)]);

    expect(results.map(({kind}) => kind)).toEqual(['handed_over', 'collected']);
  });

  test('knows a collection after a restart', async () => {
    const {collector, device} = await createCollection();
    await collector.scanCode(code);

    const restarted = openCollection(await loadStore(device));

    expect(await restarted.collector.scanCode(code)).toMatchObject({kind: 'collected', order});
    expect(restarted.countOrders()).toEqual({admittedCount: 1, expectedCount: 1});
  });

  test('keeps a hand-over queued through a restart', async () => {
    const {collector, device} = await createCollection();
    await collector.scanCode(code);

    const {checkIns} = await loadStore(device);

    expect(checkIns.queue.listUploads()).toMatchObject([{orderId: order.id}]);
  });

  test.each([
    ['refuses a code that was replaced', 1, 'replaced'],
    ['accepts a code that is newer than the list', 3, 'handed_over'],
  ])('%s', async (_name, codeVersion, expectedKind) => {
    const {collector} = await createCollection([{...order, codeVersion: 2}]);

    const {kind} = await collector.scanCode(getCollectionCode({...order, codeVersion}));

    expect(kind).toBe(expectedKind);
  });

  test('leaves the order collectable when the write fails', async () => {
    const {collector, device} = await createCollection();
    jest.spyOn(device.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    await expect(collector.scanCode(code)).rejects.toThrow('disk full');

    expect(collector.decideOrder(order.id).kind).toBe('collectable');
  });

  test('hands an order over again once the server has voided its scan', async () => {
    const {collector, checkIns} = await createCollection();
    const {scan} = await collector.scanCode(code);

    await downloadOrders(checkIns, [{...order, scans: [{...scan, voidedAt: scan.scannedAt}]}]);

    expect(collector.decideOrder(order.id).kind).toBe('collectable');
  });

  test('counts no cancelled order', async () => {
    const {collector, checkIns, countOrders} = await createCollection([order, buildScannerOrder()]);
    await collector.scanCode(code);

    await downloadOrders(checkIns, [{...order, status: 'cancelled'}]);

    expect(countOrders()).toEqual({admittedCount: 0, expectedCount: 1});
  });

  test('adds nothing to the counts of a gate, also for an unlisted order', async () => {
    const {collector, getCounts} = await createCollection([]);

    await collector.collectOrder(order.id, {isPaymentWaived: true});

    expect(getCounts()).toEqual({admittedCount: 0, expectedCount: 1});
  });

  test('knows and relays the collection of a linked phone', async () => {
    const [first, second] = [await createCollection(), await createCollection()];
    const {scan} = await first.collector.scanCode(code);
    const message = parseMessage(JSON.stringify(buildScanMessages([scan])[0]));

    await second.checkIns.saveLinkedScans(message.orderScans);

    expect(second.collector.decideOrder(order.id).kind).toBe('collected');
    expect(second.checkIns.queue.listUploads()).toMatchObject([{signature: scan.signature}]);
  });
});

describe('the stored orders', () => {
  const listOrderKeys = async ({storage}) =>
    (await storage.getAllKeys()).filter(key => key.includes(':order'));

  test('are deleted with the guest list, and a late page does not restore them', async () => {
    const {checkIns, device} = await createCollection();

    await checkIns.deleteGuestData();
    await downloadOrders(checkIns, [order]);

    expect(await listOrderKeys(device)).toEqual([]);
  });

  test('are downloaded again when a chunk is damaged, while the gate stays ready', async () => {
    const {checkIns, device} = await createCollection();
    await device.storage.setItem(buildRecordKey(checkIns.scope, 'orders', 0), '{');

    const restarted = (await loadStore(device)).checkIns;

    expect(restarted.orders.cursor.afterVersion).toBe(0);
    expect(restarted.store.getState().isReady).toBe(true);
  });

  test('rewrite only the chunk of a changed order', async () => {
    const orders = Array.from({length: 250}, () => buildScannerOrder());
    const {checkIns, device} = await createCollection(orders);
    const setMany = jest.spyOn(device.storage, 'setMany');

    await downloadOrders(checkIns, [orders[150]]);

    expect(Object.keys(setMany.mock.calls[0][0])).toEqual([
      buildRecordKey(checkIns.scope, 'order-cursor'),
      buildRecordKey(checkIns.scope, 'orders', 1),
    ]);
  });
});

describe('the choice of the order checkpoint', () => {
  const startMs = Date.parse(saturday.startAt);

  test.each([
    ['lasts until a session starts', startMs - 1, orderCheckpoint.id],
    ['gives way to the entry of a session that starts', startMs, saturday.id],
  ])('%s', async (_name, nowMs, expectedId) => {
    const {selection} = (await createCollection()).checkIns;
    selection.chooseCheckpoint(orderCheckpoint.id);

    jest.useFakeTimers({now: nowMs});

    expect(selection.getCheckpoint().id).toBe(expectedId);
  });

  test('ends with its visit when it is temporary, also after a hand-over', async () => {
    const {checkIns, collector} = await createCollection();
    const {selection} = checkIns;
    selection.chooseCheckpoint(souvenir.id);
    const restoreChoice = selection.chooseTemporarily(orderCheckpoint.id);
    await collector.scanCode(code);

    restoreChoice();

    expect(selection.getCheckpoint().id).toBe(souvenir.id);
  });
});

describe('searchOrders', () => {
  const other = buildScannerOrder({number: 1049, name: 'Bísí Adéléké', phoneSuffix: '1048'});

  test.each([
    ['adeleke bisi', [other]],
    ['0803 555 0164', [order]],
    ['#1049', [other]],
    ['1048', [order, other]],
  ])('finds "%s"', (query, expected) => {
    expect(searchOrders([other, order], query)).toEqual(expected);
  });
});
