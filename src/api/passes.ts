import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import * as v from 'valibot';
import {useApiClient, useCurrentUser, useDevice, useErrorReporter} from '../context/services';
import {openPasses, openPassTokens, passSchema, type Pass} from '../db/passes';
import type {StoredRecord} from '../db/storedRecord';
import type {ApiClient} from './client';
import {ApiError} from './errors';
import {useRefetchOnFocus} from './refetching';
import type {ReadResult, Schemas} from './types';

type Invitation = Schemas['Invitation'];
type TokenRecord = StoredRecord<string[]>;

export function hasPass(invitation: Pick<Invitation, 'state'>): boolean {
  return invitation.state === 'going' || invitation.state === 'checked_in';
}

/** Reads every current pass and saves them in the keychain. The saved ones stand in until then. */
export function usePasses(): ReadResult<Pass[]> {
  const api = useApiClient();
  const reportError = useErrorReporter();
  const tokenRecord = useTokenRecord();
  const passRecord = openPasses(useDevice().secureStorage, useCurrentUser().id);
  const saved = useQuery({
    queryKey: ['saved-passes'],
    queryFn: async () => (await passRecord.read()) ?? null,
  });
  const fetched = useQuery({
    queryKey: ['passes'],
    queryFn: async ({signal}) => {
      const passes = v.parse(v.array(passSchema), await fetchPasses(api, tokenRecord));
      // A sign-out aborts the query, and its late result must not restore the deleted record.
      if (!signal.aborted) {
        await passRecord.write({passes, updatedAt: Date.now()}).catch(reportError);
      }
      return passes;
    },
    enabled: !saved.isPending,
  });
  useRefetchOnFocus(fetched);
  if (fetched.data || !saved.data) {
    return fetched;
  }
  return {...fetched, data: saved.data.passes, dataUpdatedAt: saved.data.updatedAt};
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
  const {secureStorage} = useDevice();
  const userId = useCurrentUser().id;
  return useMemo(() => openPassTokens(secureStorage, userId), [secureStorage, userId]);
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
