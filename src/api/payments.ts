import {useApiQuery} from './hooks';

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
