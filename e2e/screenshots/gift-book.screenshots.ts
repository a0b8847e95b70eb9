import {test} from '@playwright/test';
import {createHostedEvent, createStaff} from '../support/api';
import {fillField, getButton, getText, pressButton} from '../support/app';
import {fillEnvelope, openGiftBook, openRecordForm, recordGift} from '../support/giftBook';
import {addGuest} from '../support/guests';
import {createLaunching, createPledge} from '../support/pledges';
import {createEventWithRegistry} from '../support/registry';
import {createRound, startRound} from '../support/rounds';
import {paySpray} from '../support/sprays';
import {
  captureOnlineAndOffline,
  captureScreen,
  captureStates,
  longName,
  nineDigitKobo,
} from './capture';

async function createEventWithGifts() {
  const {host, event, fund, publicSlug} = await createEventWithRegistry();
  const treasurer = await createStaff(host, event, 'treasurer', 'Funke Adéyẹmí');
  const recordAsTreasurer = overrides => recordGift(treasurer, event, overrides);
  await recordAsTreasurer({method: 'cheque', amountKobo: nineDigitKobo, displayName: longName});
  await recordAsTreasurer({
    method: 'transfer',
    amountKobo: 1_150_000_00,
    displayName: 'Uncle Délé',
  });
  await recordAsTreasurer({
    method: 'item',
    amountKobo: undefined,
    displayName: 'Mama Àdùkẹ́',
    description: 'Chest freezer',
  });
  await paySpray({publicSlug}, {displayName: 'Big Daddy K', amountKobo: 2_000_00});
  await host.put(`/events/${event.id}/hidden-names`, {displayName: 'Big Daddy K', hidden: true});
  const duplicate = await recordAsTreasurer({note: 'Envelope 12'});
  await host.post(`/events/${event.id}/recorded-gifts/${duplicate.id}/void`, {
    reason: 'Counted twice',
  });
  await recordAsTreasurer({
    amountKobo: 100_000_00,
    displayName: 'Chief Olú Akínwándé',
    fundId: fund.id,
  });
  await startRound(host, event, await createRound(host, event, 'Mother of the bride'));
  await paySpray(
    {publicSlug},
    {
      displayName: 'Aunty Ngọzị',
      amountKobo: 50_000_00,
      message:
        'Mummy Yínká, you raised a queen and today all of Lagos can see it. Ẹ kú oríire, ma!',
    },
  );
  return {host, treasurer, event};
}

test('the gift book', async ({page}) => {
  const {host, event} = await createEventWithGifts();

  await captureStates(page, 'gift-book', /\/(gifts\?|gift-totals)/, () =>
    openGiftBook(page, host, event),
  );
  await pressButton(page, /^Aunty Ngọzị/);
  await captureScreen(page, 'gift-book-paid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'gift-book-tile');
});

test('voiding, searching and filtering', async ({page}) => {
  const {treasurer, event} = await createEventWithGifts();
  await openGiftBook(page, treasurer, event);

  await pressButton(page, /^Mrs Bello/);
  await captureScreen(page, 'gift-book-voided');
  await pressButton(page, 'Close');
  await pressButton(page, /^Chief Olú/);
  await captureScreen(page, 'gift-book-recorded');
  await pressButton(page, /^Void this record/);
  await pressButton(page, 'Void record');
  await captureScreen(page, 'gift-book-void');
  await pressButton(page, 'Close');
  await pressButton(page, 'Filter gifts');
  await page.getByRole('checkbox', {name: 'Cheque'}).click();
  await captureScreen(page, 'gift-book-filters');
  await pressButton(page, 'Show gifts');
  await captureScreen(page, 'gift-book-filtered');
  await fillField(page, 'Search name or amount', 'zainab');
  await getText(page, 'No gift matches').waitFor();
  await captureScreen(page, 'gift-book-no-match');
});

test('an empty gift book', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openGiftBook(page, host, event);
  await getText(page, 'No gifts yet').waitFor();
  await captureScreen(page, 'gift-book-empty');
});

test('recording gifts', async ({page}) => {
  const {host, event} = await createEventWithRegistry();
  await addGuest(host, event, {
    name: 'Chief Olú Akínwándé',
    groupName: 'Groom’s family',
    tableLabel: '2',
  });
  await openRecordForm(page, host, event);

  await fillEnvelope(page, '20000', 'Mrs Bello');
  await captureOnlineAndOffline(page, 'record-gift');
  await pressButton(page, 'Save and next');
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'record-gift-saved');
  await fillEnvelope(page, '100000', 'Olu Akin');
  await getText(page, 'Chief Olú Akínwándé').waitFor();
  await captureScreen(page, 'record-gift-suggestions');
  await pressButton(page, /^Chief Olú/);
  await page.getByRole('radio', {name: 'Item'}).click();
  await captureScreen(page, 'record-gift-item');
  await pressButton(page, /^Purpose/);
  await captureScreen(page, 'record-gift-purpose');
});

test('an envelope that pays a pledge', async ({page}) => {
  const {host, event, fund} = await createLaunching();
  await createPledge(host, event, {displayName: 'Sir Emeka Obi', fundId: fund.id});
  await openRecordForm(page, host, event);

  await fillEnvelope(page, '200000', 'emeka');
  await getButton(page, /Pay their pledge/).waitFor();
  await captureScreen(page, 'record-gift-pledge-suggestion');
  await pressButton(page, /Pay their pledge/);
  await captureScreen(page, 'record-gift-pledge-payment');
  await pressButton(page, 'Save and close');
  await pressButton(page, /pledge payment/);
  await captureScreen(page, 'gift-book-pledge-payment');
});
