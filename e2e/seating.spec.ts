import {expect, test} from '@playwright/test';
import {expectAccessible} from './support/accessibility';
import {createHostedEvent} from './support/api';
import {getButton, getText, openDashboard, openTile, pressButton} from './support/app';
import {addGuest, reloadGuest} from './support/guests';
import {dropNextResponse} from './support/network';
import {importGroupedGuests} from './support/seating';

test('900 guests are seated at 90 tables in four taps from the dashboard', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await importGroupedGuests(host, event, 900);
  await openDashboard(page, host, event);

  await pressButton(page, /^Tables/);
  await pressButton(page, 'Add tables');
  await getButton(page.getByRole('dialog'), 'Add tables').click();
  await pressButton(page, 'Seat automatically');

  await expect(getText(page, '900 of 900 people have a table')).toBeVisible();
  const {tables} = await host.get(`/events/${event.id}/seating`);
  expect(tables.map(table => table.seatedCount)).toEqual(Array(90).fill(10));
});

test('a seating whose response was lost is undone, and a later move stays', async ({page}) => {
  const {host, event} = await createHostedEvent();
  const moved = await addGuest(host, event, {maxPartySize: 3});
  await addGuest(host, event, {name: 'Musa Sani'});
  await host.post(`/events/${event.id}/tables`, {count: 2, capacity: 10});
  await openTile(page, host, event, 'Tables');
  await dropNextResponse(page, 'POST', /auto-assign$/);
  await pressButton(page, 'Seat automatically');

  await pressButton(page, /^Table 1/);
  await pressButton(page, 'Move Chiamaka Nwosu');
  await getText(page, '10 free · Empty').click();
  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo seating');

  await expect(getText(page, 'Unseated 1')).toBeVisible();
  expect(await reloadGuest(host, moved)).toMatchObject({tableLabel: '2'});
});

test('the longest card is not cut, and its name and table are the largest text', async ({page}) => {
  const repeatText = (text, length) => text.repeat(length).slice(0, length - 1) + '!';
  const [title, venue] = [repeatText('WEDDING ', 100), repeatText('LANDMARK HALL ', 200)];
  const [name, tableLabel] = [repeatText('OKONKWO ', 100), repeatText('HIGH TABLE ', 40)];
  const {host, event} = await createHostedEvent({title, venue});
  await addGuest(host, event, {name, tableLabel});
  await page.goto((await host.post(`/events/${event.id}/access-cards`, {})).url);
  await page.emulateMedia({media: 'print'});

  const texts = await page.locator('article, article :is(p, b, span)').evaluateAll(elements =>
    elements.map(element => ({
      text: element.textContent,
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      isClipped: getComputedStyle(element).overflow !== 'visible',
    })),
  );

  expect(texts.filter(({isClipped}) => isClipped)).toEqual([]);
  const largestFirst = texts.slice(1).sort((left, right) => right.fontSize - left.fontSize);
  expect(largestFirst.slice(0, 2).map(({text}) => text)).toEqual([name, tableLabel]);
});

test('the printed list is accessible', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await addGuest(host, event, {tableLabel: '4'});

  await page.goto(
    (
      await host.post(`/events/${event.id}/seating/print-link`, {order: 'table'})
    ).url,
  );

  await expect(page.getByRole('table', {name: /Table 4/})).toContainText('Chiamaka Nwosu');
  await expectAccessible(page);
});
