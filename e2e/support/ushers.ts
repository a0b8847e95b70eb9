import {publicClient} from './api';
import {fillField, getText, openApp, openTile, presentCode, pressButton} from './app';

export function createGateCode(host, event, overrides = {}) {
  return host.post(`/events/${event.id}/gate-codes`, {gateName: 'Main gate', ...overrides});
}

export function claimGateCode({url}, name) {
  return publicClient.post(`/gate-codes/${url.split('/').pop()}/claim`, {name});
}

export async function openAddUsher(page, host, event) {
  await openTile(page, host, event, 'Staff');
  await pressButton(page, /^Add an usher/);
}

export async function scanGateCode(page, url) {
  await openApp(page);
  await pressButton(page, 'I’m an usher');
  await presentCode(page, url);
}

export async function startScanning(page) {
  await fillField(page, 'Your name', 'Blessing Udoh');
  await pressButton(page, 'Start scanning');
  await getText(page, 'Search name').waitFor();
}
