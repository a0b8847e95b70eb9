import {Buffer} from 'node:buffer';
import {pressButton} from './app';

export function addGuest(host, event, overrides = {}) {
  return host.post(`/events/${event.id}/guests`, {name: 'Chiamaka Nwosu', ...overrides});
}

/** Returns a guest who has a `passCode`, with a party of `maxPartySize`. */
export function addAcceptedGuest(host, event, overrides = {}) {
  return addGuest(host, event, {...overrides, rsvp: 'accepted'});
}

export function updateGuest(host, guest, changes) {
  return host.patch(`/events/${guest.eventId}/guests/${guest.id}`, changes);
}

/** Returns the first 200 guests by name. */
export async function listGuests(host, event) {
  return (await host.get(`/events/${event.id}/guests?limit=200`)).items;
}

export async function reloadGuest(host, guest) {
  return (await listGuests(host, {id: guest.eventId})).find(({id}) => id === guest.id);
}

export function getInviteToken(guest) {
  return guest.inviteUrl.split('/').pop();
}

export async function chooseImportFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = {name: 'Wedding guests.csv', mimeType: 'text/csv', buffer: Buffer.from(content)};
  await (await chooser).setFiles(file);
}
