import {expect} from '@playwright/test';
import {getText, openTile, pressButton} from './app';
import {expectCheckpoint} from './scannerCheckpoints';

/** Opens the scanner from the Orders screen, and waits until it has the orders. */
export async function openCollection(page, host, event) {
  await openTile(page, host, event, 'Shop');
  await pressButton(page, 'Scan to collect');
  await waitForOrders(page);
}

export async function waitForOrders(page) {
  await expectCheckpoint(page, 'Order collection');
  await expect(getText(page, 'Getting the orders…')).toBeHidden();
}
