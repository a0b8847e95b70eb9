import {getButton} from './app';

export function createRound(host, event, title) {
  return host.post(`/events/${event.id}/rounds`, {title});
}

export function startRound(host, event, round) {
  return host.post(`/events/${event.id}/rounds/${round.id}/start`);
}

export async function openMcPage(page, host, event) {
  page.on('pageerror', error => {
    throw error;
  });
  await page.goto((await host.put(`/events/${event.id}/mc-link`)).url);
}

export function getUnreadGifts(page) {
  return page.locator('#unread-gifts > li');
}

export function markGiftRead(page) {
  return getButton(page, 'Tap to mark read').click();
}
