import {useQuery} from '@tanstack/react-query';
import {useApiClient, useDevice} from '../context/services';
import {buildCsvFile} from '../utils/csv';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

export function useWallet(id: string) {
  return useApiQuery(
    '/events/{id}/wallet',
    {path: {id}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function useLatestTransactions(id: string) {
  return useApiQuery(
    '/events/{id}/wallet/transactions',
    {path: {id}, query: {limit: 5}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function useTransactions(id: string, filter?: Schemas['TransactionFilter']) {
  return usePagedQuery('/events/{id}/wallet/transactions', {path: {id}, query: {filter}});
}

export function useBanks() {
  return useApiQuery('/banks', {});
}

export function useResolvedAccount(
  id: string,
  body: Schemas['BankAccountInput'],
  enabled: boolean,
) {
  const api = useApiClient();
  const path = '/events/{id}/bank-account/resolve';
  return useQuery({
    queryKey: [path, id, body],
    queryFn: ({signal}) => api.sendRequest('post', path, {path: {id}, body, signal}),
    enabled,
    // Each lookup counts against the host's hourly limit.
    staleTime: 'static',
  });
}

export function useSetBankAccount(id: string) {
  return useApiMutation((api, body: Schemas['BankAccountInput']) =>
    api.sendRequest('put', '/events/{id}/bank-account', {path: {id}, body}),
  );
}

export function useRequestPayout(eventId: string) {
  return useApiMutation((api, amountKobo: number, idempotencyKey) =>
    api.sendRequest('post', '/payouts', {body: {eventId, amountKobo}, idempotencyKey}),
  );
}

export type WalletFile = 'statement' | 'gift-list';

export function useShareWalletFile(id: string, file: WalletFile) {
  const {sharing} = useDevice();
  return useApiMutation(async api => {
    const text = await api.sendRequest('get', `/events/{id}/wallet/${file}`, {path: {id}});
    await sharing.shareFile(buildCsvFile(`${file}.csv`, text));
  });
}
