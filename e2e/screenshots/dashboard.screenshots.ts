import {test} from '@playwright/test';
import {createAccount, createDraftEvent, createHostedEvent, createStaff} from '../support/api';
import {getButton, getText, openDashboard, pressButton} from '../support/app';
import {addAcceptedGuest, addGuest} from '../support/guests';
import {uploadScans} from '../support/scanner';
import {getSprayConfig, paySpray} from '../support/sprays';
import {settlePayments} from '../support/wallet';
import {captureScreen} from './capture';

test('dashboard of a new birthday', async ({page}) => {
  const host = await createAccount();
  const event = await createDraftEvent(host, {
    title: 'Tolú turns 30',
    type: 'birthday',
    venue: 'Ikeja',
    themeColor: '#C92A6E',
    coverPattern: 'gele-fan',
  });
  await openDashboard(page, host, event);
  await getText(page, 'Get ready to publish').waitFor();
  await captureScreen(page, 'dashboard-unpublished');

  await host.post(`/events/${event.id}/publish`);
  await getButton(page, 'Copy link').waitFor();
  await captureScreen(page, 'dashboard-no-guests');
  await pressButton(page, 'More tools');
  await captureScreen(page, 'dashboard-more-tools');
  await pressButton(page, 'Close');

  await host.post(`/events/${event.id}/cancel`);
  await getText(page, 'This event was cancelled').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-cancelled');
});

test('dashboard of a wedding, from planning to the morning after', async ({page}) => {
  const {host, event} = await createHostedEvent({visibility: 'public', requireApproval: true});
  const eventPath = `/events/${event.id}`;
  await host.post(`${eventPath}/tables`, {count: 4, capacity: 10});
  const family = await addAcceptedGuest(host, event, {maxPartySize: 12, tableLabel: '3'});
  await addAcceptedGuest(host, event, {name: 'Musa Sani', maxPartySize: 4});
  await addGuest(host, event, {name: 'Hauwa Yakubu'});
  await (await createAccount('Bassey Etim')).post(`${eventPath}/attendance-requests`, {});
  await createStaff(host, event, 'checker');
  await host.post(`${eventPath}/funds`, {title: 'Our first home', goalKobo: 2_000_000_00});
  await host.post(`${eventPath}/vendors`, {
    name: 'DJ Kọ́lá',
    category: 'Music',
    feeKobo: 825_000_00,
  });
  await openDashboard(page, host, event);
  await getText(page, 'Needs you').waitFor();
  await captureScreen(page, 'dashboard-planning');
  await getButton(page, 'Scan guests in').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-planning-scrolled');

  const sprayConfig = await getSprayConfig(host, event);
  await host.post(`${eventPath}/start`);
  await paySpray(sprayConfig, {amountKobo: 985_000_00});
  await uploadScans(host, event, [family]);
  await getText(page, '4 still to come, of 16 expected').waitFor();
  await getButton(page, 'Edit event').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-event-day');

  await settlePayments(host, event);
  await paySpray(sprayConfig, {amountKobo: 50_000_00});
  await host.post(`${eventPath}/end`);
  await getButton(page, 'Withdraw').waitFor();
  await captureScreen(page, 'dashboard-ended');
});
