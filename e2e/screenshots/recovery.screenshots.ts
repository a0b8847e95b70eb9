import {test} from '@playwright/test';
import {createAccount, createDraftEvent, createHostedEvent} from '../support/api';
import {getButton, openDashboard, pressButton} from '../support/app';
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

test('deleting a draft', async ({page}) => {
  const host = await createAccount();
  await openDashboard(page, host, await createDraftEvent(host));

  await pressButton(page, 'Event options');
  await pressButton(page, 'Delete draft');
  await getButton(page, 'Delete').waitFor();
  await captureScreen(page, 'draft-deletion');
});
