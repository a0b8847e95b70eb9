import {eventSecret, signingKey} from './checkInFixtures';
import {singleEntryRules} from './scannerCheckpoints';

/** The list versions and scan rows of the server, in memory. The Go tests cover the real ones. */
export function createFakeCheckInServer(
  initialGuests,
  {pageSize = 1000, getTimeMs = () => Date.now(), rules = singleEntryRules, orders = []} = {},
) {
  const rowsByGuestId = new Map();
  const rowsByOrderId = new Map();
  let lastVersion = 0;
  let currentRules = rules;

  const getGuest = guestId => rowsByGuestId.get(guestId).guest;
  const putGuest = guest => rowsByGuestId.set(guest.id, {guest, version: ++lastVersion});
  const getOrder = orderId => rowsByOrderId.get(orderId)?.order;
  const putOrder = order => rowsByOrderId.set(order.id, {order, version: ++lastVersion});
  const setRules = newRules => (currentRules = newRules);

  function readPage(rowsById, afterVersion) {
    const changedRows = [...rowsById.values()]
      .filter(row => row.version > afterVersion)
      .sort((left, right) => left.version - right.version);
    const rows = changedRows.slice(0, pageSize);
    return {
      rows,
      version: rows.at(-1)?.version ?? afterVersion,
      hasMore: changedRows.length > pageSize,
      serverTime: new Date(getTimeMs()).toISOString(),
    };
  }

  function getListPage(afterVersion) {
    const {rows, ...page} = readPage(rowsByGuestId, afterVersion);
    return {...currentRules, ...page, eventSecret, signingKey, guests: rows.map(row => row.guest)};
  }

  function getOrderPage(afterVersion) {
    const {rows, ...page} = readPage(rowsByOrderId, afterVersion);
    return {
      ...page,
      guestVersion: 0,
      imageUrls: {},
      isAsoEbi: true,
      orders: rows.map(row => row.order),
    };
  }

  function recordScan({id, guestId, orderId, checkpointId, scannedAt, admittedCount, voidedAt}) {
    const [scanned, putScanned] = orderId
      ? [getOrder(orderId), putOrder]
      : [getGuest(guestId), putGuest];
    const storedScan = scanned.scans.find(scan => scan.id === id) ?? {
      id,
      checkpointId,
      checkerName: 'Musa Garba',
      admittedCount: admittedCount ?? scanned.partySize,
      scannedAt: new Date(Math.min(Date.parse(scannedAt), getTimeMs())).toISOString(),
    };
    const otherScans = scanned.scans.filter(scan => scan.id !== id);
    putScanned({
      ...scanned,
      scans: [...otherScans, {...storedScan, voidedAt: storedScan.voidedAt ?? voidedAt}],
    });
    return {id, status: 'checked_in', checkedInAt: storedScan.scannedAt};
  }

  const syncScans = ({scans}) => ({results: scans.map(recordScan)});

  /** Replaces the handlers of an axios mock with the scanner's routes. */
  function serveRequests(mockServer) {
    mockServer.resetHandlers();
    mockServer
      .onGet('/events/event-1/scanner')
      .reply(({params}) => [200, getListPage(params.afterVersion)]);
    mockServer
      .onGet('/events/event-1/scanner-orders')
      .reply(({params}) => [200, getOrderPage(params.afterVersion)]);
    mockServer.onPost('/checkins/sync').reply(({data}) => [200, syncScans(JSON.parse(data))]);
  }

  initialGuests.forEach(putGuest);
  orders.forEach(putOrder);
  return {getGuest, putGuest, getOrder, putOrder, setRules, getListPage, syncScans, serveRequests};
}
