import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {createHostedEvent} from '../support/api';
import {fillField, getButton, getText, openTile, pressButton} from '../support/app';
import {addGuest, chooseImportFile} from '../support/guests';
import {captureOnlineAndOffline, captureScreen} from './capture';

test('guest import', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await addGuest(host, event, {name: 'Chief Olu Akinwande', phone: '08055550119'});
  await addGuest(host, event, {
    name: 'Emeka Okafor',
    phone: '08035550101',
    tableLabel: '12',
    maxPartySize: 2,
    groupName: 'Bride’s family',
  });
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'More actions');
  await pressButton(page, /^Import a list/);
  await getButton(page, 'Choose a file').waitFor();
  await captureScreen(page, 'guests-import');
  await chooseImportFile(page, await readFile('e2e/screenshots/guest-list.xlsx'));
  await getText(page, 'Match columns').waitFor();
  await captureScreen(page, 'guests-import-columns');
  await pressButton(page, 'Aso-ebi goes into Leave out');
  await captureScreen(page, 'guests-import-fields');
  await page.getByRole('radio', {name: /^Note/}).click();
  await pressButton(page, 'Review changes');
  await getText(page, 'Possible duplicate').waitFor();
  await captureOnlineAndOffline(page, 'guests-import-review');
});

test('guest import of 20,000 rows', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const rows = Array.from({length: 20_000}, (_, index) => `Guest ${index},2`);
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'Import a list');
  await chooseImportFile(page, ['Name,Seats', ...rows].join('\n'));
  await pressButton(page, 'Review 20,000 rows');
  await pressButton(page, 'Untick all');
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
  await fillField(page, 'Search names', '1999');
  await page.getByRole('checkbox', {name: /^Guest 11999/}).click();
  await captureScreen(page, 'guests-import-large');
});
