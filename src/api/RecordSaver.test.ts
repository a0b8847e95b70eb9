import {ApiError} from './errors';
import {RecordSaver} from './RecordSaver';

const timeoutError = new ApiError({code: 'timeout', message: 'Timeout.'});
const conflictError = new ApiError({code: 'idempotency_conflict', message: 'Conflict.'}, 409);
const api = {};
const input = {name: 'DJ Kọ́lá', feeKobo: 100};

/** Follows the server's rule: a repeated key returns the first record, or conflicts with another body. */
function createFakeServer() {
  const records = [];
  const bodiesByKey = new Map();
  const requests = {
    async create(_api, body, key) {
      if (!bodiesByKey.has(key)) {
        bodiesByKey.set(key, JSON.stringify(body));
        records.push({id: key, ...body});
      }
      if (bodiesByKey.get(key) !== JSON.stringify(body)) {
        throw conflictError;
      }
      return records.find(({id}) => id === key);
    },
    update: async (_api, recordId, changes) =>
      Object.assign(
        records.find(({id}) => id === recordId),
        changes,
      ),
  };
  const rejectWithTimeout = () => Promise.reject(timeoutError);
  const lostResponses = {
    create: (...args) => requests.create(...args).finally(rejectWithTimeout),
    update: (...args) => requests.update(...args).finally(rejectWithTimeout),
  };
  return {records, requests, lostResponses, lostRequests: {create: rejectWithTimeout}};
}

let server;
let saver;

beforeEach(() => {
  server = createFakeServer();
  saver = new RecordSaver('key-1');
});

function expectTimeout(request) {
  return expect(request).rejects.toBe(timeoutError);
}

test('an update keeps another person’s change to another field', async () => {
  server.records.push({id: 'vendor-1', ...input, feeKobo: 900});

  await saver.updateRecord(api, server.requests, 'vendor-1', input, {...input, name: 'DJ K'});

  expect(server.records).toMatchObject([{name: 'DJ K', feeKobo: 900}]);
});

test('a field that is changed back after a lost response is sent again', async () => {
  server.records.push({id: 'vendor-1', ...input});
  await expectTimeout(
    saver.updateRecord(api, server.lostResponses, 'vendor-1', input, {...input, feeKobo: 200}),
  );

  await saver.updateRecord(api, server.requests, 'vendor-1', input, input);

  expect(server.records).toMatchObject([input]);
});

test('a retry after a lost response creates one record', async () => {
  await expectTimeout(saver.createRecord(api, server.lostResponses, input));

  await saver.createRecord(api, server.requests, input);

  expect(server.records).toMatchObject([input]);
});

test('edited retries end in one record with the last input', async () => {
  await expectTimeout(saver.createRecord(api, server.lostRequests, input));
  await expectTimeout(saver.createRecord(api, server.lostResponses, {...input, feeKobo: 200}));

  await saver.createRecord(api, server.requests, {...input, name: 'DJ K'});

  expect(server.records).toMatchObject([{name: 'DJ K', feeKobo: 100}]);
});

test('an input that never arrived is not sent again after an edit', async () => {
  await expectTimeout(saver.createRecord(api, server.lostRequests, input));

  await saver.createRecord(api, {create: server.requests.create}, {...input, name: 'DJ K'});

  expect(server.records).toMatchObject([{name: 'DJ K'}]);
});

test('an edited retry of a record that cannot be updated says that the first one was saved', async () => {
  await expectTimeout(saver.createRecord(api, server.lostResponses, input));

  const retry = saver.createRecord(api, {create: server.requests.create}, {...input, name: 'DJ K'});

  await expect(retry).rejects.toMatchObject({code: 'already_saved'});
});

test('a second save updates the record that the first created', async () => {
  await saver.createRecord(api, server.requests, input);

  await saver.createRecord(api, server.requests, {...input, feeKobo: 200});

  expect(server.records).toMatchObject([{feeKobo: 200}]);
});
