import {readFile} from 'node:fs/promises';
import {serverUrl} from './addresses';
import {createHostedEvent} from './api';

/** A portrait flyer of 1080×1350 pixels. */
export const flyerPath = 'server/dev/seed/flyer.png';

export async function uploadImage(account, path) {
  const body = new FormData();
  body.append('file', new Blob([await readFile(path)]), 'image.png');
  const headers = {Authorization: `Bearer ${account.token}`};
  return (await fetch(`${serverUrl}/images`, {method: 'POST', headers, body})).json();
}

export async function createEventWithFlyer(overrides = {}) {
  const {host, event} = await createHostedEvent({
    title: 'Amara’s Ịgba Nkwụ',
    themeColor: '#9C1C47',
    venue: '12, Zik Avenue, Awka, Anambra',
    ...overrides,
  });
  const image = await uploadImage(host, flyerPath);
  return {host, event: await host.patch(`/events/${event.id}`, {coverImageId: image.id})};
}
