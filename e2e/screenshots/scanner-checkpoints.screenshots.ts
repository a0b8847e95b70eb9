import {test} from '@playwright/test';
import {fillField, getText, pressButton} from '../support/app';
import {openScanner, presentCodeUntil} from '../support/scanner';
import {chooseCheckpoint, createTwoDayWedding} from '../support/scannerCheckpoints';
import {captureScreen} from './capture';

async function captureResult(page, guest, title, name) {
  await presentCodeUntil(page, guest.passCode, title);
  await captureScreen(page, name);
}

test('the checkpoint selector', async ({page}) => {
  const {host, event, checker, friend, food} = await createTwoDayWedding();
  await openScanner(page, checker, event);

  await captureResult(page, friend, 'Not invited', 'scanner-not-invited');
  await pressButton(page, 'Search name');
  await fillField(page, 'Name or last digits of phone', 'a');
  await captureScreen(page, 'scanner-checkpoint-search');
  await pressButton(page, 'Close');
  await chooseCheckpoint(page, 'Food');
  await pressButton(page, /^Scanning for/);
  await captureScreen(page, 'scanner-checkpoints');
  await host.delete(`/events/${event.id}/checkpoints/${food.id}`);
  await getText(page, 'The host removed your checkpoint').waitFor();
  await captureScreen(page, 'scanner-checkpoint-removed');
});

test('results at checkpoints', async ({page, context}) => {
  const {host, event, checker, guest, engagement, food, souvenir} = await createTwoDayWedding();
  for (const {id} of [food, souvenir]) {
    await host.patch(`/events/${event.id}/checkpoints/${id}`, {subEventId: engagement.id});
  }
  await openScanner(page, checker, event);

  await chooseCheckpoint(page, 'Souvenir');
  await captureResult(page, guest, 'Give 1 souvenir', 'scanner-souvenir');
  await chooseCheckpoint(page, 'VIP lounge');
  await captureResult(page, guest, 'Welcome', 'scanner-lounge-before-its-day');
  await context.setOffline(true);
  await chooseCheckpoint(page, 'Food');
  await captureResult(page, guest, 'Serve 2', 'scanner-food-offline');
  await pressButton(page, 'Decrease Serving now');
  await pressButton(page, 'Scan next');
  await captureResult(page, guest, '1 of 2 served', 'scanner-food-partial-party');
});
