import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useApiClient, useCurrentUser, useDevice} from '../context/services';
import {openPassTokens} from '../db/passes';
import type {StoredRecord} from '../db/storedRecord';
import type {ApiClient} from './client';
import {ApiError} from './errors';
import type {Schemas} from './types';

type Invitation = Schemas['Invitation'];
type TokenRecord = StoredRecord<string[]>;

export function hasPass(invitation: Pick<Invitation, 'state'>): boolean {
  return invitation.state === 'going' || invitation.state === 'checked_in';
}

/** Reads every current pass as one query, which the query cache stores for offline use. */
export function usePasses() {
  const api = useApiClient();
  const tokenRecord = useTokenRecord();
  return useQuery({queryKey: ['passes'], queryFn: () => fetchPasses(api, tokenRecord)});
}

/** Adds a pass that was opened by link to the user's passes. */
export function useKeepPass(token: string): void {
  const {data, refetch} = usePasses();
  const tokenRecord = useTokenRecord();
  const isMissing = data?.every(pass => pass.token !== token);
  useEffect(() => {
    if (isMissing) {
      updateTokens(tokenRecord, tokens => [...new Set([...tokens, token])]).then(() => refetch());
    }
  }, [isMissing, refetch, token, tokenRecord]);
}

function useTokenRecord(): TokenRecord {
  const {storage} = useDevice();
  const userId = useCurrentUser().id;
  return useMemo(() => openPassTokens(storage, userId), [storage, userId]);
}

async function updateTokens(tokenRecord: TokenRecord, update: (tokens: string[]) => string[]) {
  await tokenRecord.write(update((await tokenRecord.read()) ?? []));
}

async function fetchPasses(api: ApiClient, tokenRecord: TokenRecord): Promise<Invitation[]> {
  const passes = await fetchOwnPasses(api);
  for (const token of (await tokenRecord.read()) ?? []) {
    const isOwn = passes.some(pass => pass.token === token);
    const invitation = isOwn ? undefined : await findInvitation(api, token);
    if (invitation && hasPass(invitation)) {
      passes.push(invitation);
    } else {
      await updateTokens(tokenRecord, tokens => tokens.filter(other => other !== token));
    }
  }
  return passes.sort(
    (first, second) => Date.parse(first.event.startAt) - Date.parse(second.event.startAt),
  );
}

async function fetchOwnPasses(api: ApiClient, cursor?: string): Promise<Invitation[]> {
  const page = await api.sendRequest('get', '/invitations', {query: {hasPass: true, cursor}});
  return page.nextCursor
    ? [...page.items, ...(await fetchOwnPasses(api, page.nextCursor))]
    : page.items;
}

/** Returns undefined for a link that the host has revoked. */
async function findInvitation(api: ApiClient, token: string): Promise<Invitation | undefined> {
  try {
    return await api.sendRequest('get', '/invitations/{token}', {path: {token}});
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      return undefined;
    }
    throw error;
  }
}
