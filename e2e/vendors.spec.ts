import {expect, test} from '@playwright/test';
import {createHostedEvent, createStaff} from './support/api';
import {fillField, getText, openDashboard, openTile, pressButton} from './support/app';

test('a host records an overpayment after confirming it', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Vendors');

  await pressButton(page, 'Add vendor');
  await fillField(page, 'Name', 'DJ Kọ́lá');
  await page.getByRole('radio', {name: 'Music'}).click();
  await fillField(page, 'Agreed fee', '400k');
  await fillField(page, 'Paid so far', '450,000');
  await pressButton(page, 'Save');
  await pressButton(page, 'Yes, save');

  await expect(getText(page, '₦450,000 of ₦400,000 paid')).toBeVisible();
});

test('a vendor manager marks an arrival and sees no amount', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await host.post(`/events/${event.id}/vendors`, {
    name: 'DJ Kọ́lá',
    category: 'Music',
    feeKobo: 400_000_00,
  });
  await openDashboard(page, await createStaff(host, event, 'vendor_manager'), event);

  await pressButton(page, 'Open vendors');
  await pressButton(page, 'Mark DJ Kọ́lá arrived');

  await expect(getText(page, '1 of 1 arrived')).toBeVisible();
  await expect(page.locator('body')).not.toContainText('₦');
});
