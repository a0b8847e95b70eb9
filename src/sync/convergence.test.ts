import fc from 'fast-check';
import {buildScannerGuest, createGate, getPassCode, loadStore} from '../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {friday, lounge, weddingRules} from '../../jest/scannerCheckpoints';
import {fetchListPage, uploadBatch} from './serverRequests';

const deviceCount = 4;
const guests = [
  buildScannerGuest({partySize: 1, groupName: 'Family'}),
  buildScannerGuest({partySize: 2, groupName: 'Friends'}),
  buildScannerGuest({partySize: 4, groupName: 'Family'}),
];
const {checkpoints} = weddingRules;
const hourMs = 3_600_000;

/** Gates, a server, and the requests that the network may deliver late or again. */
async function createVenue() {
  const venue = {
    trueTimeMs: Date.parse('2027-02-13T13:00:00Z'),
    sentBatches: [],
    activeScans: new Map(),
    gates: [],
  };
  venue.server = createFakeCheckInServer(guests, {
    rules: weddingRules,
    pageSize: 2,
    getTimeMs: () => venue.trueTimeMs,
  });
  for (let index = 0; index < deviceCount; index++) {
    venue.gates.push({...(await createGate(guests, {rules: weddingRules})), skewMs: 0});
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

function recordResult(venue, actor, checkpoint, result) {
  if (result.kind === 'admitted') {
    actor.lastAdmission = {...result, checkpoint};
    venue.activeScans.set(result.scan.id, {...result.scan, checkpoint});
  }
}

function takeLastAdmission(venue, actor) {
  const {lastAdmission} = actor;
  actor.lastAdmission = undefined;
  venue.activeScans.delete(lastAdmission?.scan.id);
  return lastAdmission;
}

const pickItem = (items, index) => items[index % items.length];
const sumCounts = counts => counts.reduce((sum, count) => sum + count, 0);

const actions = {
  async scanPass(venue, actor, {index, checkpoint}) {
    const passCode = getPassCode(pickItem(guests, index));
    recordResult(
      venue,
      actor,
      checkpoint,
      await actor.createProcessor(checkpoint).scanPass(passCode),
    );
  },
  async admitRemaining(venue, actor, {index, checkpoint}) {
    const result = await actor
      .createProcessor(checkpoint)
      .admitRemaining(pickItem(guests, index).id);
    recordResult(venue, actor, checkpoint, result);
  },
  async lowerCount(venue, actor) {
    const admission = takeLastAdmission(venue, actor);
    if (admission) {
      const result = await actor
        .createProcessor(admission.checkpoint)
        .changeAdmittedCount(admission, 1);
      recordResult(venue, actor, admission.checkpoint, result);
    }
  },
  async undoScan(venue, actor) {
    const admission = takeLastAdmission(venue, actor);
    if (admission) {
      await actor.createProcessor(admission.checkpoint).undoScan(admission.scan);
    }
  },
  // A checkpoint that has been read is adjusted by each change, and no longer summed.
  readCounts: (_, actor, {checkpoint}) => actor.getCounts(checkpoint),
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
    checkpoint: fc.constantFrom(...checkpoints),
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

function listActiveScans(venue, guest, checkpoint) {
  const isForFamily = checkpoint.subEventId === friday.id || checkpoint === lounge;
  const isEligible = !isForFamily || guest.groupName === 'Family';
  return [...venue.activeScans.values()].filter(
    scan => isEligible && scan.guestId === guest.id && scan.checkpoint === checkpoint,
  );
}

/** Derives a check-in from what the checkers did, at the times that the server stored. */
function computeExpectedCheckIn(venue, guest, checkpoint) {
  const storedScans = venue.server.getGuest(guest.id).scans;
  const activeScans = listActiveScans(venue, guest, checkpoint);
  const times = activeScans.map(scan => storedScans.find(({id}) => id === scan.id).scannedAt);
  const counts = activeScans.map(scan => scan.admittedCount ?? 1);
  const totalCount = checkpoint.kind === 're_entry' ? Math.max(0, ...counts) : sumCounts(counts);
  const maxCount = checkpoint.kind === 'per_party' ? 1 : guest.partySize;
  return {checkedInAt: times.sort()[0], admittedCount: Math.min(totalCount, maxCount)};
}

function computeExpectedState(venue, checkpoint) {
  const checkIns = guests.map(guest => computeExpectedCheckIn(venue, guest, checkpoint));
  const counts = checkIns.map(({admittedCount}) => admittedCount).filter(count => count > 0);
  return {checkIns, totalCount: checkpoint.kind === 'entry' ? counts.length : sumCounts(counts)};
}

function getActualState(gate, checkpoint) {
  const checkIns = guests.map(guest => {
    const {firstScan, admittedCount = 0} = gate.findCheckIn(guest.id, checkpoint) ?? {};
    return {checkedInAt: firstScan?.scannedAt, admittedCount};
  });
  return {checkIns, totalCount: gate.getCounts(checkpoint).admittedCount};
}

test('at each checkpoint, gates converge on the scans that were not undone', async () => {
  jest.useFakeTimers();

  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const venue = await simulateEvent(steps);

    for (const checkpoint of checkpoints) {
      const actual = venue.gates.map(gate => getActualState(gate, checkpoint));
      expect(actual).toEqual(Array(deviceCount).fill(computeExpectedState(venue, checkpoint)));
    }
  });

  await fc.assert(property, {seed: 20270213, numRuns: 300});
});
