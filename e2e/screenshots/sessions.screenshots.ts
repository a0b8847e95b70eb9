import {test} from '@playwright/test';
import {createHostedEvent} from '../support/api';
import {getButton, getText, openDashboard, openTile, pressButton} from '../support/app';
import {addAcceptedGuest, addGuest, chooseImportFile} from '../support/guests';
import {importGroupedGuests} from '../support/seating';
import {createEventWithSessions} from '../support/sessions';
import {captureScreen, captureStates} from './capture';

async function createEventWithGuests() {
  const {host, event, engagement} = await createEventWithSessions();
  await importGroupedGuests(host, event, 12, [2, 1]);
  await addAcceptedGuest(host, event, {
    name: 'Abíọ́dún Ọlá',
    groupName: 'Bride’s family',
    maxPartySize: 2,
    tableLabel: '4',
  });
  return {host, event, engagement};
}

test('sessions', async ({page}) => {
  const {host, event} = await createEventWithGuests();
  await addGuest(host, event, {subEventInvitations: {[event.id]: false}});

  await captureStates(page, 'sessions', /\/sub-events$/, () =>
    openTile(page, host, event, 'Sessions'),
  );
  await pressButton(page, 'Edit Engagement');
  await page.getByRole('checkbox', {name: /^Choir/}).waitFor();
  await captureScreen(page, 'sessions-edit');
  await pressButton(page, 'Remove');
  await getText(page, 'Remove Engagement?').waitFor();
  await captureScreen(page, 'sessions-remove');
});

test('one session', async ({page}) => {
  const {host, event} = await createHostedEvent();
  await openTile(page, host, event, 'Sessions');
  await getButton(page, 'Add session').waitFor();

  await captureScreen(page, 'sessions-one');
  await pressButton(page, 'Add session');
  await captureScreen(page, 'sessions-add');
});

test('guests with sessions', async ({page}) => {
  const {host, event} = await createEventWithGuests();
  await openTile(page, host, event, 'Guests');
  await getButton(page, /Abíọ́dún/).waitFor();

  await captureScreen(page, 'sessions-guests');
  await pressButton(page, /Abíọ́dún/);
  await captureScreen(page, 'sessions-guest');
  await pressButton(page, 'Reply for this guest');
  await getButton(page, 'Save reply').waitFor();
  await captureScreen(page, 'sessions-guest-reply');
  await pressButton(page, 'Close');
  await pressButton(page, /Abíọ́dún/);
  await pressButton(page, 'Choose sessions');
  await getButton(page, 'Save').waitFor();
  await captureScreen(page, 'sessions-guest-choice');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Select guests/);
  await pressButton(page, 'Select all');
  await captureScreen(page, 'sessions-selection');
  await pressButton(page, 'Session');
  await captureScreen(page, 'sessions-selection-sheet');
});

test('import with sessions', async ({page}) => {
  const {host, event} = await createEventWithGuests();
  await openTile(page, host, event, 'Guests');
  await pressButton(page, 'More actions');
  await pressButton(page, /^Import a list/);
  await chooseImportFile(page, 'Name,Day 1\nAbíọ́dún Ọlá,No\nZainab Bello,Yes');
  await getButton(page, 'Review 2 rows').waitFor();

  await captureScreen(page, 'sessions-import-mapping');
  await pressButton(page, 'Review 2 rows');
  await captureScreen(page, 'sessions-import-review');
});

test('event with sessions', async ({page}) => {
  const {host, event, engagement} = await createEventWithGuests();
  await host.patch(`/events/${event.id}`, {
    schedule: [
      {time: engagement.startAt, label: 'The families meet'},
      {time: event.startAt, label: 'First dance'},
    ],
  });
  await openDashboard(page, host, event);
  await getButton(page, /^Tables/).waitFor();

  await captureScreen(page, 'sessions-dashboard');
  await pressButton(page, /^Tables/);
  await captureScreen(page, 'sessions-tables');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit event');
  await captureScreen(page, 'sessions-event-form');
  await pressButton(page, /^Schedule/);
  await captureScreen(page, 'sessions-schedule');
  await pressButton(page, /Reception First dance$/);
  await captureScreen(page, 'sessions-schedule-item');
});
