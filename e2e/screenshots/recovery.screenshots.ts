import {test} from '@playwright/test';
import {createAccount, createDraftEvent, createHostedEvent} from '../support/api';
import {getButton, openApp, openDashboard, pressButton} from '../support/app';
import {createGateEvent, openScanner} from '../support/scanner';
import {captureScreen} from './capture';

test('a screen that throws', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await page.route(`**/events/${event.id}`, route =>
    route.fulfill({json: {...event, permissions: null}}),
  );

  await openDashboard(page, host, event);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'screen-error');
});

test('a damaged queued scan', async ({page}) => {
  const {event, checker} = await createGateEvent();
  await openApp(page, checker);
  await page.evaluate(
    key => sessionStorage.setItem(key, '{'),
    `storage:check-in:${checker.user.id}:${event.id}:queue:scan-1`,
  );

  await openScanner(page, checker, event);
  await page.getByText('1 saved check-in is damaged').waitFor();
  await captureScreen(page, 'scanner-damaged-scan');
});

test('deleting a draft', async ({page}) => {
  const host = await createAccount();
  await openDashboard(page, host, await createDraftEvent(host));

  await pressButton(page, 'Event options');
  await pressButton(page, 'Delete draft');
  await getButton(page, 'Delete').waitFor();
  await captureScreen(page, 'draft-deletion');
});
