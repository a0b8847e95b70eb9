import {expect, test} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {createAccount, createHostedEvent, createPhoneNumber, waitForCode} from './support/api';
import {
  fillField,
  getButton,
  getText,
  openApp,
  openDashboard,
  openTile,
  pressButton,
} from './support/app';

test('acceptance 1: a new user creates and publishes an event', async ({page}) => {
  const phone = createPhoneNumber();
  await openApp(page);
  await fillField(page, 'Phone number', phone.replace('+234', '0'));
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(phone));
  await fillField(page, 'Your name', 'Adé Bánkọ́lé');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Create your first event')).toBeVisible();

  await pressButton(page, 'Create event');
  await fillField(page, 'Event title', "Ade's 40th");
  await pressButton(page, 'Publish');
  await expect(getButton(page, 'Scan guests in')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', {name: "Ade's 40th"})).toContainText('Published');
});

test('a user adds an email address to their account', async ({page}) => {
  const email = `${randomUUID()}@example.com`;
  const account = await createAccount();
  await openApp(page, account);

  await page.getByRole('tab', {name: 'Profile'}).click();
  await pressButton(page, 'Add an email address');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await expect(getButton(page, 'Send code')).toHaveCount(0);
  await fillField(page, '6-digit code', await waitForCode(email));

  await expect(getText(page, 'Verified')).toHaveCount(2);
  expect((await account.get('/me')).email).toBe(email);
});

test('a host uploads a cover photo', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openDashboard(page, host, event);
  await pressButton(page, 'Edit event');

  page.once('filechooser', chooser => chooser.setFiles('src/assets/illustrations/event.png'));
  await pressButton(page, 'Add photo');
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await pressButton(page, 'Save changes');

  await expect.poll(async () => (await host.get(`/events/${event.id}`)).coverUrl).toBeDefined();
});

test('a host reorders the schedule by dragging', async ({page}) => {
  const schedule = ['Reception', 'Ceremony'].map(label => ({label, time: new Date()}));
  const {host, event} = await createHostedEvent({schedule});
  await openDashboard(page, host, event);
  await pressButton(page, 'Edit event');
  await pressButton(page, /^Schedule/);

  const handle = getButton(page, 'Reorder Reception');
  await handle.hover();
  const {x, y} = await handle.boundingBox();
  await page.mouse.down();
  await expect(handle).toHaveCSS('opacity', '0.85');
  await page.mouse.move(x + 20, y + 120, {steps: 30});
  await page.mouse.up();
  await expect(getButton(page, /^Reorder/).first()).toHaveAccessibleName('Reorder Ceremony');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save changes');

  await expect
    .poll(async () => (await host.get(`/events/${event.id}`)).schedule[0].label)
    .toBe('Ceremony');
});

test('staff invited before signing up find the event on Home', async ({page, context}) => {
  const {host, event} = await createHostedEvent();
  const phone = createPhoneNumber();
  await openTile(page, host, event, 'Staff');
  await pressButton(page, 'Add staff');
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send invite');
  await expect(getText(page, 'Hasn’t opened the event yet')).toBeVisible();

  const checkerPage = await context.newPage();
  await openApp(checkerPage, await createAccount('Musa Garba', phone));

  await expect(checkerPage.getByRole('button', {name: event.title})).toContainText('Checker');
});
