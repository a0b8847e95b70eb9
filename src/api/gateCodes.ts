import {useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useApiClient, useDevice, useUshers} from '../context/services';
import {openPendingClaim} from '../db/ushers';
import {useApiMutation} from './hooks';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

export type GateCodeInput = Schemas['GateCodeInput'];

/**
 * Returns an open code, and replaces it once it is used or has expired. Each refetch repeats the
 * creation with its key, which returns the code's status. A new `body` needs a remount.
 */
export function useOpenGateCode(id: string, body: GateCodeInput) {
  const api = useApiClient();
  const {crypto} = useDevice();
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.createUuid());
  const input = {path: {id}, body, idempotencyKey};
  const query = useQuery({
    queryKey: ['open-gate-code', input],
    queryFn: () => api.sendRequest('post', '/events/{id}/gate-codes', input),
    refetchInterval: fallbackPollIntervalMs,
  });
  const {data: code, dataUpdatedAt} = query;
  const isOpen = code?.status === 'open';
  const expiresAtMs = code && dataUpdatedAt + (isOpen ? code.expiresInSeconds * 1000 : 0);

  useEffect(() => {
    if (expiresAtMs !== undefined) {
      const replaceCode = () => setIdempotencyKey(crypto.createUuid());
      const timer = setTimeout(replaceCode, expiresAtMs - Date.now());
      return () => clearTimeout(timer);
    }
  }, [crypto, expiresAtMs]);

  // The host's own connection does not matter to a code that is already on screen.
  const isUsable = isOpen && expiresAtMs !== undefined && !query.error?.isClientError;
  return {query, openCode: isUsable ? {url: code.url, expiresAtMs} : undefined};
}

export function useCreateGateCode(id: string) {
  return useApiMutation((api, body: GateCodeInput) =>
    api.sendRequest('post', '/events/{id}/gate-codes', {path: {id}, body}),
  );
}

/** A used code counts as open if this phone's own claim may have used it. */
export function useGateCodePreview(token: string) {
  const api = useApiClient();
  const {secureStorage} = useDevice();
  return useQuery({
    queryKey: ['/gate-codes/{token}', {path: {token}}],
    gcTime: 0,
    async queryFn({signal}): Promise<Schemas['GateCodePreview']> {
      const preview = await api.sendRequest('get', '/gate-codes/{token}', {path: {token}, signal});
      const pendingClaim = await openPendingClaim(secureStorage).read();
      const canRepeatClaim = preview.status === 'used' && pendingClaim?.token === token;
      return canRepeatClaim ? {...preview, status: 'open'} : preview;
    },
  });
}

/** The key is stored first, so that the claim can be repeated after a lost response or a restart. */
export function useClaimGateCode(token: string) {
  const {secureStorage} = useDevice();
  const replaceUsher = useUshers(state => state.replaceUsher);
  return useApiMutation(async (api, body: Schemas['GateCodeClaim'], newKey) => {
    const record = openPendingClaim(secureStorage);
    const pendingClaim = await record.read();
    const idempotencyKey = pendingClaim?.token === token ? pendingClaim.idempotencyKey : newKey;
    await record.write({token, idempotencyKey});
    const input = {path: {token}, body, idempotencyKey};
    await replaceUsher(await api.sendRequest('post', '/gate-codes/{token}/claim', input));
    await record.remove();
  });
}
