import {eventSecret, signingKey} from './checkInFixtures';
import {singleEntryRules} from './scannerCheckpoints';

/** The list versions and scan rows of the server, in memory. The Go tests cover the real ones. */
export function createFakeCheckInServer(
  initialGuests,
  {pageSize = 1000, getTimeMs = () => Date.now(), rules = singleEntryRules} = {},
) {
  const rowsByGuestId = new Map();
  let lastVersion = 0;
  let currentRules = rules;

  const getGuest = guestId => rowsByGuestId.get(guestId).guest;
  const putGuest = guest => rowsByGuestId.set(guest.id, {guest, version: ++lastVersion});
  const setRules = newRules => (currentRules = newRules);

  function getListPage(afterVersion) {
    const changedRows = [...rowsByGuestId.values()]
      .filter(row => row.version > afterVersion)
      .sort((left, right) => left.version - right.version);
    const pageRows = changedRows.slice(0, pageSize);
    return {
      ...currentRules,
      eventSecret,
      signingKey,
      guests: pageRows.map(row => row.guest),
      version: pageRows.at(-1)?.version ?? afterVersion,
      hasMore: changedRows.length > pageSize,
      serverTime: new Date(getTimeMs()).toISOString(),
    };
  }

  function recordScan({id, guestId, checkpointId, scannedAt, admittedCount, voidedAt}) {
    const guest = getGuest(guestId);
    const storedScan = guest.scans.find(scan => scan.id === id) ?? {
      id,
      checkpointId,
      checkerName: 'Musa Garba',
      admittedCount: admittedCount ?? guest.partySize,
      scannedAt: new Date(Math.min(Date.parse(scannedAt), getTimeMs())).toISOString(),
    };
    const otherScans = guest.scans.filter(scan => scan.id !== id);
    putGuest({
      ...guest,
      scans: [...otherScans, {...storedScan, voidedAt: storedScan.voidedAt ?? voidedAt}],
    });
    return {id, status: 'checked_in', checkedInAt: storedScan.scannedAt};
  }

  const syncScans = ({scans}) => ({results: scans.map(recordScan)});

  /** Replaces the handlers of an axios mock with the two scanner routes. */
  function serveRequests(mockServer) {
    mockServer.resetHandlers();
    mockServer
      .onGet('/events/event-1/scanner')
      .reply(({params}) => [200, getListPage(params.afterVersion)]);
    mockServer.onPost('/checkins/sync').reply(({data}) => [200, syncScans(JSON.parse(data))]);
  }

  initialGuests.forEach(putGuest);
  return {getGuest, putGuest, setRules, getListPage, syncScans, serveRequests};
}
