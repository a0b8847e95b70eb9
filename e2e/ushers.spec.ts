import {expect, test} from '@playwright/test';
import {fillField, getText, presentCode, pressButton} from './support/app';
import {reloadGuest} from './support/guests';
import {dropNextResponse} from './support/network';
import {createPhone} from './support/phones';
import {decodeQrCode} from './support/qrCode';
import {createGateEvent} from './support/scanner';
import {createGateCode, openAddUsher, scanGateCode, startScanning} from './support/ushers';

async function readShownCode(page) {
  const code = page.getByRole('img', {name: 'Gate code for Main gate'});
  return decodeQrCode(page, await code.screenshot());
}

async function listUsherNames(host, event) {
  const {items} = await host.get(`/events/${event.id}/staff`);
  return items.filter(member => member.isUsher).map(member => member.displayName);
}

test('an usher joins from the host’s screen, scans, and is removed', async ({page}) => {
  const {host, event, guest} = await createGateEvent();
  const usherPage = await createPhone(page);
  await openAddUsher(page, host, event);
  const url = await readShownCode(page);

  await scanGateCode(usherPage, url);
  await startScanning(usherPage);
  await presentCode(usherPage, guest.passCode);

  await expect.poll(async () => (await reloadGuest(host, guest)).checkedInAt).toBeTruthy();
  await expect(async () => expect(await readShownCode(page)).not.toBe(url)).toPass();

  await pressButton(page, 'Remove Blessing Udoh');
  await pressButton(page, 'Remove');

  await expect(getText(usherPage, 'The host has removed you')).toBeVisible();
});

test('a lost response to the claim makes one usher', async ({page}) => {
  const {host, event} = await createGateEvent();
  await scanGateCode(page, (await createGateCode(host, event)).url);
  await dropNextResponse(page, 'POST', /\/claim$/);
  await fillField(page, 'Your name', 'Blessing Udoh');
  await pressButton(page, 'Start scanning');
  await getText(page, 'Check your connection and try again.').waitFor();

  await startScanning(page);

  expect(await listUsherNames(host, event)).toEqual(['Blessing Udoh']);
});

test('an offline scan counts after the usher has left and the event has ended', async ({
  page,
  context,
}) => {
  const {host, event, guest} = await createGateEvent();
  await scanGateCode(page, (await createGateCode(host, event)).url);
  await startScanning(page);
  await context.setOffline(true);
  await presentCode(page, guest.passCode);
  await getText(page, '1 queued').waitFor();
  await pressButton(page, 'Leave the gate');
  await pressButton(page, 'Leave');
  await getText(page, 'I’m an usher').waitFor();
  await host.post(`/events/${event.id}/start`);
  await host.post(`/events/${event.id}/end`);

  await context.setOffline(false);

  await expect.poll(() => listUsherNames(host, event)).toEqual([]);
  expect((await reloadGuest(host, guest)).checkedInAt).toBeTruthy();
});
