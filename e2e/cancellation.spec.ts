import {expect, test} from '@playwright/test';
import {waitForMessage} from './support/api';
import {getText, openDashboard, presentCode, pressButton} from './support/app';
import {reloadGuest} from './support/guests';
import {createGateEvent, openScanner} from './support/scanner';

test('the host’s cancellation reaches an open scanner and big screen', async ({page, browser}) => {
  const {host, event, checker, guest} = await createGateEvent();
  const [checkerPage, projectorPage] = [await browser.newPage(), await browser.newPage()];
  await openScanner(checkerPage, checker, event);
  await projectorPage.goto((await host.get(`/events/${event.id}/spray-config`)).bigScreenUrl);
  await openDashboard(page, host, event);
  const restrictedList = checkerPage.waitForResponse(
    async response => response.url().includes('/scanner?') && (await response.json()).restriction,
  );

  await pressButton(page, 'Event options');
  await pressButton(page, 'Cancel event');
  await getText(page, 'Event options').waitFor({state: 'hidden'});
  await pressButton(page, 'Cancel event');
  await pressButton(page, 'Yes, cancel');
  await restrictedList;
  await presentCode(checkerPage, guest.passCode);

  await expect(getText(checkerPage, 'This event was cancelled')).toBeVisible();
  await expect(getText(projectorPage, 'This event was cancelled')).toBeVisible();
  expect((await reloadGuest(host, guest)).checkedInAt).toBeFalsy();
  await waitForMessage(checker.phone, /has been cancelled/);
  await Promise.all([checkerPage.close(), projectorPage.close()]);
});
