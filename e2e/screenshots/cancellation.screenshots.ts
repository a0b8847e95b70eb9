import {test} from '@playwright/test';
import {serverUrl} from '../support/addresses';
import {createHostedEvent} from '../support/api';
import {getText, openDashboard} from '../support/app';
import {createGateEvent, openScanner, presentCodeUntil} from '../support/scanner';
import {captureScreen} from './capture';

const reason = 'This event was cancelled';

test('a checker’s screens after a cancellation', async ({page}) => {
  const {host, event, checker, guest} = await createGateEvent();
  const {items: staff} = await host.get(`/events/${event.id}/staff`);
  await host.patch(`/events/${event.id}/staff/${staff[0].id}`, {
    responsibility: 'Main gate, from noon',
  });
  await openScanner(page, checker, event);
  await host.post(`/events/${event.id}/cancel`);

  await presentCodeUntil(page, guest.passCode, reason);
  await captureScreen(page, 'scanner-cancelled');
  await openDashboard(page, checker, event);
  await getText(page, reason).waitFor();
  await captureScreen(page, 'dashboard-checker-cancelled');
});

test('guest pages after a cancellation', async ({page}) => {
  const {host, event} = await createHostedEvent({visibility: 'public'});
  const eventPath = `/events/${event.id}`;
  await host.post(`${eventPath}/ticket-tiers`, {name: 'Regular', priceKobo: 500_000, quantity: 50});
  const {sprayUrl, bigScreenUrl} = await host.get(`${eventPath}/spray-config`);
  await host.post(`${eventPath}/cancel`);
  const urlsByName = {
    request: `${serverUrl}/e/${event.id}/request`,
    tickets: `${serverUrl}/e/${event.id}/tickets`,
    spray: sprayUrl,
    gifts: `${sprayUrl}/gifts`,
  };

  for (const [name, url] of Object.entries(urlsByName)) {
    await page.goto(url);
    await captureScreen(page, `web-${name}-cancelled`);
  }
  await page.goto(bigScreenUrl);
  await captureScreen(page, 'web-big-screen-cancelled', [{width: 1920, height: 1080}]);
});
