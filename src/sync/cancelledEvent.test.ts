import {buildScannerGuest, getPassCode, loadStore} from '../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {buildEvent} from '../../jest/fixtures';

const guest = buildScannerGuest();

test.each([
  ['a scan', processor => processor.scanPass(getPassCode(guest))],
  ['a search', processor => processor.admitGuest(guest)],
  ['the rest of a party', processor => processor.admitRemaining(guest.id)],
])('a cancelled event refuses %s, also after a restart', async (_, attemptAdmission) => {
  const {checkIns, device} = await loadStore();
  const {restriction} = buildEvent({status: 'cancelled'});
  await checkIns.saveListPage({...createFakeCheckInServer([guest]).getListPage(0), restriction}, 0);

  const result = await attemptAdmission((await loadStore(device)).processor);

  expect(result).toEqual({kind: 'closed', reason: 'This event was cancelled'});
});
