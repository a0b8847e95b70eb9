import {focusManager} from '@tanstack/react-query';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildScannerGuest, getPassCode} from '../../../../jest/checkInFixtures';
import {getRequestBodies, mockServer} from '../../../../jest/mockServer';
import {
  expectText,
  guest,
  openScanner,
  readCode,
  renderScanner,
  searchFor,
} from '../../../../jest/renderScanner';
import {advanceTime, goOffline, pressButton} from '../../../../jest/renderScreen';
import {
  food,
  friday,
  fridayEntry,
  lounge,
  saturday,
  saturdayEntry,
  singleEntryRules,
  souvenir,
  weddingRules,
} from '../../../../jest/scannerCheckpoints';
import {fallbackPollIntervalMs} from '../../../api/topics';
import {repeatWindowMs} from '../repeatFilter';
import {admissionHoldMs} from '../useResultDisplay';
import {scheduleCheckIntervalMs} from './useSelectedCheckpoint';

const relative = {...guest, groupName: 'Family'};
const friend = buildScannerGuest({name: 'Emeka Obi', groupName: 'Friends'});

/** Opens the scanner at the start of the sub-event of `checkpoint`, which the route preselects. */
function renderAt(checkpoint, guests = [relative, friend]) {
  jest.setSystemTime(new Date((checkpoint === fridayEntry ? friday : saturday).startAt));
  return renderScanner({guests, rules: weddingRules, checkpointId: checkpoint.id});
}

async function pressOption({name}) {
  fireEvent.press(await screen.findByRole('radio', {name: new RegExp(`^${name}`)}));
  await waitFor(() => expect(screen.queryByText('Scan for')).toBeNull());
}

async function chooseCheckpoint(checkpoint) {
  await pressButton(/^Scanning for/);
  await pressOption(checkpoint);
}

async function expectSelected({name}) {
  expect(
    await screen.findByRole('button', {name: new RegExp(`^Scanning for ${name}`)}),
  ).toBeOnTheScreen();
}

async function advanceToSaturday() {
  jest.setSystemTime(new Date(saturday.startAt));
  await advanceTime(scheduleCheckIntervalMs);
}

beforeEach(() => focusManager.setFocused(true));

describe('the selector', () => {
  test('is absent with one checkpoint', async () => {
    await renderScanner();

    expect(screen.queryByRole('button', {name: /^Scanning for/})).toBeNull();
  });

  test('starts at the route’s checkpoint', async () => {
    await renderAt(food);

    await expectSelected(food);
  });

  test('lists each checkpoint’s own count', async () => {
    await renderAt(food);
    await readCode();

    await pressButton(/^Scanning for/);

    await expectText('2 of 4 people served');
    await expectText('0 of 2 passes checked in');
    await expectText('0 given · one per pass');
  });

  test('keeps its choice after an offline restart', async () => {
    const {device, unmount} = await renderAt(saturdayEntry);
    await chooseCheckpoint(souvenir);
    await goOffline();
    unmount();

    await openScanner(device);

    await expectSelected(souvenir);
  });

  test('clears the result of the previous checkpoint', async () => {
    await renderAt(food);
    await readCode();

    await chooseCheckpoint(souvenir);

    await expectText('Point the camera at a pass');
  });

  test('lets the same pass be read at once at the next checkpoint', async () => {
    await renderAt(food);
    await readCode();
    await chooseCheckpoint(souvenir);

    await readCode();

    await expectText('Give 1 souvenir');
  });

  test('warns of a sub-event that has ended', async () => {
    await renderAt(saturdayEntry);

    await chooseCheckpoint(fridayEntry);

    await expectText('This session has ended');
  });

  test('is reported to the host', async () => {
    await renderAt(food);

    await readCode();

    expect(getRequestBodies('post', '/checkins/sync').at(-1).report.checkpointId).toBe(food.id);
  });
});

describe('while a checkpoint is selected', () => {
  test('the next day pauses the camera and asks', async () => {
    await renderAt(fridayEntry);

    await advanceToSaturday();

    await expectText('It’s time for Reception');
    expect(screen.getByTestId('code-scanner', {includeHiddenElements: true})).toHaveProp(
      'isActive',
      false,
    );
  });

  test('closing that question selects the current entry', async () => {
    await renderAt(fridayEntry);
    await advanceToSaturday();

    await pressButton('Close');

    await expectSelected(saturdayEntry);
  });

  test('a sub-event that runs late can be chosen again', async () => {
    await renderAt(fridayEntry);
    await advanceToSaturday();

    await pressOption(fridayEntry);

    await expectSelected(fridayEntry);
  });

  test('a search left open overnight admits nobody to the previous day', async () => {
    const {server} = await renderAt(fridayEntry);
    await searchFor('nwosu');
    await advanceToSaturday();

    await pressButton('Check in Chiamaka Nwosu');

    await expectText('It’s time for Reception');
    await advanceTime(100);
    expect(server.getGuest(guest.id).scans).toEqual([]);
  });

  test('its removal is announced', async () => {
    const {server} = await renderAt(food);

    server.setRules(singleEntryRules);
    await advanceTime(fallbackPollIntervalMs);

    await expectText('The host removed your checkpoint');
  });

  test('its new name and kind apply to the next scan', async () => {
    const {server} = await renderAt(food);
    server.setRules({
      ...singleEntryRules,
      checkpoints: [saturdayEntry, {...food, name: 'Parking', kind: 'per_party'}],
    });
    await advanceTime(fallbackPollIntervalMs);

    await readCode();

    await expectSelected({name: 'Parking'});
    await expectText('Give 1');
  });
});

describe('results', () => {
  test.each([
    ['Checked in', 'Already checked in', fridayEntry],
    ['Serve 2', 'Already served', food],
    ['Give 1 souvenir', 'Already given', souvenir],
    ['Welcome', 'Welcome back', lounge],
  ])('"%s" is followed by "%s"', async (firstTitle, secondTitle, checkpoint) => {
    await renderAt(checkpoint);

    await readCode();
    await expectText(firstTitle);

    await advanceTime(admissionHoldMs);
    await readCode();
    await expectText(secondTitle);
  });

  test('the rest of a party is served later', async () => {
    await renderAt(food);
    await readCode();
    await pressButton('Decrease Serving now');
    await pressButton('Scan next');
    await advanceTime(repeatWindowMs);
    await readCode();
    await expectText('1 of 2 served');

    await pressButton('Serve the remaining person');

    await expectText('Serve 1');
  });

  test('the same pass seen again at a lounge is one visit', async () => {
    const {server} = await renderAt(lounge);
    await readCode();
    await advanceTime(repeatWindowMs);

    await readCode();

    await expectText('Same pass again. Counted once.');
    expect(server.getGuest(guest.id).scans).toHaveLength(1);
  });

  test.each([
    ['This pass isn’t for Engagement', fridayEntry, friend],
    ['Invited only to Reception.', fridayEntry, friend],
    [
      'This guest declined Engagement',
      fridayEntry,
      {...relative, declinedSubEventIds: [friday.id]},
    ],
    ['Lounge is only for Family', lounge, friend],
  ])('red says "%s"', async (expected, checkpoint, refusedGuest) => {
    await renderAt(checkpoint, [refusedGuest]);

    await readCode(getPassCode(refusedGuest));

    await expectText(expected);
  });

  test('a sub-event without tables shows none', async () => {
    await renderAt(fridayEntry);

    await readCode();

    await expectText('Party of 2 · Dinner seat');
  });
});

describe('guests without a pass', () => {
  test('search serves a guest', async () => {
    await renderAt(food);
    await searchFor('nwosu');

    await pressButton('Serve Chiamaka Nwosu');

    await expectText('Serve 2');
  });

  test('search marks a guest who is not invited', async () => {
    await renderAt(fridayEntry);

    await searchFor('emeka');

    await expectText('Not invited');
  });

  test('a walk-in at a private sub-event is invited to it', async () => {
    await renderAt(fridayEntry, []);
    mockServer
      .onPost('/events/event-1/guests')
      .reply(201, {id: guest.id, name: 'Bísí Adé', partySize: 1});

    await pressButton('Add walk-in');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Bísí Adé');
    await pressButton('Add and check in');

    await expectText('Checked in');
    expect(getRequestBodies('post', '/events/event-1/guests')).toMatchObject([
      {subEventInvitations: {[friday.id]: true}},
    ]);
  });

  test('a checkpoint for some groups offers no walk-in', async () => {
    await renderAt(lounge);

    expect(screen.queryByText('Add walk-in')).toBeNull();
  });
});
