import {buildScannerGuest} from '../../jest/checkInFixtures';
import decisions from '../../server/testdata/scan-decisions.json';
import {findCheckIn} from '../db/scan';
import {decideScan, decideSearch} from './scanResult';

const statusByKind = {
  admissible: 'checked_in',
  duplicate: 'duplicate',
  revoked: 'revoked',
  closed: 'revoked',
  invalid: 'invalid',
};

const vectors = decisions.vectors.map(overrides => ({...decisions.defaults, ...overrides}));

test.each(vectors)('$name is $expected, as on the server', vector => {
  const {guestStatus, partySize, admittedCount, enteringCount} = vector;
  const guest = buildScannerGuest({status: vector.downloadedStatus ?? guestStatus, partySize});
  const decideAdmission = vector.isSearch ? decideSearch : decideScan;

  const decision = decideAdmission({
    guestId: vector.isMacValid ? guest.id : undefined,
    guest: vector.isOnDownloadedList ? guest : undefined,
    checkIn: findCheckIn(admittedCount > 0 ? [{admittedCount}] : [], partySize),
    restriction: vector.isEventCancelled ? {reason: 'This event was cancelled'} : undefined,
    enteringCount,
  });

  expect(statusByKind[decision.kind]).toBe(vector.expected);
});
