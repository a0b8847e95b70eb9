import {test} from '@playwright/test';
import {createAccount, createHostedEvent} from '../support/api';
import {fillField, getButton, openApp, openDashboard, pressButton} from '../support/app';
import {captureOnlineAndOffline, captureScreen, captureStates, longTitle} from './capture';

test('create event', async ({page}) => {
  await openApp(page, await createAccount());
  await pressButton(page, 'Create');
  await pressButton(page, 'Save draft');
  await captureScreen(page, 'event-form-invalid');

  await fillField(page, 'Event title', 'Mama Àdùkẹ́ at 70');
  await pressButton(page, /^Type/);
  await captureScreen(page, 'event-form-type');
  await page.getByRole('radio', {name: 'Birthday'}).click();
  await pressButton(page, /^Venue/);
  await fillField(page, 'Venue', 'Ayọ̀ Hall, Bodija, Ibadan');
  await captureScreen(page, 'event-form-venue');
  await pressButton(page, 'Done');

  await pressButton(page, /^Schedule/);
  for (const label of ['Thanksgiving service', 'Cutting of the cake']) {
    await pressButton(page, 'Add item');
    await fillField(page, 'What’s happening', label);
    await captureScreen(page, 'event-form-schedule-item');
    await pressButton(page, 'Save');
  }
  await captureScreen(page, 'event-form-schedule');
  await pressButton(page, 'Done');
  await page.getByRole('radio', {name: 'Public'}).click();
  await captureOnlineAndOffline(page, 'event-form');
  await pressButton(page, 'Preview invitation');
  await captureScreen(page, 'event-preview');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Save draft');
  await captureScreen(page, 'dashboard-draft');
});

test('dashboard', async ({page}) => {
  const {host, event} = await createHostedEvent({title: longTitle, themeColor: '#9C1C47'});

  await captureStates(page, 'dashboard', /\/dashboard$/, () => openDashboard(page, host, event));
  await pressButton(page, 'Event options');
  await captureScreen(page, 'dashboard-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit event');
  await getButton(page, 'Save changes').waitFor();
  await captureOnlineAndOffline(page, 'event-edit');
});
