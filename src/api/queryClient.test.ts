import {createCheckInDevice} from '../../jest/checkInFixtures';
import {buildEvent, buildPage} from '../../jest/fixtures';
import {buildAcceptedInvitation} from '../../jest/invitationFixtures';
import {deleteCachedQueries} from '../db/queryCache';
import {createQueryClient} from './queryClient';

const invitation = buildAcceptedInvitation();
const eventKey = ['/events/{id}', {path: {id: 'event-1'}}];
const guestsKey = ['/events/{id}/guests', {path: {id: 'event-1'}}];
const invitationKey = ['/invitations/{token}', {path: {token: invitation.token}}];
const secretPattern = new RegExp(`${invitation.token}|${invitation.guest.passCode}`);
let device;

beforeEach(() => {
  jest.useFakeTimers();
  device = createCheckInDevice();
});

async function storeQuery(queryKey, data) {
  await createQueryClient(device, 'user-1').fetchQuery({queryKey, queryFn: async () => data});
  await jest.advanceTimersByTimeAsync(1);
}

/** Reads `queryKey` as after a restart without a network. */
function restoreQuery(queryKey, userId = 'user-1') {
  const queryFn = () => Promise.reject(new Error('offline'));
  return createQueryClient(device, userId)
    .fetchQuery({queryKey, queryFn})
    .catch(() => undefined);
}

test('a listed read is restored', async () => {
  await storeQuery(eventKey, buildEvent());

  expect(await restoreQuery(eventKey)).toEqual(buildEvent());
});

test('a read is not restored for another user', async () => {
  await storeQuery(eventKey, buildEvent());

  expect(await restoreQuery(eventKey, 'user-2')).toBeUndefined();
});

test.each([
  ['an unlisted read', ['/payments/{id}', {path: {id: 'payment-1'}}]],
  ['a search', ['/discover', {query: {search: 'owambe'}}]],
])('%s is not stored', async (_description, queryKey) => {
  await storeQuery(queryKey, buildPage([]));

  expect(device.storage.values.size).toBe(0);
});

test('an entry without a required field is deleted and not restored', async () => {
  await storeQuery(eventKey, buildEvent({permissions: undefined}));

  expect(await restoreQuery(eventKey)).toBeUndefined();
  expect(device.storage.values.size).toBe(0);
});

test('a guest list is restored without pass codes and links', async () => {
  await storeQuery(guestsKey, buildPage([invitation.guest]));

  expect((await restoreQuery(guestsKey)).items).toEqual([
    {...invitation.guest, passCode: '', inviteUrl: ''},
  ]);
});

test('an invitation leaves no secret in a plain key or value', async () => {
  await storeQuery(invitationKey, invitation);

  expect(await restoreQuery(invitationKey)).toEqual(invitation);
  expect([...device.storage.values].join()).not.toMatch(secretPattern);
});

test('a livestream link stays out of plain storage', async () => {
  await storeQuery(eventKey, buildEvent({livestreamUrl: 'https://live.example/wedding'}));

  expect([...device.storage.values].join()).not.toContain('live.example');
});

test('a pledge’s link stays out of plain storage, in a list too', async () => {
  const pledge = {
    payUrl: 'https://ariya.example/pledge/k7m2',
    whatsAppUrl: 'https://wa.me/?text=k7m2',
  };

  await storeQuery(['/events/{id}/pledges', {path: {id: 'event-1'}}], buildPage([pledge]));
  await storeQuery(['/events/{id}/pledges/{pledgeId}', {path: {id: 'event-1'}}], pledge);

  expect(device.storage.values.size).toBe(2);
  expect([...device.storage.values].join()).not.toContain('k7m2');
});

test('a read without parameters needs no crypto library, which is slow to load at startup', async () => {
  device = {...device, crypto: undefined};

  await storeQuery(['/events', {}], buildPage([]));

  expect(await restoreQuery(['/events', {}])).toEqual(buildPage([]));
});

test('deleting the cache empties the keychain too', async () => {
  await storeQuery(invitationKey, invitation);

  await deleteCachedQueries(device);

  expect([...device.storage.values, ...device.secureStorage.values]).toEqual([]);
});
