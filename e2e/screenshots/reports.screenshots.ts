import {test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createAccount, createHostedEvent} from '../support/api';
import {openApp, openTile, pressButton} from '../support/app';
import {addAcceptedGuest} from '../support/guests';
import {getSprayConfig, paySpray} from '../support/sprays';
import {captureScreen, captureStates, longName, nineDigitKobo} from './capture';

const seededHostPhone = '+2348035550142';
const tallSizes = [
  {width: 320, height: 1400},
  {width: 390, height: 1400},
];

test('the seeded wedding', async ({page}) => {
  await openApp(page, await createAccount('Ọláyínká Akíntọ́lá', seededHostPhone));
  await page.getByText('sprayed').waitFor();
  await captureScreen(page, 'wedding-home');
  await pressButton(page, /checked in/);
  await captureScreen(page, 'wedding-dashboard');
  await captureStates(page, 'command-center', /command-center/, () =>
    pressButton(page, /^Command Center/),
  );
  await pressButton(page, 'Back');
  await captureStates(page, 'analytics', /\/analytics$/, () => pressButton(page, /^Analytics/));
  await captureScreen(page, 'analytics-whole', tallSizes);
  await pressButton(page, 'Back');

  for (const tile of ['Guests', 'Tickets', 'Spray', 'Funds', 'Vendors', 'Wallet']) {
    await pressButton(page, new RegExp(`^${tile}`));
    await captureScreen(page, `wedding-${tile.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('reports with no data, then one point', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Analytics');
  await captureScreen(page, 'analytics-empty');
  await openTile(page, host, event, 'Command Center');
  await captureScreen(page, 'command-center-empty');

  const {passCode} = await addAcceptedGuest(host, event, {name: longName});
  await paySpray(await getSprayConfig(host, event), {
    displayName: longName,
    amountKobo: 1_000_000_00,
  });
  const vendor = await host.post(`/events/${event.id}/vendors`, {
    name: 'DJ Kọ́lá',
    category: 'Music',
  });
  await host.put(`/events/${event.id}/vendors/${vendor.id}/arrival`);
  await host.post('/checkins/sync', {
    eventId: event.id,
    deviceId: randomUUID(),
    scans: [{id: randomUUID(), passCode, scannedAt: new Date()}],
    report: {
      isScannerOpen: true,
      queuedCount: 14,
      oldestQueuedAt: new Date(Date.now() - 20 * 60_000),
    },
  });

  await page.getByText('not yet synced').waitFor();
  await captureScreen(page, 'command-center-amber');
  await openTile(page, host, event, 'Analytics');
  await captureScreen(page, 'analytics-one-point');
});

test('analytics of 20,000 guests', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const report = await host.get(`/events/${event.id}/analytics`);
  const buildSeries = bucketMinutes => ({
    bucketMinutes,
    buckets: [1200, 10450, 3900, 1800, 1400, 1250].map((count, index) => ({
      count,
      startAt: new Date(Date.parse(event.startAt) + index * bucketMinutes * 60_000),
    })),
  });
  const json = {
    ...report,
    guests: {
      ...report.guests,
      accepted: 20000,
      checkedIn: 20000,
      admittedPeople: 38500,
      expectedPeople: 41200,
    },
    acceptances: buildSeries(7 * 24 * 60),
    checkIns: buildSeries(30),
    collectedKobo: 4 * nineDigitKobo,
    revenue: report.revenue.map(({source}) => ({source, collectedKobo: nineDigitKobo})),
  };
  await page.route(/\/analytics$/, route => route.fulfill({json}));

  await openTile(page, host, event, 'Analytics');
  await captureScreen(page, 'analytics-large', tallSizes);
});
