import {buildEvent} from './fixtures';
import {buildProduct, buildShopOrder, buildShopSettings, buildVariant} from './shopFixtures';

export const collectionUrl = 'https://ariya.example/c/driver-key';

/** A shop with a lace in Indigo and in Wine. `indigo` overrides the first variant. */
export function buildCatalog({indigo = {}, ...overrides} = {}) {
  const variants = [buildVariant(indigo), buildVariant({id: 'variant-2', name: 'Wine'})];
  return {
    event: buildEvent(),
    settings: buildShopSettings({allowsPartPayment: true}),
    products: [buildProduct({variants})],
    needsApproval: false,
    guestName: 'Chiamaka Nwosu',
    ownOrders: [],
    ...overrides,
  };
}

export function buildBuyerOrder(orderOverrides = {}, overrides = {}) {
  const {title, themeColor, coverPattern} = buildEvent();
  return {
    order: buildShopOrder({collectionCode: 'order:order-1.0123', collectionUrl, ...orderOverrides}),
    payments: [],
    refunds: [],
    collectionPoints: [
      {address: '14 Bode Thomas', times: 'Saturdays', productNames: ['Cord lace']},
    ],
    allowsPartPayment: true,
    eventTitle: title,
    themeColor,
    coverPattern,
    ...overrides,
  };
}
