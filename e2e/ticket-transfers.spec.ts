import {expect, test} from '@playwright/test';
import {createHostedEvent, createPhoneNumber, waitForMessage} from './support/api';
import {fillField, getText, openDashboard, presentCode, pressButton} from './support/app';
import {decodeQrCode} from './support/qrCode';
import {buyTickets, createTier} from './support/tickets';

async function openSentPass(page, phone) {
  const {body} = await waitForMessage(phone, /^Your ticket for/);
  await page.goto(body.match(/http\S+/)[0]);
}

test('an attendee transfers their ticket without JavaScript, and only the new pass scans green', async ({
  page,
  browser,
}) => {
  const {host, event} = await createHostedEvent();
  const [attendeePhone, friendPhone] = [createPhoneNumber(), createPhoneNumber()];
  const {paymentId} = await buyTickets(host, await createTier(host, event), {
    quantity: 2,
    attendeeNames: ['', 'Zainab Bello'],
    attendeeContacts: ['', attendeePhone],
  });
  const {passes} = await host.get(`/ticket-orders/${paymentId}`);
  const guestPage = await browser.newPage({javaScriptEnabled: false});

  await openSentPass(guestPage, attendeePhone);
  await guestPage.getByRole('link', {name: 'Transfer ticket'}).click();
  await fillField(guestPage, 'Their name', 'Osas Ehigie');
  await fillField(guestPage, 'Their phone number or email', friendPhone);
  await pressButton(guestPage, 'Transfer ticket');
  await guestPage.getByRole('heading', {name: 'Ticket transferred'}).waitFor();
  await openSentPass(guestPage, friendPhone);
  const passImage = await guestPage.getByRole('img', {name: /Osas Ehigie/}).screenshot();
  await guestPage.close();

  const newPassCode = await decodeQrCode(page, passImage);
  await openDashboard(page, host, event);
  await pressButton(page, 'Scan guests in');
  await presentCode(page, newPassCode);
  await expect(getText(page, 'Checked in')).toBeVisible();
  await presentCode(page, passes[1].passCode);
  await expect(getText(page, /This ticket was transferred/)).toBeVisible();
});
