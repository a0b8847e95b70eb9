import {previewUrl} from './addresses';
import {createPhoneNumber, publicClient} from './api';

export async function getMainLink(host, event) {
  return (await host.get(`/events/${event.id}/invite-links`)).items[0];
}

export function updateLink(host, link, changes) {
  return host.patch(`/events/${link.eventId}/invite-links/${link.id}`, changes);
}

export function replyToLink(link, overrides = {}) {
  return publicClient.post(`/invite-links/${link.token}/replies`, {
    name: 'Hauwa Yakubu',
    phone: createPhoneNumber(),
    rsvp: 'accepted',
    ...overrides,
  });
}

/** Starts the app from `link`, as a tap in a chat does. */
export function openLinkInApp(page, link) {
  return page.goto(`${previewUrl}/app.html?link=${encodeURIComponent(link.url)}`);
}
