import type {QueryKey} from '@tanstack/react-query';
import * as v from 'valibot';
import {responseValidators, validators} from './schema';

/** The reads that open offline. A query is stored only when its key starts with one of these. */
const storedPaths: (keyof typeof responseValidators)[] = [
  '/banks',
  '/discover',
  '/discover/{id}',
  '/events',
  '/events/{id}',
  '/events/{id}/analytics',
  '/events/{id}/announcements',
  '/events/{id}/answer-totals',
  '/events/{id}/checkpoints',
  '/events/{id}/collection-conflicts',
  '/events/{id}/command-center',
  '/events/{id}/dashboard',
  '/events/{id}/discount-codes',
  '/events/{id}/gift-options',
  '/events/{id}/gift-totals',
  '/events/{id}/gifts',
  '/events/{id}/guest-groups',
  '/events/{id}/guests',
  '/events/{id}/guests/counts',
  '/events/{id}/handover',
  '/events/{id}/host-contact',
  '/events/{id}/invitation-progress',
  '/events/{id}/invite-links',
  '/events/{id}/message-batches',
  '/events/{id}/message-batches/{batchId}',
  '/events/{id}/message-batches/{batchId}/messages',
  '/events/{id}/pledge-totals',
  '/events/{id}/pledges',
  '/events/{id}/pledges/{pledgeId}',
  '/events/{id}/products',
  '/events/{id}/questions',
  '/events/{id}/questions/{questionId}/answers',
  '/events/{id}/registry',
  '/events/{id}/rounds',
  '/events/{id}/scan-conflicts',
  '/events/{id}/scanner-devices',
  '/events/{id}/seating',
  '/events/{id}/shop',
  '/events/{id}/shop-orders',
  '/events/{id}/shop-orders/{orderId}',
  '/events/{id}/shop-quantities',
  '/events/{id}/shop-totals',
  '/events/{id}/shop-catalog',
  '/events/{id}/spray-config',
  '/events/{id}/staff',
  '/events/{id}/sub-events',
  '/events/{id}/thank-you-queue',
  '/events/{id}/thank-yous',
  '/events/{id}/ticket-catalog',
  '/events/{id}/ticket-sales',
  '/events/{id}/ticket-tiers/{tierId}/tickets',
  '/events/{id}/transfer-account',
  '/events/{id}/upcoming-messages',
  '/events/{id}/vendors',
  '/events/{id}/vendors/totals',
  '/events/{id}/wallet',
  '/events/{id}/owed-refunds',
  '/events/{id}/wallet/transactions',
  '/help-links',
  '/invitations',
  '/invitations/{token}',
  '/me/blocked-hosts',
  '/me/handover-offers',
  '/me/handover-offers/{offerId}',
  '/payments/{id}/notes',
  '/registries/{publicSlug}',
  '/spray-pages/{publicSlug}',
  '/ticket-orders/{id}',
];

/** The board is stored too. Its query holds the stream's last state, not a response. */
const boardPath = '/events/{id}/board';
const boardSchema = v.nullable(v.object({board: validators.BoardSnapshot, receivedAt: v.number()}));

/** Searches are not stored, because each keystroke is another query. */
const searchInputSchema = v.object({query: v.object({search: v.pipe(v.string(), v.nonEmpty())})});

/** Returns the schema of the data under `queryKey`, or undefined when that query is not stored. */
export function findStoredDataSchema(queryKey: QueryKey): v.GenericSchema | undefined {
  const [keyPath, input, variant] = queryKey;
  if (keyPath === boardPath) {
    return boardSchema;
  }
  if (keyPath === 'own-payments') {
    return createPagesSchema(validators.PaymentPage);
  }
  const path = storedPaths.find(storedPath => storedPath === keyPath);
  if (!path || v.is(searchInputSchema, input)) {
    return undefined;
  }
  const responseSchema: v.GenericSchema = responseValidators[path];
  return variant === 'pages' ? createPagesSchema(responseSchema) : responseSchema;
}

function createPagesSchema(pageSchema: v.GenericSchema): v.GenericSchema {
  return v.object({pages: v.array(pageSchema), pageParams: v.array(v.unknown())});
}
