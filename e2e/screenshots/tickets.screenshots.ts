import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createHostedEvent} from '../support/api';
import {getText, openTile, pressButton} from '../support/app';
import {payInApp} from '../support/payments';
import {buyTickets, createTier, openAsInvitedGuest} from '../support/tickets';
import {
  captureOnlineAndOffline,
  captureScreen,
  captureStates,
  longName,
  longTitle,
} from './capture';

async function createEventWithSales() {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const dinner = await createTier(host, event, {
    name: 'Dinner seat',
    description: 'Fabric, a reserved seat and dinner',
    priceKobo: 25_000_00,
    quantity: 12,
    salesEnd: event.startAt,
  });
  const lounge = await createTier(host, event, {name: longTitle, priceKobo: 10_000_000_00});
  await createTier(host, event, {
    priceKobo: 0,
    quantity: 150,
    salesStart: event.startAt,
    salesEnd: event.endAt,
  });
  await buyTickets(host, lounge, {quantity: 10});
  const {paymentId} = await buyTickets(host, dinner, {
    quantity: 4,
    attendeeNames: ['Zainab Bello', '', longName, 'Osas Ehigie'],
  });
  const {passes} = await host.get(`/ticket-orders/${paymentId}`);
  await host.post(`/events/${event.id}/tickets/${passes[0].ticketId}/refund`);
  return {host, event, paymentId};
}

test('a host’s tickets', async ({page}) => {
  const {host, event} = await createEventWithSales();

  await captureStates(page, 'tickets', /\/ticket-sales/, () =>
    openTile(page, host, event, 'Tickets'),
  );
  await getText(page, 'Require a ticket').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tickets-settings');
  await pressButton(page, 'Edit Dinner seat');
  await captureScreen(page, 'tickets-edit');
  await pressButton(page, 'Close');
  await captureStates(page, 'tickets-buyers', /\/ticket-tiers\/.+\/tickets/, () =>
    pressButton(page, /^Dinner seat/),
  );
  await pressButton(page, /Osas Ehigie/);
  await captureScreen(page, 'tickets-buyer');
  await pressButton(page, 'Refund ticket');
  await getText(page, 'Refund ₦25,000?').waitFor();
  await captureScreen(page, 'tickets-refund');
});

test('no tiers', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openTile(page, host, event, 'Tickets');
  await getText(page, 'Sell your first ticket').waitFor();
  await captureScreen(page, 'tickets-empty');
});

test('buying tickets in the app', async ({page}) => {
  const {host, event} = await createEventWithSales();

  await captureStates(page, 'tickets-buy', /\/ticket-catalog/, () =>
    openAsInvitedGuest(page, host, event, 'Tickets'),
  );
  await pressButton(page, 'Increase Quantity');
  await pressButton(page, 'Continue');
  await captureOnlineAndOffline(page, 'tickets-summary');
  await pressButton(page, 'Pay ₦50,000');
  await captureStates(page, 'tickets-order', /\/ticket-orders\//, () => payInApp(page));
});

test('buying tickets on the web', async ({page}) => {
  const {event, paymentId} = await createEventWithSales();

  await page.goto(`${serverUrl}/e/${event.id}/tickets`);
  await captureScreen(page, 'web-tickets');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Pay ₦25,000');
  await captureScreen(page, 'web-tickets-summary');
  await page.goto(`${serverUrl}/p/${paymentId}/tickets`);
  await captureScreen(page, 'web-tickets-order');
});
