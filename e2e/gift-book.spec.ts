import {expect, test} from '@playwright/test';
import {createHostedEvent, createStaff} from './support/api';
import {fillField, getButton, getText, pressButton} from './support/app';
import {
  fillEnvelope,
  listGifts,
  openGiftBook,
  openRecordForm,
  recordGift,
} from './support/giftBook';
import {addGuest} from './support/guests';
import {dropNextResponse} from './support/network';
import {createSprayEvent, paySpray} from './support/sprays';

const savedMessage = 'Saved: Mrs Bello, ₦20,000 cash';

/** Saves ₦20,000 from Mrs Bello, and drops the response. */
async function loseRecordResponse(page) {
  const {host, event} = await createHostedEvent();
  await openRecordForm(page, host, event);
  await fillEnvelope(page, '20000', 'Mrs Bello');
  await dropNextResponse(page, 'POST', /\/recorded-gifts$/);
  await pressButton(page, 'Save and next');
  await getText(page, 'Check your connection and try again.').waitFor();
  return {host, event};
}

test('a treasurer records one envelope after another', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const guest = await addGuest(host, event, {name: 'Chief Olú Akínwándé'});
  await openRecordForm(page, await createStaff(host, event, 'treasurer', 'Funke Adéyẹmí'), event);

  await fillEnvelope(page, '20000', 'Mrs Bello');
  await pressButton(page, 'Save and next');
  await getText(page, savedMessage).waitFor();
  await expect(page.getByRole('textbox', {name: 'Amount', exact: true})).toBeFocused();
  await fillEnvelope(page, '25000000', 'olu akin');
  await pressButton(page, /^Chief Olú Akínwándé/);
  await pressButton(page, 'Save and close');

  await expect(getText(page, '₦25,020,000')).toBeVisible();
  expect(await listGifts(host, event)).toMatchObject([
    {guestId: guest.id, recordedByName: 'Funke Adéyẹmí'},
    {displayName: 'Mrs Bello'},
  ]);
});

test('a retry after a lost response records once', async ({page}) => {
  const {host, event} = await loseRecordResponse(page);

  await pressButton(page, 'Save and next');

  await getText(page, savedMessage).waitFor();
  expect(await listGifts(host, event)).toHaveLength(1);
});

test('two treasurers record equal envelopes while one loses a response', async ({
  page,
  browser,
}) => {
  const {host, event} = await createHostedEvent();
  const otherPage = await browser.newPage();
  for (const treasurerPage of [page, otherPage]) {
    await openRecordForm(treasurerPage, await createStaff(host, event, 'treasurer'), event);
    await fillEnvelope(treasurerPage, '20000', 'Mrs Bello');
  }
  await dropNextResponse(page, 'POST', /\/recorded-gifts$/);

  await Promise.all([pressButton(page, 'Save and next'), pressButton(otherPage, 'Save and close')]);
  await getText(page, 'Check your connection and try again.').waitFor();
  await pressButton(page, 'Save and next');
  await getText(page, savedMessage).waitFor();

  await expect(getText(otherPage, '₦40,000')).toBeVisible();
  expect(await listGifts(host, event)).toHaveLength(2);
  await otherPage.close();
});

test('an edited retry after a lost response shows the first record, which can be undone', async ({
  page,
}) => {
  const {host, event} = await loseRecordResponse(page);
  await fillField(page, 'Amount', '200000');
  await pressButton(page, 'Save and next');
  await getText(page, savedMessage).waitFor();

  await pressButton(page, 'Undo');
  await page.getByText(/^Undone/).waitFor();
  await pressButton(page, 'Save and next');

  await getText(page, 'Saved: Mrs Bello, ₦200,000 cash').waitFor();
  expect(await listGifts(host, event)).toMatchObject([
    {amountKobo: 200_000_00, status: 'recorded'},
    {amountKobo: 20_000_00, status: 'voided'},
  ]);
});

test('an open gift book shows what a co-host records', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const coHost = await createStaff(host, event, 'co_host');
  await openGiftBook(page, host, event);
  await getText(page, 'No gifts yet').waitFor();

  await recordGift(coHost, event);

  await expect(getButton(page, /^Mrs Bello.*added by Musa/)).toBeVisible();
});

test('the host finds a gift by search and takes it off the big screen', async ({page, context}) => {
  const {host, event, config} = await createSprayEvent();
  await paySpray(config, {displayName: 'Big Daddy K'});
  await paySpray(config);
  const projector = await context.newPage();
  await projector.goto(config.bigScreenUrl);
  await projector.getByText('Big Daddy K').first().waitFor();
  await openGiftBook(page, host, event);

  await fillField(page, 'Search name or amount', 'daddy');
  await expect(getText(page, 'Tola')).toHaveCount(0);
  await pressButton(page, /^Big Daddy K/);
  await pressButton(page, /^Hide from the board/);

  await expect(getText(page, 'Spray · hidden from the board')).toBeVisible();
  await expect(projector.getByText('Big Daddy K')).toHaveCount(0);
});
