import {expect, test} from '@playwright/test';
import {getText, openDashboard, pressButton} from '../support/app';
import {countPrintedPages} from '../support/closingAccount';
import {openGiftBook, recordGift} from '../support/giftBook';
import {addAcceptedGuest} from '../support/guests';
import {createPledge} from '../support/pledges';
import {createSprayEvent, paySpray} from '../support/sprays';
import {addBankAccount, settlePayments} from '../support/wallet';
import {captureScreen, captureStates, longName, nineDigitKobo} from './capture';

const vendors = [
  {name: 'Mama Put Royale', category: 'Catering', feeKobo: 2_400_000_00, paidKobo: 2_450_000_00},
  {name: 'Ìtura Gardens', category: 'Venue', feeKobo: 1_800_000_00, paidKobo: 1_800_000_00},
  {name: 'Ayọ̀ Live Band', category: 'Music', feeKobo: 900_000_00, paidKobo: 600_000_00},
  {name: 'Kola Lens', category: 'Photos', feeKobo: 650_000_00, paidKobo: 450_000_00},
];

async function createEndedWedding() {
  const {host, event, config} = await createSprayEvent();
  const eventPath = `/events/${event.id}`;
  const fund = await host.post(`${eventPath}/funds`, {
    title: 'Our first home',
    goalKobo: 5_000_000_00,
  });
  const aunt = await addAcceptedGuest(host, event, {name: 'Aunty Ngọzị', phone: '08035550199'});
  await recordGift(host, event, {guestId: aunt.id, amountKobo: 850_000_00, fundId: fund.id});
  await recordGift(host, event, {displayName: longName, method: 'cheque'});
  await recordGift(host, event, {
    displayName: 'Mama Àdùkẹ́',
    method: 'item',
    amountKobo: undefined,
    description: 'Chest freezer',
  });
  await createPledge(host, event, {fundId: fund.id});
  await paySpray(config, {displayName: 'Emeka Okafor', amountKobo: 600_000_00});
  for (const vendor of vendors) {
    await host.post(`${eventPath}/vendors`, {...vendor, confirmOverpayment: true});
  }
  await addBankAccount(host, event);
  await host.post(`${eventPath}/start`);
  await host.post(`${eventPath}/end`);
  return {host, event, eventPath};
}

test('thank-yous', async ({page}) => {
  const {host, event} = await createEndedWedding();
  await openDashboard(page, host, event);
  await getText(page, 'Wrap up').waitFor();
  await captureScreen(page, 'wrap-up');

  await captureStates(page, 'thank-yous', /\/thank-you-queue$/, () =>
    pressButton(page, 'Start: Send thank-yous'),
  );
  await pressButton(page, 'Already thanked');
  await getText(page, '1 of 4 thanked').waitFor();
  await captureScreen(page, 'thank-yous-chooser');
  await pressButton(page, 'All givers');
  await getText(page, /^Thanked · /).waitFor();
  await captureScreen(page, 'thank-yous-list');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit message');
  await captureScreen(page, 'thank-yous-message');
});

test('thank-yous without givers', async ({page}) => {
  const {host, event} = await createSprayEvent();
  await openGiftBook(page, host, event);
  await pressButton(page, 'Thank givers');
  await getText(page, 'Nobody to thank yet').waitFor();
  await captureScreen(page, 'thank-yous-empty');
  await pressButton(page, 'Done');
  await pressButton(page, 'Print or export');
  await captureScreen(page, 'gift-book-print');
});

test('recorded money and pledges in Analytics', async ({page}) => {
  const {host, event} = await createEndedWedding();
  await recordGift(host, event, {method: 'transfer', amountKobo: nineDigitKobo});
  await openDashboard(page, host, event);
  await pressButton(page, /^Analytics/);
  await getText(page, 'Paid so far').scrollIntoViewIfNeeded();
  await captureScreen(page, 'analytics-gift-book');
});

test('closing account', async ({page}) => {
  const {host, event, eventPath} = await createEndedWedding();
  await settlePayments(host, event);
  await host.post('/payouts', {eventId: event.id, amountKobo: 400_000_00});
  await page.goto((await host.post(`${eventPath}/closing-account/print-link`)).url);
  await captureScreen(page, 'closing-account');
  expect(await countPrintedPages(page, 'build/screenshots/closing-account.pdf')).toBe(1);

  for (let number = 1; number <= 30; number++) {
    await host.post(`${eventPath}/vendors`, {
      name: `${longName} ${number}`,
      category: 'Décor',
      feeKobo: 12_345_678_90,
    });
  }
  await page.reload();
  expect(
    await countPrintedPages(page, 'build/screenshots/closing-account-long.pdf'),
  ).toBeGreaterThan(1);
});
