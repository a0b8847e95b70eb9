import {useApiMutation, usePagedQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';

export function useOwedRefunds(id: string) {
  return usePagedQuery(
    '/events/{id}/owed-refunds',
    {path: {id}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function useRetryRefund(id: string) {
  return useApiMutation((api, refundId: string, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/refunds/{refundId}/retry', {
      path: {id, refundId},
      idempotencyKey,
    }),
  );
}

/** Reads the preview on demand, so that a host never confirms a cached one. */
export function useFetchRefundPreview(id: string, ticketId: string) {
  return useApiMutation(api =>
    api.sendRequest('get', '/events/{id}/tickets/{ticketId}/refund-preview', {
      path: {id, ticketId},
    }),
  );
}

export function useStartTopUp(id: string) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/wallet/top-ups', {path: {id}, idempotencyKey}),
  );
}
