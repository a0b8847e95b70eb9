import {useApiMutation, useApiQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

const creationPollIntervalMs = 3000;

export function useTransferAccount(id: string) {
  return useApiQuery(
    '/events/{id}/transfer-account',
    {path: {id}},
    {
      refetchInterval: ({state}) =>
        state.data?.status === 'creating' ? creationPollIntervalMs : fallbackPollIntervalMs,
    },
  );
}

export function useUpdateTransferAccount(id: string) {
  return useApiMutation((api, body: Schemas['TransferAccountChanges']) =>
    api.sendRequest('put', '/events/{id}/transfer-account', {path: {id}, body}),
  );
}

export function useCloseTransferAccount(id: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/transfer-account', {path: {id}}),
  );
}
