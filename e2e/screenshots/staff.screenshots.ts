import {test} from '@playwright/test';
import {createHostedEvent, createStaff} from '../support/api';
import {getText, openDashboard, openTile, pressButton} from '../support/app';
import {captureScreen, captureStates, longName} from './capture';

test('staff list', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await createStaff(host, event, 'checker');
  await createStaff(host, event, 'vendor_manager', longName);
  await host.post(`/events/${event.id}/staff`, {
    email: 'segun@example.com',
    role: 'co_host',
    responsibility: 'Groom’s family',
  });

  await captureStates(page, 'staff', /\/staff/, () => openTile(page, host, event, 'Staff'));
  await pressButton(page, /Musa Garba/);
  await captureScreen(page, 'staff-edit');
  await pressButton(page, 'Remove');
  await getText(page, 'Remove Musa Garba?').waitFor();
  await captureScreen(page, 'staff-remove');
});

test('no staff', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openTile(page, host, event, 'Staff');
  await captureScreen(page, 'staff-empty');
  await pressButton(page, 'Add staff');
  await pressButton(page, 'Send invite');
  await captureScreen(page, 'staff-add');
});

test('a checker’s dashboard', async ({page}) => {
  const {host, event} = await createHostedEvent();

  await openDashboard(page, await createStaff(host, event, 'checker'), event);
  await captureScreen(page, 'dashboard-checker');
});

test('a treasurer’s dashboard', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const treasurer = await createStaff(host, event, 'treasurer');

  await captureStates(page, 'dashboard-treasurer', /\/wallet$/, () =>
    openDashboard(page, treasurer, event),
  );
});

test('a removed member', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const streamResponse = page.waitForResponse(/\/changes$/);
  await openDashboard(page, await createStaff(host, event, 'co_host'), event);
  await streamResponse;

  const {items: staff} = await host.get(`/events/${event.id}/staff`);
  await host.delete(`/events/${event.id}/staff/${staff[0].id}`);
  await getText(page, 'Back to Home').waitFor();
  await captureScreen(page, 'staff-role-ended');
});
