import {useQueryClient} from '@tanstack/react-query';
import type {Pass} from '../db/passes';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import {usePasses} from './passes';
import {useSavePasses} from './savedPasses';
import type {ReadResult, Schemas} from './types';

export function useMyInvitations() {
  return usePagedQuery('/invitations', {});
}

/** Reads an invitation. Until the server answers, a newer copy from the user's list stands in. */
export function useInvitation(token: string): ReadResult<Schemas['Invitation']> {
  const query = useApiQuery('/invitations/{token}', {path: {token}});
  const list = useMyInvitations();
  const listed = list.data?.find(invitation => invitation.token === token);
  if (!listed || query.dataUpdatedAt >= list.dataUpdatedAt) {
    return query;
  }
  return {...query, data: {...query.data, ...listed}, dataUpdatedAt: list.dataUpdatedAt};
}

/** Reads a pass. Until the server answers, a newer saved copy stands in, so it opens offline. */
export function usePass(token: string): ReadResult<Pass & Pick<Schemas['Invitation'], 'links'>> {
  const query = useApiQuery('/invitations/{token}', {path: {token}});
  const passes = usePasses();
  const savedPass = passes.data?.find(pass => pass.token === token);
  if (!savedPass || query.dataUpdatedAt > passes.dataUpdatedAt) {
    return query;
  }
  return {
    ...query,
    data: {...savedPass, links: query.data?.links},
    dataUpdatedAt: passes.dataUpdatedAt,
  };
}

export function useReply(token: string) {
  const queryClient = useQueryClient();
  const savePasses = useSavePasses();
  return useApiMutation(async (api, body: Schemas['ReplyInput']) => {
    const invitation = await api.sendRequest('post', '/invitations/{token}/rsvp', {
      path: {token},
      body,
    });
    await savePasses([invitation]);
    // The Pass screen opens before the refetch has finished.
    queryClient.setQueryData(['/invitations/{token}', {path: {token}}], invitation);
  });
}
