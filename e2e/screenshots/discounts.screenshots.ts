import {test} from '@playwright/test';
import {expectAccessible} from '../support/accessibility';
import {serverUrl} from '../support/addresses';
import {createAccount, createHostedEvent} from '../support/api';
import {fillField, getText, openApp, openTile, pressButton} from '../support/app';
import {openLinkInApp} from '../support/inviteLinks';
import {buyTickets, createTier} from '../support/tickets';
import {captureScreen, captureStates, longName} from './capture';

async function createEventWithCodes(visibility = 'public') {
  const {host, event} = await createHostedEvent({visibility});
  const regular = await createTier(host, event, {
    name: 'Regular',
    priceKobo: 25_000_00,
    quantity: 300,
  });
  const sponsor = await createTier(host, event, {
    name: 'Sponsor',
    priceKobo: 100_000_00,
    quantity: 20,
    isHidden: true,
  });
  const createCode = terms => host.post(`/events/${event.id}/discount-codes`, terms);
  await createCode({code: 'OLDSTUDENTSASSOCIATION2027', amountOffKobo: 5_000_00, maxUses: 2});
  await createCode({code: 'SPONSOR-7K2Q', tierIds: [sponsor.id]});
  const code = await createCode({
    code: 'EARLY20',
    percentOff: 20,
    maxUses: 8,
    tierIds: [regular.id, sponsor.id],
    expiresAt: event.endAt,
  });
  await buyTickets(host, regular, {quantity: 2, discountCode: 'old students association 2027'});
  await buyTickets(host, regular, {quantity: 3, discountCode: code.code});
  return {host, event, code};
}

test('a host’s codes', async ({page}) => {
  const {host, event} = await createEventWithCodes();

  await openTile(page, host, event, 'Tickets');
  await getText(page, 'Give free tickets').scrollIntoViewIfNeeded();
  await captureScreen(page, 'discounts-tickets');
  await captureStates(page, 'discounts', /\/discount-codes/, () =>
    pressButton(page, /^Discount codes/),
  );
  await pressButton(page, /^EARLY20/);
  await captureScreen(page, 'discounts-actions');
  await pressButton(page, 'Edit code');
  await getText(page, 'Percent off').waitFor();
  await captureScreen(page, 'discounts-edit');
});

test('hiding a tier', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await createTier(host, event, {name: 'Sponsor'});

  await openTile(page, host, event, 'Tickets');
  await pressButton(page, 'Edit Sponsor');
  await page.getByRole('switch', {name: 'Hidden'}).click();
  await captureScreen(page, 'discounts-hide-tier');
  await pressButton(page, 'Save');
  await getText(page, 'A code for Sponsor').waitFor();
  await captureScreen(page, 'discounts-unlock');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discounts-empty');
});

test('complimentary tickets', async ({page}) => {
  const {host, event} = await createEventWithCodes();

  await openTile(page, host, event, 'Tickets');
  await pressButton(page, /^Give free tickets/);
  await fillField(page, 'Name on the pass', longName);
  await captureScreen(page, 'discounts-give');
  await pressButton(page, 'Give 1 ticket');
  await getText(page, 'Ticket given').waitFor();
  await captureScreen(page, 'discounts-given');
  await pressButton(page, 'Done');
  await pressButton(page, /^Regular/);
  await captureScreen(page, 'discounts-holders');
  await pressButton(page, /Complimentary/);
  await captureScreen(page, 'discounts-holder');
});

test('a code in the app', async ({page}) => {
  const {code} = await createEventWithCodes();
  const privateCode = (await createEventWithCodes('private')).code;
  await openApp(page, await createAccount('Chiamaka Nwosu'));

  await openLinkInApp(page, code);
  await getText(page, 'EARLY20 applied').waitFor();
  await captureScreen(page, 'discounts-buy');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'discounts-summary');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove code');
  await captureScreen(page, 'discounts-buy-without-code');
  await pressButton(page, 'Have a code?');
  await fillField(page, 'Code', 'EARLY21');
  await pressButton(page, 'Apply');
  await captureScreen(page, 'discounts-wrong-code');
  await openLinkInApp(page, privateCode);
  await getText(page, 'EARLY20 is saved').waitFor();
  await captureScreen(page, 'discounts-private-link');
});

test('a code on the web', async ({page}) => {
  const {event, code} = await createEventWithCodes();
  const privateCode = (await createEventWithCodes('private')).code;

  await page.goto(`${serverUrl}/e/${event.id}/tickets`);
  await captureScreen(page, 'web-discounts-without-code');
  await fillField(page, 'Have a code?', 'early21');
  await pressButton(page, 'Apply');
  await captureScreen(page, 'web-discounts-wrong-code');
  await page.goto(code.url);
  await expectAccessible(page);
  await captureScreen(page, 'web-discounts');
  await page.getByRole('button', {name: 'Continue'}).first().click();
  await captureScreen(page, 'web-discounts-summary');
  await page.goto(privateCode.url);
  await captureScreen(page, 'web-discounts-private-link');
});
