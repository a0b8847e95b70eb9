import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createAccount} from '../support/api';
import {getText, openTile} from '../support/app';
import {confirmAction, createUnfundedRefund, signInToConsole} from '../support/console';
import {sendTransfer} from '../support/transfers';
import {captureScreen} from './capture';

const consoleSizes = [
  {width: 320, height: 568},
  {width: 1280, height: 1100},
];

test('the operator console, and a wallet that it has frozen', async ({page}) => {
  const {host, event} = await createUnfundedRefund({
    title: 'Lagos Afrobeats Night',
    visibility: 'public',
  });
  const reporter = await createAccount();
  await reporter.post(`/events/${event.id}/reports`, {
    reason: 'scam',
    details: 'The venue has never heard of this event.',
  });

  await page.goto(`${serverUrl}/operator`);
  await captureScreen(page, 'console-sign-in', consoleSizes);
  await signInToConsole(page);
  await captureScreen(page, 'console-queue', consoleSizes);

  await page.getByRole('searchbox').fill('lagos');
  await page.keyboard.press('Enter');
  const result = page.getByRole('main').getByRole('link', {name: event.title});
  await result.waitFor();
  await captureScreen(page, 'console-search', consoleSizes);
  await result.click();
  await captureScreen(page, 'console-event', consoleSizes);

  await page.getByRole('button', {name: 'Freeze payouts'}).click();
  await captureScreen(page, 'console-action', consoleSizes);
  await confirmAction(page, 'Freeze payouts', 'Checking with the venue');

  await openTile(page, host, event, 'Wallet');
  await getText(page, 'Ariya has paused withdrawals').waitFor();
  await captureScreen(page, 'wallet-frozen');

  await page.goto(`${serverUrl}/operator/events/${event.id}`);
  await page.getByRole('button', {name: 'Take down'}).click();
  await confirmAction(page, 'Take down', 'The venue confirms that it is a scam');
  await captureScreen(page, 'console-taken-down', consoleSizes);

  await sendTransfer('9000000000', {amountKobo: 5_000_00, senderName: ''});
  await sendTransfer('9000000000', {amountKobo: 20_000_00, senderName: ''});
  await page.goto(`${serverUrl}/operator/transfers`);
  await page.getByRole('button', {name: 'Mark as resolved'}).last().click();
  await confirmAction(page, 'Mark as resolved', 'Our own test of the launch checklist');
  await captureScreen(page, 'console-transfers', consoleSizes);
});
