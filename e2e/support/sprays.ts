import {createHostedEvent, publicClient} from './api';
import {openTile, pressButton} from './app';
import {payCheckout} from './payments';

export function getSprayConfig(host, event) {
  return host.get(`/events/${event.id}/spray-config`);
}

/** Returns a new host, their published event and its spray settings. */
export async function createSprayEvent(overrides = {}) {
  const {host, event} = await createHostedEvent(overrides);
  return {host, event, config: await getSprayConfig(host, event)};
}

/** Pays a spray, by default ₦1,000 from Tola, and returns its checkout once it counts. */
export async function paySpray({publicSlug}, overrides = {}) {
  const checkout = await publicClient.post('/sprays', {
    publicSlug,
    amountKobo: 100_000,
    displayName: 'Tola',
    ...overrides,
  });
  await payCheckout(checkout);
  return checkout;
}

export async function openBoard(page, host, event) {
  await openTile(page, host, event, 'Spray');
  await pressButton(page, /^Celebration Board/);
}

export async function openSprayForm(page, host, event) {
  await openBoard(page, host, event);
  await pressButton(page, 'Spray now');
}

/** Drags the top note up by `distance` and releases it, on the web page or in the app. */
export async function swipeNote(page, distance = 160) {
  const box = await page.getByRole('button', {name: 'Throw a note'}).boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - distance, {steps: 8});
  await page.mouse.up();
}
