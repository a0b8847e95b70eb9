import {useInfiniteQuery} from '@tanstack/react-query';
import {useApiClient, useCurrentUser, useDevice} from '../context/services';
import {openOwnPaymentIds} from '../db/ownPaymentIds';
import {useApiQuery, type PagedQuery} from './hooks';
import {useRefetchOnFocus} from './refetching';
import type {Schemas} from './types';

interface PaymentQueryOptions {
  isEnabled: boolean;
  pollIntervalMs: number | false;
}

/** Polls until the payment has succeeded. A failed payment can still succeed, so it is polled too. */
export function usePayment(id: string, {isEnabled, pollIntervalMs}: PaymentQueryOptions) {
  return useApiQuery(
    '/payments/{id}',
    {path: {id}},
    {
      enabled: isEnabled,
      refetchInterval: query => query.state.data?.status !== 'succeeded' && pollIntervalMs,
    },
  );
}

/** Lists the account's payments, and the anonymous gifts that were made on this phone. */
export function useOwnPayments(): PagedQuery<Schemas['Payment']> {
  const api = useApiClient();
  const ownIds = openOwnPaymentIds(useDevice().secureStorage, useCurrentUser().id);
  const query = useInfiniteQuery({
    queryKey: ['own-payments'],
    queryFn: async ({pageParam, signal}) =>
      api.sendRequest('post', '/me/payments/search', {
        query: {cursor: pageParam},
        body: {paymentIds: await ownIds.listIds()},
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
  useRefetchOnFocus(query);
  return query;
}
