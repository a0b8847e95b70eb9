import {expect, test} from '@playwright/test';
import {nodeCrypto} from '../jest/nodeServices';
import {createPassCode} from '../src/sync/passCode';
import {createStaff} from './support/api';
import {fillField, getText, openDashboard, openTile, presentCode, pressButton} from './support/app';
import {addGuest, listGuests, reloadGuest} from './support/guests';
import {dropNextResponse} from './support/network';
import {createPhone} from './support/phones';
import {
  createGateEvent,
  linkGates,
  openScanner,
  presentCodeUntil,
  uploadScans,
} from './support/scanner';

const syncedText = 'Online. All check-ins synced.';

async function waitForCheckIn(host, guest) {
  await expect.poll(async () => (await reloadGuest(host, guest)).checkedInAt).toBeTruthy();
  return reloadGuest(host, guest);
}

test('acceptance 4: an offline scan is queued and syncs on reconnection', async ({
  page,
  context,
}) => {
  const {host, event, checker, guest} = await createGateEvent();
  await openScanner(page, checker, event);
  await context.setOffline(true);

  await presentCode(page, guest.passCode);

  await expect(getText(page, 'Checked in')).toBeVisible();
  await expect(getText(page, '1 queued')).toBeVisible();
  expect((await reloadGuest(host, guest)).checkedInAt).toBeFalsy();

  await context.setOffline(false);

  await expect(getText(page, syncedText)).toBeVisible();
  expect((await reloadGuest(host, guest)).checkedInAt).toBeTruthy();
});

test('acceptance 5: a second scan is amber with the first time, and a forged code is red', async ({
  page,
}) => {
  const {host, event, checker, guest} = await createGateEvent();
  await openScanner(page, checker, event);
  await presentCode(page, guest.passCode);
  const {checkedInAt} = await waitForCheckIn(host, guest);
  const firstTime = new Date(checkedInAt).toLocaleTimeString('en-US', {
    timeZone: 'Africa/Lagos',
    timeStyle: 'short',
  });

  await pressButton(page, 'Scan next');
  await presentCodeUntil(page, guest.passCode, 'Already checked in');
  await expect(getText(page, `First scanned at ${firstTime}`)).toBeVisible();

  await presentCode(page, `${guest.id}.0123456789abcdef`);
  await expect(getText(page, 'Invalid pass')).toBeVisible();
});

test('a pass scanned in one browser turns amber in another', async ({page, browser}) => {
  const {host, event, checker, guest} = await createGateEvent();
  const otherPage = await browser.newPage();
  await openScanner(page, checker, event);
  await openScanner(otherPage, host, event);

  await presentCode(page, guest.passCode);
  await expect(getText(otherPage, '1 of 1 checked in')).toBeVisible();
  await presentCode(otherPage, guest.passCode);

  await expect(getText(otherPage, 'Already checked in')).toBeVisible();
  await expect(getText(otherPage, /^Scanned by Musa/)).toBeVisible();
  await otherPage.close();
});

test('linked tabs share a scan while the server is unreachable', async ({page, context}) => {
  const {host, event, checker, guest} = await createGateEvent();
  const otherPage = await createPhone(page);
  await openScanner(page, host, event);
  await openScanner(otherPage, checker, event);
  await context.setOffline(true);

  await linkGates(page, otherPage, host, event);
  await presentCode(otherPage, guest.passCode);
  await expect(getText(page, '1 of 1 checked in')).toBeVisible();

  await presentCodeUntil(page, guest.passCode, 'Already checked in');
  await expect(getText(page, /^Scanned by Musa/)).toBeVisible();
});

test('an unreplied party admitted at an offline gate counts once, through a link and a dropped response', async ({
  page,
}) => {
  const {host, event, checker} = await createGateEvent();
  const guest = await addGuest(host, event, {name: 'Emeka Obi', maxPartySize: 4});
  const {eventSecret} = await host.get(`/events/${event.id}/scanner`);
  const getReport = () => host.get(`/events/${event.id}/command-center`);
  const offlinePage = await createPhone(page);
  await openScanner(page, await createStaff(host, event, 'checker', 'Ngọzị Eze'), event);
  await openScanner(offlinePage, checker, event);
  await linkGates(page, offlinePage, host, event);
  await offlinePage.route('**/api/**', route => route.abort());
  await dropNextResponse(page, 'POST', /\/checkins\/sync$/);

  await presentCode(offlinePage, createPassCode(nodeCrypto, eventSecret, guest.id));

  await expect(getText(page, '1 of 2 checked in')).toBeVisible();
  await expect(getText(page, syncedText)).toBeVisible();
  expect(await getReport()).toMatchObject({
    checkedInCount: 1,
    confirmedCount: 2,
    attendanceCount: 4,
    expectedAttendanceCount: 6,
  });
  expect((await reloadGuest(host, guest)).checkedInBy).toBe(checker.user.id);

  await pressButton(offlinePage, 'Undo');

  await expect.poll(getReport).toMatchObject({checkedInCount: 0, confirmedCount: 1});
});

test('a checked-in party that the host removes leaves both gates’ counts', async ({page}) => {
  const {host, event, checker, guest} = await createGateEvent();
  const gates = [await createPhone(page), await createPhone(page)];
  await openScanner(gates[0], checker, event);
  await openScanner(gates[1], await createStaff(host, event, 'checker', 'Ngọzị Eze'), event);
  await dropNextResponse(gates[0], 'POST', /\/checkins\/sync$/);
  await presentCode(gates[0], guest.passCode);
  await expect(getText(gates[1], '1 of 1 checked in')).toBeVisible();

  await openTile(page, host, event, 'Guests');
  await pressButton(page, new RegExp(guest.name));
  await pressButton(page, 'Remove guest');
  await expect(getText(page, /^This guest is already checked in/)).toBeVisible();
  await pressButton(page, 'Remove');

  for (const gate of gates) {
    await expect(getText(gate, '0 of 0 checked in')).toBeVisible();
  }
  await presentCodeUntil(gates[1], guest.passCode, 'Removed from the guest list');
});

test('the scanner and its queue survive a restart without a route to the server', async ({
  page,
}) => {
  const {event, checker, guest} = await createGateEvent();
  await openScanner(page, checker, event);
  await page.route('**/api/**', route => route.abort());
  await presentCode(page, guest.passCode);
  await expect(getText(page, '1 queued')).toBeVisible();

  await openScanner(page, checker, event);
  await presentCode(page, guest.passCode);

  await expect(getText(page, 'Already checked in')).toBeVisible();
  await expect(getText(page, '1 queued')).toBeVisible();
});

test('the server records a party that arrives in two parts, without a conflict', async ({page}) => {
  const {host, event, checker, guest} = await createGateEvent({maxPartySize: 3});
  const getAdmittedCount = async () => (await reloadGuest(host, guest)).admittedCount;
  await openScanner(page, checker, event);

  await presentCode(page, guest.passCode);
  await pressButton(page, 'Decrease Entering now');
  await expect.poll(getAdmittedCount).toBe(2);
  await pressButton(page, 'Scan next');
  await presentCodeUntil(page, guest.passCode, '2 of 3 are in');
  await pressButton(page, 'Admit the remaining person');

  await expect.poll(getAdmittedCount).toBe(3);
  expect((await host.get(`/events/${event.id}/scan-conflicts`)).items).toEqual([]);
});

test('a host adds a walk-in, who is checked in', async ({page}) => {
  const {host, event} = await createGateEvent();
  await openScanner(page, host, event);

  await pressButton(page, 'Add walk-in');
  await fillField(page, 'Name', 'Emeka Obi');
  await pressButton(page, 'Increase Party size');
  await pressButton(page, 'Add and check in');

  await expect(getText(page, 'Welcome! Admit 2 people.')).toBeVisible();
  await expect
    .poll(() => listGuests(host, event))
    .toContainEqual(expect.objectContaining({name: 'Emeka Obi', admittedCount: 2}));
});

test('the host sees a pass that two disconnected gates admitted', async ({page}) => {
  const {host, event, checker, guest} = await createGateEvent();
  await uploadScans(checker, event, [guest]);
  await uploadScans(host, event, [guest]);

  await openDashboard(page, host, event);
  await pressButton(page, 'Event options');
  await pressButton(page, /^Gates/);
  await page.getByRole('tab', {name: 'Flagged passes'}).click();

  await expect(getText(page, 'Admitted twice · Party of 2')).toBeVisible();
});
