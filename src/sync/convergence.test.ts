import fc from 'fast-check';
import {buildScannerGuest, createGate, getPassCode, loadStore} from '../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {fetchListPage, uploadBatch} from './serverRequests';

const deviceCount = 4;
const guests = [1, 2, 4].map(partySize => buildScannerGuest({partySize}));
const hourMs = 3_600_000;

/** Gates, a server, and the requests that the network may deliver late or again. */
async function createVenue() {
  const venue = {
    trueTimeMs: Date.parse('2027-02-13T13:00:00Z'),
    sentBatches: [],
    activeScans: new Map(),
    gates: [],
  };
  venue.server = createFakeCheckInServer(guests, {pageSize: 2, getTimeMs: () => venue.trueTimeMs});
  for (let index = 0; index < deviceCount; index++) {
    venue.gates.push({...(await createGate(guests)), skewMs: 0});
  }
  return venue;
}

function sendBatch(venue, {checkIns}, respond) {
  async function sendRequest(_method, _path, {body}) {
    venue.sentBatches.push(body);
    return respond(body);
  }
  return uploadBatch({sendRequest}, checkIns, true);
}

function recordResult(venue, actor, result) {
  if (result.kind === 'admitted') {
    actor.lastAdmission = result;
    venue.activeScans.set(result.scan.id, result.scan);
  }
}

function takeLastAdmission(venue, actor) {
  const {lastAdmission} = actor;
  actor.lastAdmission = undefined;
  venue.activeScans.delete(lastAdmission?.scan.id);
  return lastAdmission;
}

const pickItem = (items, index) => items[index % items.length];

const actions = {
  async scanPass(venue, actor, {index}) {
    recordResult(
      venue,
      actor,
      await actor.processor.scanPass(getPassCode(pickItem(guests, index))),
    );
  },
  async admitRemaining(venue, actor, {index}) {
    recordResult(venue, actor, await actor.processor.admitRemaining(pickItem(guests, index).id));
  },
  async lowerCount(venue, actor) {
    const admission = takeLastAdmission(venue, actor);
    if (admission) {
      recordResult(venue, actor, await actor.processor.changeAdmittedCount(admission, 1));
    }
  },
  async undoScan(venue, actor) {
    const admission = takeLastAdmission(venue, actor);
    if (admission) {
      await actor.processor.undoScan(admission.scan);
    }
  },
  uploadQueue: (venue, actor) => sendBatch(venue, actor, venue.server.syncScans),
  delayUpload: (venue, actor) =>
    sendBatch(venue, actor, () => Promise.reject(new Error('timeout'))).catch(() => {}),
  repeatUpload: (venue, _, {index}) =>
    venue.server.syncScans(pickItem(venue.sentBatches, index) ?? {scans: []}),
  async downloadPage(venue, {checkIns}) {
    const sendRequest = async (_method, _path, {query}) =>
      venue.server.getListPage(query.afterVersion);
    const {page, clockOffsetMs} = await fetchListPage({sendRequest}, checkIns);
    await checkIns.saveListPage(page, clockOffsetMs);
    return page.hasMore;
  },
  shareOverLink: (venue, actor, {index}) =>
    pickItem(venue.gates, index).checkIns.saveLinkedScans(actor.checkIns.log.listScans()),
  changeClock: (_, actor, {skewMs}) => Object.assign(actor, {skewMs}),
  restartApp: async (_, actor) => Object.assign(actor, await loadStore(actor.device)),
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom('scanPass', 'scanPass', ...Object.keys(actions)),
    deviceIndex: fc.nat(deviceCount - 1),
    index: fc.nat(59),
    elapsedMs: fc.nat(5000),
    skewMs: fc.integer({min: -hourMs, max: hourMs}),
  }),
  {minLength: 10, maxLength: 80, size: 'max'},
);

/** Runs `steps`, then lets every gate upload its queue and download the list. */
async function simulateEvent(steps) {
  const venue = await createVenue();
  for (const step of steps) {
    const actor = venue.gates[step.deviceIndex];
    venue.trueTimeMs += step.elapsedMs;
    jest.setSystemTime(venue.trueTimeMs + actor.skewMs);
    await actions[step.actionName](venue, actor, step);
  }
  for (const actor of venue.gates) {
    await actions.uploadQueue(venue, actor);
  }
  for (const actor of venue.gates) {
    while (await actions.downloadPage(venue, actor)) {}
  }
  return venue;
}

/** Derives a guest's check-in from what the checkers did, at the times that the server stored. */
function computeExpectedCheckIn(venue, guest) {
  const storedScans = venue.server.getGuest(guest.id).scans;
  const activeScans = [...venue.activeScans.values()].filter(scan => scan.guestId === guest.id);
  const times = activeScans.map(scan => storedScans.find(({id}) => id === scan.id).scannedAt);
  const admittedCount = activeScans.reduce((sum, scan) => sum + scan.admittedCount, 0);
  return {
    checkedInAt: times.sort()[0],
    remainingCount: Math.max(0, guest.partySize - admittedCount),
  };
}

test('gates converge on the earliest scan that was not undone', async () => {
  jest.useFakeTimers();

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const venue = await simulateEvent(steps);

    for (const guest of guests) {
      const actual = venue.gates.map(({checkIns}) => {
        const {firstScan, remainingCount = guest.partySize} = checkIns.findCheckIn(guest.id) ?? {};
        return {checkedInAt: firstScan?.scannedAt, remainingCount};
      });
      expect(actual).toEqual(Array(deviceCount).fill(computeExpectedCheckIn(venue, guest)));
    }
  });

  await fc.assert(property, {seed: 20270213, numRuns: 300});
});
