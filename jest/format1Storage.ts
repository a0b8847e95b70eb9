// The entries that the first release wrote, as literals. They must keep opening: never edit them.

export const userId = '0b9d7c52-6a41-4c0e-9d55-3f1c2a7e8b10';
export const guestId = '5f0c1e9a-2b7d-4e38-a1c4-9d6b8e2f7a31';
export const scanId = 'c3a8f6d2-71e4-4b95-8c20-6e5d4f3a2b19';
export const passMac = '221f031c4746e518';
export const inviteToken = 'Zk3vQ8mXw1LpR7tYb2NcHd';
export const linkedToken = 'Ua9sE4jKq6VfT0xMg5BzWo';

const event = `{"id":"event-1","hostId":"user-2","title":"Adé at 40","type":"birthday","startAt":"2037-02-14T13:00:00Z","endAt":"2037-02-14T22:00:00Z","venue":"Lekki","description":"","invitationMessage":"","schedule":[],"coverPattern":"adire-rings","themeColor":"#3434A8","visibility":"private","requireApproval":false,"requireTicket":true,"status":"published","currency":"NGN","createdAt":"2027-01-01T09:00:00Z","role":"guest","permissions":["view_event"]}`;
const staffedEvent = event.replace(
  '"role":"guest","permissions":["view_event"]',
  '"role":"checker","permissions":["view_event","scan_passes"]',
);
const guest = `{"id":"${guestId}","eventId":"event-1","name":"Chiamaka Nwosu","rsvp":"accepted","partySize":2,"maxPartySize":2,"groupName":"","tableLabel":"7","inviteUrl":"https://ariya.example/i/${inviteToken}","inviteStatus":"sent","passCode":"${guestId}.${passMac}","needsTicket":false,"isRefunded":false,"admittedCount":0}`;
const invitation = `{"id":"${guestId}","token":"${inviteToken}","state":"going","event":${event},"guest":${guest}}`;
const checkInPrefix = `check-in:${userId}:event-1`;

export const guestListHash =
  '["/events/{id}/guests",{"path":{"id":"event-1"},"query":{"filter":"all","search":""}},"pages"]';

function buildQueryEntry(queryHash, data) {
  return {
    [`query-cache:${userId}-${queryHash}`]: `{"queryHash":${JSON.stringify(
      queryHash,
    )},"queryKey":${queryHash},"state":{"data":${data},"dataUpdateCount":1,"dataUpdatedAt":1799000000000,"error":null,"errorUpdatedAt":0,"status":"success","fetchStatus":"idle"},"buster":"1"}`,
  };
}

const keychainEntries = {
  session: `{"formatVersion":1,"value":{"token":"session-token","user":{"id":"${userId}","displayName":"Tola Adé","phone":"+2348090000001","createdAt":"2027-01-01T09:00:00Z"}}}`,
  [`${checkInPrefix}:secret:`]: `{"formatVersion":1,"value":"${'a1'.repeat(32)}"}`,
};

const storageEntries = {
  'device-id': '{"formatVersion":1,"value":"device-1"}',
  [`${checkInPrefix}:cursor:`]:
    '{"formatVersion":1,"value":{"afterVersion":12,"isComplete":true,"clockOffsetMs":1500}}',
  [`${checkInPrefix}:guests:0`]: `{"formatVersion":1,"value":{"index":0,"guests":[{"id":"${guestId}","name":"Chiamaka Nwosu","status":"accepted","partySize":2,"tableLabel":"7","scans":[]}]}}`,
  [`${checkInPrefix}:scan:${scanId}`]: `{"formatVersion":1,"value":{"id":"${scanId}","guestId":"${guestId}","scannedAt":"2027-01-02T15:00:00.000Z","checkerName":"Tola Adé","admittedCount":2,"isOwn":true}}`,
  [`${checkInPrefix}:queue:${scanId}`]: `{"formatVersion":1,"value":{"id":"${scanId}","passCode":"${guestId}.${passMac}","scannedAt":"2027-01-02T15:00:00.000Z","admittedCount":2}}`,
  [`${checkInPrefix}:link:`]:
    '{"formatVersion":1,"value":{"role":"client","address":{"host":"192.168.43.1","port":47810}}}',
  [`pending-payment:${userId}:payment-1`]:
    '{"formatVersion":1,"value":{"paymentId":"payment-1","isSubmitted":true,"updatedAt":1799000000000}}',
  [`giver:${userId}`]: '{"formatVersion":1,"value":{"displayName":"Aunty Tola","anonymous":true}}',
  [`pass-tokens:${userId}`]: `{"formatVersion":1,"value":["${linkedToken}"]}`,
  ...buildQueryEntry(
    '["/events",{},"pages"]',
    `{"pages":[{"items":[${staffedEvent}],"nextCursor":null}],"pageParams":[null]}`,
  ),
  ...buildQueryEntry('["/events/{id}",{"path":{"id":"event-1"}}]', staffedEvent),
  ...buildQueryEntry('["passes"]', `[${invitation}]`),
  ...buildQueryEntry(`["/invitations/{token}",{"path":{"token":"${linkedToken}"}}]`, invitation),
  ...buildQueryEntry(
    guestListHash,
    `{"pages":[{"items":[${guest}],"nextCursor":null}],"pageParams":[null]}`,
  ),
  ...buildQueryEntry(
    '["/invitations",{},"pages"]',
    '{"pages":["<html>Sign in to Wi-Fi</html>"],"pageParams":[null]}',
  ),
};

/** Fills the storage and the keychain of `device`, and returns it. */
export async function writeFormat1Storage(device) {
  await device.secureStorage.setMany(keychainEntries);
  await device.storage.setMany(storageEntries);
  return device;
}
