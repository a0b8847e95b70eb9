import {expect, test} from '@playwright/test';
import {serverUrl} from './support/addresses';
import {createEventWithRegistry} from './support/registry';
import {createTier} from './support/tickets';

const uuidPattern = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

test('every checkout form renews its key after Back, without crypto.randomUUID', async ({page}) => {
  const {host, event, publicSlug, fundUrl, itemUrl} = await createEventWithRegistry({
    visibility: 'public',
  });
  const tier = await createTier(host, event);
  const keyField = page.locator('[name="idempotencyKey"]');
  await page.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));

  for (const url of [
    fundUrl,
    itemUrl,
    `${serverUrl}/s/${publicSlug}`,
    `${serverUrl}/e/${event.id}/tickets/${tier.id}`,
  ]) {
    await page.goto(url);
    const usedKey = await keyField.inputValue();

    await page.evaluate(() =>
      window.dispatchEvent(new PageTransitionEvent('pageshow', {persisted: true})),
    );

    await expect(keyField).not.toHaveValue(usedKey);
    await expect(keyField).toHaveValue(uuidPattern);
  }
});
