import {expect, test} from '@playwright/test';
import {createAccount, createDraftEvent, createHostedEvent, createStaff} from './support/api';
import {
  fillField,
  getButton,
  getText,
  openApp,
  openDashboard,
  openTile,
  pressButton,
} from './support/app';
import {dropNextResponse, holdRequests} from './support/network';
import {createPhone} from './support/phones';
import {openScanner} from './support/scanner';
import {createSprayEvent, openSprayForm} from './support/sprays';

const connectionError = 'Check your connection and try again.';

async function fillEventRow(page, label, value) {
  await pressButton(page, new RegExp(`^${label}`));
  await fillField(page, label, value);
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Done')).toHaveCount(0);
}

async function openCreateEvent(page) {
  const host = await createAccount();
  await openApp(page, host);
  await pressButton(page, 'Create event');
  await fillField(page, 'Event title', 'Adé at 40');
  return host;
}

test('a host’s edit keeps the venue that a co-host changed meanwhile', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openDashboard(page, host, event);
  await pressButton(page, 'Edit event');
  await fillField(page, 'Event title', 'Adé at 40');
  const coHostPage = await createPhone(page);
  await openDashboard(coHostPage, await createStaff(host, event, 'co_host'), event);
  await pressButton(coHostPage, 'Edit event');
  await fillEventRow(coHostPage, 'Venue', 'Eko Hotel');
  await pressButton(coHostPage, 'Save changes');
  await getButton(coHostPage, 'Tell guests').waitFor();

  await pressButton(page, 'Save changes');

  await expect
    .poll(() => host.get(`/events/${event.id}`))
    .toMatchObject({title: 'Adé at 40', venue: 'Eko Hotel'});
});

test('an edited retry after a lost response leaves one vendor, with the edit', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Vendors');
  await pressButton(page, 'Add vendor');
  await fillField(page, 'Name', 'DJ Kọ́lá');
  await fillField(page, 'Category', 'Music');
  await dropNextResponse(page, 'POST', /\/vendors$/);
  await pressButton(page, 'Save');
  await getText(page, connectionError).waitFor();

  await fillField(page, 'Agreed fee', '400k');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Save')).toHaveCount(0);
  expect((await host.get(`/events/${event.id}/vendors`)).items).toMatchObject([
    {feeKobo: 400_000_00},
  ]);
});

test('an edited retry after a lost response checks in one walk-in', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openScanner(page, host, event);
  await pressButton(page, 'Add walk-in');
  await fillField(page, 'Name', 'Emeka Obi');
  await dropNextResponse(page, 'POST', /\/guests$/);
  await pressButton(page, 'Add and check in');
  await getText(page, connectionError).waitFor();

  await pressButton(page, 'Increase Party size');
  await pressButton(page, 'Add and check in');

  await expect
    .poll(() => host.get(`/events/${event.id}/guests`))
    .toMatchObject({items: [{name: 'Emeka Obi', admittedCount: 2}]});
});

test('publishing again after a lost response leaves one event', async ({page}) => {
  const host = await openCreateEvent(page);
  await dropNextResponse(page, 'POST', /\/events$/);
  await pressButton(page, 'Publish');
  await getText(page, connectionError).waitFor();

  await pressButton(page, 'Publish');

  await getButton(page, 'Scan guests in').waitFor();
  expect((await host.get('/events')).items).toMatchObject([{status: 'published'}]);
});

test('publishing during an upload keeps the photo', async ({page}) => {
  const host = await openCreateEvent(page);
  const releaseUpload = await holdRequests(page, /\/images$/);
  page.once('filechooser', chooser => chooser.setFiles('src/assets/illustrations/event.png'));
  await pressButton(page, 'Add photo');
  await getText(page, 'Uploading…').waitFor();

  await pressButton(page, 'Publish');
  releaseUpload();

  await getButton(page, 'Scan guests in').waitFor();
  expect((await host.get('/events')).items[0].coverUrl).toBeDefined();
});

test('a host deletes a draft', async ({page}) => {
  const host = await createAccount();
  await openDashboard(page, host, await createDraftEvent(host));

  await pressButton(page, 'Event options');
  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Delete');

  await expect(getText(page, 'Create your first event')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('a refused invitation message is scrolled into view', async ({page}) => {
    await openCreateEvent(page);
    await fillEventRow(page, 'Invitation message', 'Come and dance. '.repeat(200));
    await getButton(page, 'Add photo').scrollIntoViewIfNeeded();

    await pressButton(page, 'Publish');

    await expect(page.getByText(/characters/)).toBeInViewport({ratio: 1});
  });

  test('a refused spray message is scrolled into view', async ({page}) => {
    const {host, event} = await createSprayEvent();
    const presetsKobo = [1, 2, 3, 4, 5, 6].map(thousands => thousands * 1000_00);
    await host.patch(`/events/${event.id}/spray-config`, {presetsKobo});
    await openSprayForm(page, host, event);
    await fillField(page, /Message/, 'onye nzuzu');
    await page.getByRole('radio', {name: '₦1,000'}).click();

    await pressButton(page, 'Pay ₦1,000');

    await expect(page.getByText(/can’t show .* on the board/)).toBeInViewport({ratio: 1});
  });

  test('a sheet scrolls to its error on every submit', async ({page}) => {
    const {host, event} = await createHostedEvent();
    await openTile(page, host, event, 'Vendors');
    await pressButton(page, 'Add vendor');
    await fillField(page, 'Paid so far', '450.000');
    await pressButton(page, 'Save');
    await expect(page.getByText(/ambiguous/)).toBeInViewport({ratio: 1});
    await fillField(page, 'Name', 'DJ Kọ́lá');

    await pressButton(page, 'Save');

    await expect(page.getByText(/ambiguous/)).toBeInViewport({ratio: 1});
  });
});
