import {useQuery, useQueryClient} from '@tanstack/react-query';
import * as v from 'valibot';
import {useApiClient, useCurrentUser, useDevice, useErrorReporter} from '../context/services';
import {openPasses, openPassTokens, passSchema, type Pass, type SavedPasses} from '../db/passes';
import {findCurrentSubEvent, narrowToAttended} from '../utils/subEvents';
import type {ApiClient} from './client';
import {ApiError} from './errors';
import {useRefetchOnFocus} from './refetching';
import type {ReadResult, Schemas} from './types';

type Invitation = Schemas['Invitation'];
type PassStorage = ReturnType<typeof usePassStorage>;

export function hasPass(invitation: Pick<Invitation, 'state'>): boolean {
  return invitation.state === 'going' || invitation.state === 'checked_in';
}

/** Returns the state of `pass` now. A copy that was saved after Friday's entry is not checked in on Saturday. */
export function getPassState({state, event, guest, checkedInSubEventIds}: Pass): Pass['state'] {
  const {subEvents = []} = narrowToAttended(event, guest.subEventReplies);
  const current = findCurrentSubEvent(subEvents, Date.now());
  return state === 'checked_in' && current && !checkedInSubEventIds?.includes(current.id)
    ? 'going'
    : state;
}

/** Reads every current pass and saves them in the keychain. The saved ones stand in until then. */
export function usePasses(): ReadResult<Pass[]> {
  const api = useApiClient();
  const reportError = useErrorReporter();
  const storage = usePassStorage();
  const saved = useSavedPasses();
  const fetched = useQuery({
    queryKey: ['passes'],
    queryFn: async ({signal}) => {
      const passes = v.parse(v.array(passSchema), await fetchPasses(api, storage));
      // A sign-out aborts the query, and its late result must not restore the deleted record.
      if (!signal.aborted) {
        await storage.writePasses({passes, updatedAt: Date.now()}).catch(reportError);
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

export function useSavedPasses() {
  const {readPasses} = usePassStorage();
  return useQuery({queryKey: ['saved-passes'], queryFn: async () => (await readPasses()) ?? null});
}

/** The user's passes in the keychain, and the tokens of those that the server does not list. */
export function usePassStorage() {
  const queryClient = useQueryClient();
  const {secureStorage} = useDevice();
  const userId = useCurrentUser().id;
  const passRecord = openPasses(secureStorage, userId);
  const tokenRecord = openPassTokens(secureStorage, userId);
  const readTokens = async () => (await tokenRecord.read()) ?? [];
  return {
    readPasses: passRecord.read,
    async writePasses(saved: SavedPasses) {
      await passRecord.write(saved);
      queryClient.setQueryData(['saved-passes'], saved);
    },
    readTokens,
    async updateTokens(update: (tokens: string[]) => string[]) {
      await tokenRecord.write(update(await readTokens()));
    },
  };
}

/** Sorts by the event's start, soonest first. */
export function sortPasses(passes: Pass[]): Pass[] {
  return passes.sort(
    (first, second) => Date.parse(first.event.startAt) - Date.parse(second.event.startAt),
  );
}

async function fetchPasses(api: ApiClient, storage: PassStorage): Promise<Pass[]> {
  const passes = await fetchOwnPasses(api);
  for (const token of await storage.readTokens()) {
    const isOwn = passes.some(pass => pass.token === token);
    const invitation = isOwn ? undefined : await findInvitation(api, token);
    if (invitation && hasPass(invitation)) {
      passes.push(invitation);
    } else {
      await storage.updateTokens(tokens => tokens.filter(other => other !== token));
    }
  }
  return sortPasses(passes);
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
