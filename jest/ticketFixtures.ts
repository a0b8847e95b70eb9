/** Returns a tier that is on sale at the event of buildEvent. */
export function buildTier(overrides = {}) {
  return {
    id: 'tier-1',
    eventId: 'event-1',
    name: 'After-party',
    description: '',
    priceKobo: 5_000_00,
    quantity: 150,
    sold: 90,
    reserved: 0,
    status: 'on_sale',
    maxOrderQuantity: 10,
    revenueKobo: 450_000_00,
    ...overrides,
  };
}
