import {useApiMutation} from './hooks';

export function useCloseWallet(id: string) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/wallet/close', {path: {id}, idempotencyKey}),
  );
}
