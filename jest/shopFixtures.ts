import type {Schemas} from '../src/api/types';
import {buildEvent} from './fixtures';

const eventId = buildEvent().id;

export function buildShopSettings(
  overrides: Partial<Schemas['ShopSettings']> = {},
): Schemas['ShopSettings'] {
  return {
    collectionAddress: '14 Bode Thomas, Surulere',
    collectionTimes: 'Saturdays, 10 AM to 4 PM',
    allowsPartPayment: false,
    minPaymentPercent: 50,
    shopUrl: `https://ariya.example/e/${eventId}/shop`,
    needsInvitation: false,
    ...overrides,
  };
}

export function buildVariant(
  overrides: Partial<Schemas['ProductVariant']> = {},
): Schemas['ProductVariant'] {
  return {
    id: 'variant-1',
    name: 'Indigo',
    priceKobo: 45_000_00,
    quantity: 30,
    sold: 2,
    reserved: 0,
    maxOrderQuantity: 20,
    isArchived: false,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Schemas['Product']> = {}): Schemas['Product'] {
  return {
    id: 'product-1',
    eventId,
    name: 'Cord lace',
    description: '',
    collectionAddress: '',
    collectionTimes: '',
    status: 'on_sale',
    variants: [buildVariant()],
    ...overrides,
  };
}

export function buildOrderLine(
  overrides: Partial<Schemas['ShopOrderLine']> = {},
): Schemas['ShopOrderLine'] {
  return {
    variantId: 'variant-1',
    productName: 'Cord lace',
    variantName: 'Indigo',
    unitPriceKobo: 45_000_00,
    quantity: 2,
    refundedCount: 0,
    totalKobo: 90_000_00,
    ...overrides,
  };
}

export function buildShopOrder(
  overrides: Partial<Schemas['ShopOrder']> = {},
): Schemas['ShopOrder'] {
  return {
    id: 'order-1',
    eventId,
    number: 1048,
    status: 'owing',
    buyerName: 'Chiamaka Nwosu',
    buyerPhone: '+2348035550164',
    lines: [buildOrderLine()],
    totalKobo: 90_000_00,
    paidKobo: 60_000_00,
    owedKobo: 30_000_00,
    disputedKobo: 0,
    handBackKobo: 0,
    token: 'k7m2xq9d4wz8',
    orderUrl: 'https://ariya.example/o/k7m2xq9d4wz8',
    createdAt: '2027-01-05T10:00:00Z',
    ...overrides,
  };
}

export function buildShopOrderDetails(
  overrides: Partial<Schemas['ShopOrderDetails']> = {},
): Schemas['ShopOrderDetails'] {
  return {
    order: buildShopOrder(),
    payments: [],
    refunds: [],
    whatsAppUrl: 'https://wa.me/2348035550164?text=Hello',
    ...overrides,
  };
}

export function buildShopTotals(
  overrides: Partial<Schemas['ShopTotals']> = {},
): Schemas['ShopTotals'] {
  return {
    orderCount: 0,
    owingCount: 0,
    paidCount: 0,
    collectedCount: 0,
    cancelledCount: 0,
    uncollectedCount: 0,
    orderedKobo: 0,
    receivedKobo: 0,
    owedKobo: 0,
    ...overrides,
  };
}
