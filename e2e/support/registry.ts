import {createHostedEvent} from './api';

/** Returns a new host's event with one fund, one unit of one item, and their web pages. */
export async function createEventWithRegistry(eventOverrides = {}) {
  const {host, event} = await createHostedEvent(eventOverrides);
  const eventPath = `/events/${event.id}`;
  const fund = await host.post(`${eventPath}/funds`, {
    title: 'Our first home',
    description: 'Help us furnish our flat in Yaba.',
    goalKobo: 1_500_000_00,
  });
  const item = await host.post(`${eventPath}/registry-items`, {
    name: 'Yam pounder',
    priceKobo: 85_000_00,
    quantity: 1,
  });
  const {publicSlug, registryUrl} = await host.get(`${eventPath}/registry`);
  const fundUrl = new URL(`funds/${fund.id}`, registryUrl).href;
  const itemUrl = new URL(`items/${item.id}`, registryUrl).href;
  return {host, event, fund, item, publicSlug, registryUrl, fundUrl, itemUrl};
}
