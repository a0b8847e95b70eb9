import {
  buildScannerGuest,
  createGate,
  downloadList,
  getPassCode,
  loadStore,
} from '../../jest/checkInFixtures';
import {createFakeCheckInServer} from '../../jest/fakeCheckInServer';
import {
  food,
  forFamily,
  friday,
  fridayEntry,
  lounge,
  saturdayEntry,
  souvenir,
  weddingRules,
} from '../../jest/scannerCheckpoints';
import {uploadBatch} from './serverRequests';

const relative = buildScannerGuest({partySize: 3, groupName: 'Family'});
const friend = buildScannerGuest({partySize: 2, groupName: 'Friends'});

const createWeddingGate = (guests = [relative, friend]) =>
  createGate(guests, {rules: weddingRules});

const scanAt = (gate, checkpoint, guest = relative) =>
  gate.createProcessor(checkpoint).scanPass(getPassCode(guest));

describe('scans', () => {
  test('one pass is admitted at every checkpoint', async () => {
    const gate = await createWeddingGate();

    for (const checkpoint of weddingRules.checkpoints) {
      expect(await scanAt(gate, checkpoint)).toMatchObject({kind: 'admitted'});
    }
  });

  test.each([fridayEntry, food, souvenir])(
    'a second scan at $name is a duplicate after a restart',
    async checkpoint => {
      const gate = await createWeddingGate();
      await scanAt(gate, checkpoint);

      expect(await scanAt(await loadStore(gate.device), checkpoint)).toMatchObject({
        kind: 'duplicate',
        remainingCount: 0,
      });
    },
  );

  test('an uninvited guest is refused after a restart, and nothing is queued', async () => {
    const gate = await loadStore((await createWeddingGate()).device);

    expect(await scanAt(gate, fridayEntry, friend)).toMatchObject({reason: 'not_invited'});
    expect(gate.checkIns.queue.listUploads()).toEqual([]);
  });

  test('a lowered count leaves the rest of the party at its own checkpoint', async () => {
    const gate = await createWeddingGate();
    await scanAt(gate, saturdayEntry);

    await gate.createProcessor(food).changeAdmittedCount(await scanAt(gate, food), 1);

    expect(await scanAt(gate, food)).toMatchObject({remainingCount: 2});
    expect(await scanAt(gate, saturdayEntry)).toMatchObject({remainingCount: 0});
  });

  test('undoing a pass keeps its scans at other checkpoints', async () => {
    const gate = await createWeddingGate();
    await scanAt(gate, saturdayEntry);
    await scanAt(gate, food);

    await gate.createProcessor(food).undoAllScans(relative.id);

    expect(await scanAt(gate, food)).toMatchObject({kind: 'admitted'});
    expect(await scanAt(gate, saturdayEntry)).toMatchObject({kind: 'duplicate'});
  });

  test('recent scans are those of one checkpoint', async () => {
    const gate = await createWeddingGate();
    await scanAt(gate, saturdayEntry);
    const {scan} = await scanAt(gate, food);

    expect(gate.createProcessor(food).listRecentScans()).toMatchObject([{id: scan.id}]);
  });

  test('the queue counts a pass once for each checkpoint', async () => {
    const gate = await createWeddingGate();
    await scanAt(gate, saturdayEntry);

    await gate.createProcessor(food).changeAdmittedCount(await scanAt(gate, food), 1);

    expect(gate.checkIns.store.getState().queuedCount).toBe(2);
  });

  test('a queued scan keeps its checkpoint after that is removed', async () => {
    const gate = await createWeddingGate();
    const server = createFakeCheckInServer([relative]);
    await scanAt(gate, food);
    await gate.checkIns.saveListPage(server.getListPage(0), 0);

    await uploadBatch(
      {sendRequest: (_method, _path, {body}) => server.syncScans(body)},
      gate.checkIns,
      true,
    );

    expect(server.getGuest(relative.id).scans).toMatchObject([{checkpointId: food.id}]);
  });
});

describe('downloads', () => {
  test('new rules wait for the last page', async () => {
    const {checkIns} = await createGate([relative]);

    await downloadList(checkIns, {...weddingRules, hasMore: true});

    expect(checkIns.list.checkpoints).toMatchObject([saturdayEntry]);
  });

  test('a kind from a newer server is not offered', async () => {
    const {checkIns} = await createGate([relative]);

    await downloadList(checkIns, {checkpoints: [saturdayEntry, {...food, kind: 'per_order'}]});

    expect(checkIns.list.checkpoints).toMatchObject([saturdayEntry]);
  });
});

describe('counts', () => {
  test.each([
    {checkpoint: fridayEntry, admittedCount: 1, expectedCount: 1},
    {checkpoint: saturdayEntry, admittedCount: 1, expectedCount: 2},
    {checkpoint: food, admittedCount: 3, expectedCount: 5},
    {checkpoint: souvenir, admittedCount: 1, expectedCount: 2},
    {checkpoint: lounge, admittedCount: 3, expectedCount: 3},
  ])(
    'two scans of a party of three at $checkpoint.name are $admittedCount of $expectedCount',
    async ({checkpoint, ...expected}) => {
      const gate = await createWeddingGate();

      await scanAt(gate, checkpoint);
      await scanAt(gate, checkpoint);

      expect(gate.getCounts(checkpoint)).toEqual(expected);
    },
  );

  test('a guest who declined a sub-event is not expected there', async () => {
    const gate = await createWeddingGate([{...relative, declinedSubEventIds: [friday.id]}]);

    expect(gate.getCounts(fridayEntry).expectedCount).toBe(0);
  });

  test('a party that enters without a reply is expected at the food', async () => {
    const gate = await createWeddingGate([{...relative, status: 'invited'}]);
    expect(gate.getCounts(food).expectedCount).toBe(0);

    await scanAt(gate, saturdayEntry);

    expect(gate.getCounts(food).expectedCount).toBe(3);
  });

  test('a narrowed audience applies without a changed guest', async () => {
    const gate = await createWeddingGate();
    expect(gate.getCounts(food).expectedCount).toBe(5);

    await downloadList(gate.checkIns, {checkpoints: [saturdayEntry, {...food, ...forFamily}]});

    expect(gate.getCounts(food).expectedCount).toBe(3);
  });

  test('a scan and its download read no other guest', async () => {
    const readField = jest.fn(Reflect.get);
    const gate = await createWeddingGate([relative, new Proxy(friend, {get: readField})]);
    weddingRules.checkpoints.forEach(gate.getCounts);
    readField.mockClear();

    await scanAt(gate, food);
    await downloadList(gate.checkIns, weddingRules);
    weddingRules.checkpoints.forEach(gate.getCounts);

    expect(readField.mock.calls.map(([, fieldName]) => fieldName)).toEqual([]);
  });
});
