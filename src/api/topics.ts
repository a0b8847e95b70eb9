import type {Query} from '@tanstack/react-query';
import type {Path, Schemas} from './types';

export type Topic = Schemas['Topic'];

/** Follows the change stream for data that no query holds. */
export interface ChangeListener {
  handleChange(topics: Topic[]): void;
  handleScannerDelta(delta: Schemas['ScannerDelta']): void;
  setStreamConnected(isConnected: boolean): void;
}

/** How often a live screen reloads by itself, for what depends on the time and for a lost change. */
export const fallbackPollIntervalMs = 30_000;

const reportTopics: Topic[] = [
  'event',
  'staff',
  'guests',
  'checkins',
  'tickets',
  'shop',
  'gifts',
  'spray',
  'registry',
  'vendors',
  'wallet',
];

/** The topics whose changes make each query stale. A query key does not compile without an entry. */
const topicsByQuery = {
  '/banks': [],
  '/discount-links/{token}': ['event', 'tickets'],
  '/discover': ['event', 'guests', 'tickets'],
  '/discover/{id}': ['event', 'guests', 'tickets', 'spray', 'registry'],
  '/events': ['event', 'staff'],
  '/events/{id}': ['event', 'staff'],
  '/events/{id}/analytics': reportTopics,
  '/events/{id}/announcement-audience': ['event', 'guests'],
  '/events/{id}/announcements': ['announcements'],
  '/events/{id}/answer-totals': ['guests'],
  '/events/{id}/bank-account/resolve': [],
  '/events/{id}/board': [], // It has a stream of its own.
  '/events/{id}/cancellation-preview': ['event', 'guests', 'tickets', 'gifts', 'wallet'],
  '/events/{id}/checkpoints': ['event'],
  '/events/{id}/collection-conflicts': ['shop'],
  '/events/{id}/command-center': reportTopics,
  '/events/{id}/dashboard': [...reportTopics, 'announcements'],
  '/events/{id}/gift-options': ['event', 'gifts', 'registry', 'spray'],
  '/events/{id}/gift-totals': ['gifts'],
  '/events/{id}/gifts': ['gifts', 'registry', 'spray', 'wallet'],
  '/events/{id}/giver-suggestions': ['guests'],
  '/events/{id}/guest-groups': ['event', 'guests'],
  '/events/{id}/guests': ['event', 'guests'],
  '/events/{id}/guests/counts': ['event', 'guests'],
  '/events/{id}/guests/ids': ['event', 'guests'],
  '/events/{id}/handover': ['event', 'staff', 'wallet'],
  '/events/{id}/hidden-names': ['gifts'],
  '/events/{id}/host-contact': ['event'],
  '/events/{id}/invitation-progress': ['guests'],
  '/events/{id}/invite-links': ['event', 'guests'],
  '/events/{id}/mc-link': ['spray'],
  '/events/{id}/message-batches': ['announcements'],
  '/events/{id}/message-batches/{batchId}': ['announcements'],
  '/events/{id}/message-batches/{batchId}/messages': ['announcements', 'guests'],
  '/events/{id}/owed-refunds': ['wallet'],
  '/events/{id}/pledge-totals': ['gifts'],
  '/events/{id}/pledges': ['gifts', 'registry', 'announcements'],
  '/events/{id}/pledges/{pledgeId}': ['event', 'gifts', 'registry', 'announcements'],
  '/events/{id}/products': ['event', 'shop'],
  '/events/{id}/questions': ['guests'],
  '/events/{id}/questions/{questionId}/answers': ['guests'],
  '/events/{id}/registry': ['event', 'registry', 'gifts', 'spray'],
  '/events/{id}/rounds': ['event', 'spray', 'gifts', 'wallet'],
  '/events/{id}/scan-conflicts': ['event', 'checkins', 'guests'],
  '/events/{id}/scanner-devices': ['event', 'checkins'],
  '/events/{id}/seating': ['event', 'guests'],
  '/events/{id}/shop': ['event', 'shop'],
  '/events/{id}/shop-catalog': ['event', 'shop', 'guests'],
  '/events/{id}/shop-orders': ['shop'],
  '/events/{id}/shop-orders/{orderId}': ['shop', 'wallet', 'announcements'],
  '/events/{id}/shop-orders/{orderId}/refund-preview': ['shop', 'wallet'],
  '/events/{id}/shop-quantities': ['shop'],
  '/events/{id}/shop-reminders': ['shop', 'announcements'],
  '/events/{id}/shop-totals': ['shop'],
  '/events/{id}/spray-config': ['event', 'spray', 'gifts', 'registry'],
  '/events/{id}/staff': ['staff'],
  '/events/{id}/sub-events': ['event', 'guests', 'checkins'],
  '/events/{id}/thank-you-queue': ['event', 'gifts', 'guests', 'registry'],
  '/events/{id}/thank-yous': ['event', 'gifts', 'guests', 'registry'],
  '/events/{id}/discount-codes': ['tickets', 'wallet'],
  '/events/{id}/ticket-catalog': ['event', 'tickets', 'guests'],
  '/events/{id}/ticket-sales': ['event', 'tickets', 'wallet'],
  '/events/{id}/ticket-tiers/{tierId}/tickets': ['tickets', 'guests', 'wallet'],
  '/events/{id}/transfer-account': ['event', 'spray', 'registry'],
  '/events/{id}/upcoming-messages': ['event', 'guests', 'announcements'],
  '/events/{id}/vendors': ['vendors'],
  '/events/{id}/vendors/totals': ['vendors'],
  '/events/{id}/wallet': ['event', 'wallet', 'spray'],
  '/events/{id}/wallet/transactions': ['wallet'],
  '/events/{id}/whatsapp-queues/{queueId}': ['event', 'guests', 'announcements'],
  '/events/{id}/whatsapp-queues/{queueId}/entries': ['event', 'guests', 'announcements'],
  '/gate-codes/{token}': [],
  '/help-links': [],
  '/invitations': ['event', 'guests', 'tickets'],
  '/invitations/{token}': ['event', 'guests', 'tickets', 'spray', 'registry'],
  '/invite-links/{token}': ['event', 'guests', 'tickets'],
  '/me': [],
  '/me/blocked-hosts': [],
  '/me/handover-offers': ['staff'],
  '/me/handover-offers/{offerId}': ['staff'],
  '/payments/{id}': ['wallet'],
  '/payments/{id}/notes': ['gifts'],
  '/payments/{id}/shop-order': ['event', 'shop', 'wallet'],
  '/registries/{publicSlug}': ['event', 'registry', 'gifts', 'spray'],
  '/shop-orders/{token}': ['event', 'shop', 'wallet'],
  '/spray-pages/{publicSlug}': ['event', 'spray', 'registry'],
  '/ticket-orders/{id}': ['event', 'tickets', 'guests'],
  'announcement-length': ['event', 'guests'],
  'announcement-preview': ['event', 'guests'],
  'open-gate-code': ['event', 'staff'],
  'own-payments': ['wallet'],
  passes: ['event', 'guests', 'tickets'],
  'saved-discount': [],
  'saved-orders': [],
  'saved-passes': [],
} satisfies Record<string, Topic[]>;

export type QueryName = keyof typeof topicsByQuery;

export type QueryPath = Extract<Path<'get'>, QueryName>;

export function dependsOnTopics({queryKey}: Query, changedTopics: ReadonlySet<Topic>): boolean {
  const topics: Topic[] = topicsByQuery[queryKey[0]];
  return topics.some(topic => changedTopics.has(topic));
}
