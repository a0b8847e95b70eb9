import {buildScannerGuest, createGate} from '../../jest/checkInFixtures';
import {food, friday, fridayEntry, saturday, saturdayEntry} from '../../jest/scannerCheckpoints';
import decisions from '../../server/testdata/scan-decisions.json';
import {countAdmitted} from '../db/scan';
import {decideScan, decideSearch} from './scanResult';

const statusByKind = {
  admissible: 'checked_in',
  duplicate: 'duplicate',
  revoked: 'revoked',
  closed: 'revoked',
  not_eligible: 'not_eligible',
  invalid: 'invalid',
};

const vectors = decisions.vectors.map(overrides => ({...decisions.defaults, ...overrides}));

function buildGuest(vector) {
  const status = vector.downloadedStatus ?? vector.guestStatus;
  return buildScannerGuest({
    status,
    partySize: vector.partySize,
    groupName: vector.groupName || undefined,
    tierId: status === 'needs_ticket' ? undefined : vector.tierId ?? undefined,
    subEventInvitations:
      vector.subEventInvitation === null ? undefined : {[friday.id]: vector.subEventInvitation},
    declinedSubEventIds: vector.hasDeclinedSubEvent ? [friday.id] : undefined,
  });
}

function buildScans(vector, guestId, checkpointId) {
  const scan = {guestId, scannedAt: friday.startAt, checkerName: 'Musa Garba'};
  return [
    {...scan, id: 'scan-1', checkpointId, admittedCount: vector.admittedCount},
    {...scan, id: 'scan-2', admittedCount: vector.admittedElsewhereCount},
  ].filter(({admittedCount}) => admittedCount > 0);
}

async function buildRequest(vector) {
  const guest = buildGuest(vector);
  const kind = vector.checkpointKind;
  const id = kind === 'entry' ? fridayEntry.id : food.id;
  const rules = {
    subEvents: [{...friday, ...vector.subEventAudience}, saturday],
    checkpoints: [{...fridayEntry, ...vector.checkpointAudience, id, kind}, saturdayEntry],
  };
  const {checkIns} = await createGate(vector.isOnDownloadedList ? [guest] : [], {rules});
  await checkIns.saveLinkedScans(buildScans(vector, guest.id, id));
  const [checkpoint] = checkIns.list.checkpoints;
  return {
    checkpoint,
    guestId: vector.isMacValid ? guest.id : undefined,
    guest: checkIns.list.findGuest(guest.id),
    checkIn: checkIns.findCheckIn(guest.id, checkpoint),
    restriction: vector.isEventCancelled ? {reason: 'This event was cancelled'} : undefined,
    enteringCount: vector.enteringCount,
  };
}

test.each(vectors)('decides $name', async vector => {
  const expected = vector.expectedOnScanner
    ? {status: vector.expectedOnScanner, reason: null}
    : {status: vector.expected, reason: vector.expectedReason};
  const decideAdmission = vector.isSearch ? decideSearch : decideScan;

  const {kind, reason} = decideAdmission(await buildRequest(vector));

  expect({status: statusByKind[kind], reason: kind === 'not_eligible' ? reason : null}).toEqual(
    expected,
  );
});

test.each(decisions.totals)('counts $name as $expectedCount', total => {
  const scans = total.admittedCounts.map(admittedCount => ({admittedCount}));

  expect(countAdmitted(scans, total.partySize, total.checkpointKind)).toBe(total.expectedCount);
});
