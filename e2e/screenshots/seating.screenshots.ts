import {test} from '@playwright/test';
import {createHostedEvent} from '../support/api';
import {getButton, getText, openTile, pressButton} from '../support/app';
import {addAcceptedGuest, addGuest} from '../support/guests';
import {importGroupedGuests} from '../support/seating';
import {captureScreen, captureStates, longName, longTitle} from './capture';

const a4Size = [{width: 794, height: 1123}];

async function createSeatedEvent(overrides = {}) {
  const {host, event} = await createHostedEvent(overrides);
  await importGroupedGuests(host, event, 30, [2, 1, 3]);
  await host.post(`/events/${event.id}/tables`, {count: 9, capacity: 10});
  await host.post(`/events/${event.id}/tables/auto-assign`);
  await addAcceptedGuest(host, event, {
    name: `Dr ${longName}`,
    maxPartySize: 2,
    tableLabel: '1',
    groupName: 'Choir',
  });
  await addAcceptedGuest(host, event, {
    name: 'Chief Okafor',
    maxPartySize: 18,
    tableLabel: 'High table',
  });
  await addGuest(host, event, {maxPartySize: 2, groupName: 'Bride’s family'});
  return {host, event};
}

test('tables', async ({page}) => {
  const {host, event} = await createSeatedEvent();

  await captureStates(page, 'tables', /\/seating$/, () => openTile(page, host, event, 'Tables'));
  await pressButton(page, /^Table 2/);
  await getButton(page, 'Seat here').waitFor();
  await captureScreen(page, 'tables-details');
  await pressButton(page, 'Edit table');
  await getButton(page, 'Delete').waitFor();
  await captureScreen(page, 'tables-edit');
  await pressButton(page, 'Close');
  await pressButton(page, /^Unseated/);
  await captureScreen(page, 'tables-unseated');
  await pressButton(page, 'Seat Chiamaka Nwosu');
  await captureScreen(page, 'tables-move');
});

test('no tables', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await importGroupedGuests(host, event, 30);
  await openTile(page, host, event, 'Tables');

  await getText(page, 'Who sits where?').waitFor();
  await captureScreen(page, 'tables-empty');
  await pressButton(page, 'Add tables');
  await captureScreen(page, 'tables-add');
});

test('groups', async ({page}) => {
  const {host, event} = await createSeatedEvent();
  await openTile(page, host, event, 'Guests');

  await pressButton(page, 'Choose a group');
  await pressButton(page, /^Choir/);
  await getButton(page, 'Clear the filter Choir').waitFor();
  await captureScreen(page, 'guests-group');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Rename or merge groups');
  await pressButton(page, /^Choir/);
  await page.getByRole('radio', {name: 'Colleagues'}).click();
  await captureScreen(page, 'guests-merge');
});

test('printed cards and lists', async ({page}) => {
  const {host, event} = await createSeatedEvent({title: longTitle});
  await page.emulateMedia({media: 'print'});

  for (const order of ['name', 'table']) {
    await page.goto((await host.post(`/events/${event.id}/seating/print-link`, {order})).url);
    await captureScreen(page, `printed-list-by-${order}`, a4Size);
  }
  await page.goto((await host.post(`/events/${event.id}/access-cards`, {groupName: 'Choir'})).url);
  await captureScreen(page, 'printed-cards', a4Size);
});
