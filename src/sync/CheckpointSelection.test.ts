import {
  buildScannerGuest,
  createGate,
  downloadList,
  getPassCode,
  loadStore,
} from '../../jest/checkInFixtures';
import {
  food,
  friday,
  fridayEntry,
  saturday,
  saturdayEntry,
  souvenir,
  weddingRules,
} from '../../jest/scannerCheckpoints';
import {offScheduleTimeoutMs} from './CheckpointSelection';

let gate;
let selection;

const setTime = time => jest.setSystemTime(new Date(time));

async function getNameAfterRestart() {
  return (await loadStore(gate.device)).checkIns.selection.getCheckpoint().name;
}

beforeEach(async () => {
  jest.useFakeTimers();
  setTime(saturday.startAt);
  gate = await createGate([], {rules: weddingRules});
  selection = gate.checkIns.selection;
});

test.each([
  ['a week before', '2037-02-06T12:00:00Z', fridayEntry.name],
  ['an hour after Friday’s end', '2037-02-13T22:00:00Z', fridayEntry.name],
  ['on Saturday morning', '2037-02-14T08:00:00Z', saturdayEntry.name],
  ['after the last day', '2037-02-16T08:00:00Z', saturdayEntry.name],
])('the nearest entry is preselected %s', (_, time, expected) => {
  setTime(time);

  expect(selection.getCheckpoint().name).toBe(expected);
});

test('the server’s clock decides the current entry', async () => {
  await downloadList(gate.checkIns, weddingRules, Date.parse(friday.startAt) - Date.now());

  expect(selection.getCheckpoint().name).toBe(fridayEntry.name);
});

test('a choice survives a restart', async () => {
  selection.chooseCheckpoint(food.id);
  setTime(saturday.endAt);

  expect(await getNameAfterRestart()).toBe(food.name);
});

test('Friday’s choice is not selected on Saturday', async () => {
  setTime(friday.startAt);
  selection.chooseCheckpoint(fridayEntry.id);

  setTime(saturday.startAt);

  expect(await getNameAfterRestart()).toBe(saturdayEntry.name);
});

test.each([
  [offScheduleTimeoutMs - 1, fridayEntry.name],
  [offScheduleTimeoutMs, saturdayEntry.name],
])('%d ms after Friday is chosen on Saturday, the selection is %s', (elapsedMs, expected) => {
  selection.chooseCheckpoint(fridayEntry.id);

  setTime(Date.now() + elapsedMs);

  expect(selection.getCheckpoint().name).toBe(expected);
});

test('a preselected entry that has scanned stays when a parallel sub-event starts', async () => {
  await downloadList(gate.checkIns, {
    ...weddingRules,
    subEvents: [{...friday, endAt: saturday.endAt}, saturday],
  });
  setTime(friday.startAt);
  await gate.createProcessor(fridayEntry).scanPass(getPassCode(buildScannerGuest()));

  setTime(saturday.startAt);

  expect(await getNameAfterRestart()).toBe(fridayEntry.name);
});

test('a removed checkpoint gives way to the current entry', async () => {
  selection.chooseCheckpoint(food.id);

  await downloadList(gate.checkIns, {...weddingRules, checkpoints: [fridayEntry, saturdayEntry]});

  expect(selection.getCheckpoint().name).toBe(saturdayEntry.name);
});

test('the same preset after a restart keeps a later choice', async () => {
  selection.applyPreset(food.id);
  selection.chooseCheckpoint(souvenir.id);
  const restarted = (await loadStore(gate.device)).checkIns.selection;

  restarted.applyPreset(food.id);

  expect(restarted.getCheckpoint().name).toBe(souvenir.name);
});

test('sign-out deletes the choice', async () => {
  selection.chooseCheckpoint(food.id);

  await gate.checkIns.deleteGuestData();

  expect([...gate.device.storage.values.values()].join()).not.toContain(food.id);
});
