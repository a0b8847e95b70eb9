import {expect, test} from '@playwright/test';
import {expectAccessible} from '../support/accessibility';
import {serverUrl} from '../support/addresses';
import {createAccount, createHostedEvent, createPhoneNumber} from '../support/api';
import {fillField, getButton, getText, openApp, openTile, pressButton} from '../support/app';
import {buyTickets, createTier, openAsInvitedGuest} from '../support/tickets';
import {captureOnlineAndOffline, captureScreen, longName} from './capture';

/** Creates a company's order of three tickets, the first of which is transferred. */
async function createTransferredOrder() {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const tier = await createTier(host, event);
  const buyer = await createAccount('Emeka Okafor');
  const {paymentId} = await buyTickets(buyer, tier, {
    quantity: 3,
    buyerPhone: buyer.phone,
    attendeeNames: ['Osas Ehigie', '', 'Zainab Bello'],
    companyName: 'Okafor & Sons Logistics Nigeria Ltd',
  });
  const {passes} = await host.get(`/ticket-orders/${paymentId}`);
  await host.post(`/events/${event.id}/tickets/${passes[0].ticketId}/transfer`, {
    guestId: passes[0].guestId,
    name: longName,
    contact: createPhoneNumber(),
  });
  return {host, event, tier, buyer, paymentId, passes};
}

test('a holder transfers a ticket in the app', async ({page}) => {
  const {buyer} = await createTransferredOrder();

  await openApp(page, buyer);
  await getText(page, 'Passes').click();
  await pressButton(page, /Zainab Bello · After-party/);
  await getButton(page, 'Transfer ticket').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-pass');
  await pressButton(page, 'Transfer ticket');
  await captureOnlineAndOffline(page, 'transfer-form');
  await fillField(page, 'Their name', 'Hauwa Yakubu');
  await fillField(page, 'Phone number', '0803');
  await pressButton(page, 'Transfer ticket');
  await getText(page, /^Enter a full phone number/).waitFor();
  await captureScreen(page, 'transfer-form-error');
  await fillField(page, 'Phone number', createPhoneNumber());
  await pressButton(page, 'Transfer ticket');
  await getButton(page, /Emeka Okafor · After-party/).waitFor();
  await expect(getButton(page, /Zainab Bello/)).toHaveCount(0);
  await captureScreen(page, 'transfer-done');
});

test('a buyer’s receipt and order in the app', async ({page}) => {
  const {buyer} = await createTransferredOrder();

  await openApp(page, buyer);
  await getText(page, 'Profile').click();
  await pressButton(page, /^Your payments/);
  await pressButton(page, /₦15,000/);
  await getText(page, 'Total').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-receipt');
  await pressButton(page, 'View your tickets');
  await getText(page, 'Transferred').waitFor();
  await captureScreen(page, 'transfer-order');
});

test('a host transfers a ticket', async ({page}) => {
  const {host, event} = await createTransferredOrder();

  await openTile(page, host, event, 'Tickets');
  await pressButton(page, /^After-party/);
  await pressButton(page, new RegExp(longName));
  await captureScreen(page, 'transfer-host-sheet');
  await pressButton(page, 'Transfer ticket');
  await getText(page, 'Who gets it?').waitFor();
  await captureScreen(page, 'transfer-host-form');
});

test('an attendee’s contact in the app', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await createTier(host, event);

  await openAsInvitedGuest(page, host, event, 'Tickets');
  await pressButton(page, 'Increase Quantity');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send this pass to them, ticket 2');
  await getButton(page, 'Add a company to the receipt').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-attendees');
});

test('attendees, a transfer and the receipt on the web', async ({page}) => {
  const {event, tier, paymentId, passes} = await createTransferredOrder();

  await page.goto(`${serverUrl}/e/${event.id}/tickets/${tier.id}?quantity=2`);
  await page.getByText('Send this pass to them').last().click();
  await page.locator('footer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'web-transfer-attendees');
  await page.goto(passes[1].inviteUrl);
  await captureScreen(page, 'web-transfer-pass');
  await page.getByRole('link', {name: 'Transfer ticket'}).click();
  await fillField(page, 'Their name', longName);
  await pressButton(page, 'Transfer ticket');
  await captureScreen(page, 'web-transfer-form');
  await expectAccessible(page);
  await fillField(page, 'Their phone number or email', 'dami@example.com');
  await pressButton(page, 'Transfer ticket');
  await captureScreen(page, 'web-transfer-done');
  await page.goto(`${serverUrl}/p/${paymentId}/tickets`);
  await captureScreen(page, 'web-transfer-order');
  await page.goto(`${serverUrl}/p/${paymentId}`);
  await expectAccessible(page);
  await page.locator('footer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'web-transfer-receipt');
  await page.emulateMedia({media: 'print'});
  await captureScreen(page, 'web-receipt-print', [{width: 794, height: 1123}]);
});
