import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useTicketSales(id: string) {
  return useApiQuery('/events/{id}/ticket-sales', {path: {id}});
}

/** Updates the tier `tierId` and puts it on sale again, or creates a tier when there is none. */
export function useSaveTier(id: string, tierId?: string) {
  return useApiMutation((api, body: Schemas['TicketTierInput']) =>
    tierId
      ? api.sendRequest('patch', '/events/{id}/ticket-tiers/{tierId}', {
          path: {id, tierId},
          body: {...body, clearSalesWindow: true, isArchived: false},
        })
      : api.sendRequest('post', '/events/{id}/ticket-tiers', {path: {id}, body}),
  );
}

export function useRemoveTier(id: string, tierId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/ticket-tiers/{tierId}', {path: {id, tierId}}),
  );
}

export function useSetRequireTicket(id: string) {
  return useApiMutation((api, requireTicket: boolean) =>
    api.sendRequest('patch', '/events/{id}', {path: {id}, body: {requireTicket}}),
  );
}

export function useTierTickets(id: string, tierId: string, search: string) {
  return usePagedQuery(
    '/events/{id}/ticket-tiers/{tierId}/tickets',
    {path: {id, tierId}, query: {search}},
    {meta: {isPersisted: search === ''}},
  );
}

export function useRefundTicket(id: string, ticketId: string) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/tickets/{ticketId}/refund', {
      path: {id, ticketId},
      idempotencyKey,
    }),
  );
}

export function useTicketCatalog(id: string, inviteToken?: string) {
  return useApiQuery('/events/{id}/ticket-catalog', {path: {id}, query: {inviteToken}});
}

export function useCreateTicketOrder() {
  return useApiMutation((api, body: Schemas['TicketOrderInput'], idempotencyKey) =>
    api.sendRequest('post', '/ticket-orders', {body, idempotencyKey}),
  );
}

export function useTicketOrder(paymentId: string) {
  return useApiQuery('/ticket-orders/{id}', {path: {id: paymentId}});
}
