import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {createHostedEvent} from './support/api';
import {fillField, getText, openTile, pressButton} from './support/app';
import {addAcceptedGuest, chooseImportFile, listGuests} from './support/guests';

test('an edited export is mapped, corrected and saved, and the pass stays', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const {passCode} = await addAcceptedGuest(host, event, {
    name: 'Fọláṣadé Àjàyí',
    tableLabel: 'A1',
  });
  await openTile(page, host, event, 'Guests');
  const download = page.waitForEvent('download');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Export as CSV');
  const [header, row] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  const edited = [
    `${header},Aso-ebi`,
    `${row.replace('A1', 'B2')},Paid`,
    'Musa,0803 555',
    'Driver',
  ];

  await pressButton(page, 'More actions');
  await pressButton(page, /^Import a list/);
  await chooseImportFile(page, edited.join('\n'));
  await pressButton(page, 'Aso-ebi goes into Leave out');
  await page.getByRole('radio', {name: /^Note/}).click();
  await pressButton(page, 'Review changes');
  await page.getByRole('checkbox', {name: /^Driver/}).click();
  await pressButton(page, 'Correct Musa');
  await fillField(page, 'Phone number', '0910 555 0101');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add 1 and update 1');

  await expect(getText(page, '1 guest added · 1 guest updated')).toBeVisible();
  expect(await listGuests(host, event)).toMatchObject([
    {name: 'Fọláṣadé Àjàyí', tableLabel: 'B2', note: 'Aso-ebi: Paid', passCode},
    {name: 'Musa', phone: '+2349105550101'},
  ]);
});
