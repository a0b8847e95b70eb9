import {useQueryClient} from '@tanstack/react-query';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import {usePasses} from './passes';
import type {ReadResult, Schemas} from './types';

export function useMyInvitations() {
  return usePagedQuery('/invitations', {});
}

/** Reads an invitation. Until the server answers, a newer saved pass stands in, so it opens offline. */
export function useInvitation(token: string): ReadResult<Schemas['Invitation']> {
  const query = useApiQuery('/invitations/{token}', {path: {token}});
  const passes = usePasses();
  const savedPass = passes.data?.find(pass => pass.token === token);
  if (!savedPass || query.dataUpdatedAt >= passes.dataUpdatedAt) {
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
  return useApiMutation(async (api, body: Schemas['ReplyInput']) => {
    const invitation = await api.sendRequest('post', '/invitations/{token}/rsvp', {
      path: {token},
      body,
    });
    // The Pass screen opens before the refetch has finished.
    queryClient.setQueryData(['/invitations/{token}', {path: {token}}], invitation);
  });
}
