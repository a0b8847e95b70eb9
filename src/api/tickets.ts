import {useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/services';
import {ApiError} from './errors';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import {useSavedDiscount, useSaveDiscount} from './savedDiscount';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

/** Polls, because a sales window opens and closes without a write. */
export function useTicketSales(id: string) {
  return useApiQuery(
    '/events/{id}/ticket-sales',
    {path: {id}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

type TierInput = Schemas['TicketTierInput'];

/** `extraChanges` go with each update, such as the one that puts an archived tier on sale again. */
export function buildTierRequests(
  id: string,
  extraChanges: Schemas['TicketTierChanges'],
): RecordRequests<TierInput, Schemas['TicketTier']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/ticket-tiers', {path: {id}, body, idempotencyKey}),
    update: (api, tierId, changes, input) =>
      api.sendRequest('patch', '/events/{id}/ticket-tiers/{tierId}', {
        path: {id, tierId},
        body: {...changes, ...buildWindowReset(changes, input), ...extraChanges},
      }),
  };
}

/** The API clears both sales times together, so a time that remains is sent again. */
function buildWindowReset(changes: Partial<TierInput>, {salesStart, salesEnd}: TierInput) {
  const isTimeCleared =
    ('salesStart' in changes && !salesStart) || ('salesEnd' in changes && !salesEnd);
  return isTimeCleared ? {clearSalesWindow: true, salesStart, salesEnd} : {};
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
  return usePagedQuery('/events/{id}/ticket-tiers/{tierId}/tickets', {
    path: {id, tierId},
    query: {search},
  });
}

export function useRefundTicket(id: string, ticketId: string) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/tickets/{ticketId}/refund', {
      path: {id, ticketId},
      idempotencyKey,
    }),
  );
}

export function buildComplimentaryRequests(
  id: string,
): RecordRequests<Schemas['ComplimentaryTicketsInput'], Schemas['ComplimentaryTickets']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/complimentary-tickets', {
        path: {id},
        body,
        idempotencyKey,
      }),
  };
}

const catalogPath = '/events/{id}/ticket-catalog';

/** Reads the catalog with the user's saved discount code. */
export function useTicketCatalog(id: string, inviteToken?: string) {
  const {token, isPending} = useSavedDiscount(id);
  return useApiQuery(
    catalogPath,
    {path: {id}, query: {inviteToken, discountCode: token}},
    {enabled: !isPending},
  );
}

/** Returns the function that checks a typed code and saves it. It rejects with the server's reason. */
export function useApplyDiscountCode(id: string, inviteToken?: string) {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const saveDiscount = useSaveDiscount();
  const buildInput = (discountCode: string) => ({path: {id}, query: {inviteToken, discountCode}});

  return async (text: string): Promise<void> => {
    const catalog = await api.sendRequest('get', catalogPath, buildInput(text));
    const {discount, discountError: message = ''} = catalog;
    if (!discount) {
      throw new ApiError({code: 'invalid_discount_code', message, fields: {discountCode: message}});
    }
    queryClient.setQueryData([catalogPath, buildInput(discount.token)], catalog);
    saveDiscount({eventId: id, token: discount.token});
  };
}

export function useCreateTicketOrder() {
  return useApiMutation((api, body: Schemas['TicketOrderInput'], idempotencyKey) =>
    api.sendRequest('post', '/ticket-orders', {body, idempotencyKey}),
  );
}

export function useTicketOrder(paymentId: string) {
  return useApiQuery('/ticket-orders/{id}', {path: {id: paymentId}});
}
