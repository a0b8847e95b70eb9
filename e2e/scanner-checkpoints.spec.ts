import {expect, test} from '@playwright/test';
import {createStaff} from './support/api';
import {getText, presentCode} from './support/app';
import {reloadGuest} from './support/guests';
import {createPhone} from './support/phones';
import {linkGates, openScanner} from './support/scanner';
import {
  chooseCheckpoint,
  createTwoDayWedding,
  expectCheckpoint,
} from './support/scannerCheckpoints';

async function expectResult(page, guest, text) {
  await presentCode(page, guest.passCode);
  await expect(getText(page, text)).toBeVisible();
}

test('one pass goes through Friday, Saturday, food and souvenir at two offline gates', async ({
  page: mainGate,
  context,
}) => {
  test.slow();
  const {host, event, checker, guest, friend, engagement, food, souvenir} =
    await createTwoDayWedding();
  const sideChecker = await createStaff(host, event, 'checker', 'Ngọzị Eze');
  const sideGate = await createPhone(mainGate);
  await openScanner(mainGate, checker, event);
  await openScanner(sideGate, sideChecker, event);
  await context.route('**/api/**', route => route.abort());

  await test.step('Friday admits the family only', async () => {
    await expectCheckpoint(mainGate, 'Engagement entry');
    await expectResult(mainGate, guest, 'Checked in');
    await expectResult(sideGate, friend, 'This pass isn’t for Engagement');
  });

  await test.step('Saturday admits the same pass after a restart', async () => {
    await context.clock.setSystemTime(event.startAt);
    await openScanner(mainGate, checker, event);
    await openScanner(sideGate, sideChecker, event);
    await linkGates(mainGate, sideGate, host, event);
    await expectCheckpoint(mainGate, 'Reception entry');
    await expectResult(mainGate, guest, 'Checked in');
  });

  await test.step('each gate gives out something else', async () => {
    await chooseCheckpoint(sideGate, 'Food');
    await expectResult(sideGate, guest, 'Serve 2');
    await chooseCheckpoint(mainGate, 'Souvenir');
    await expectResult(mainGate, guest, 'Give 1 souvenir');
  });

  await test.step('neither is given out again at the other gate', async () => {
    await chooseCheckpoint(sideGate, 'Souvenir');
    await expectResult(sideGate, guest, 'Already given');
    await chooseCheckpoint(mainGate, 'Food');
    await expectResult(mainGate, guest, 'Already served');
    await expect(getText(mainGate, '4 queued')).toBeVisible();
  });

  await test.step('the server gets one scan for each checkpoint', async () => {
    await context.unroute('**/api/**');
    await openScanner(mainGate, checker, event);
    await expect(getText(mainGate, 'Online. All check-ins synced.')).toBeVisible();

    const list = await host.get(`/events/${event.id}/scanner?includeCheckpoints=true`);
    const {scans} = list.guests.find(({id}) => id === guest.id);
    expect(
      scans
        .map(scan => [scan.checkpointId ?? event.id, scan.checkerName, scan.admittedCount])
        .sort(),
    ).toEqual(
      [
        [engagement.checkpointId, 'Musa Garba', 2],
        [event.id, 'Musa Garba', 2],
        [food.id, 'Ngọzị Eze', 2],
        [souvenir.id, 'Musa Garba', 1],
      ].sort(),
    );
    const fridayScan = scans.find(scan => scan.checkpointId === engagement.checkpointId);
    expect(Date.parse((await reloadGuest(host, guest)).checkedInAt)).toBe(
      Date.parse(fridayScan.scannedAt),
    );
    expect((await host.get(`/events/${event.id}/scan-conflicts`)).items).toEqual([]);
  });
});
