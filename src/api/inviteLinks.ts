import type {ApiClient} from './client';
import {ApiError} from './errors';
import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

type InviteLink = Schemas['InviteLink'];

/** One page holds every link of an event, the main link first. */
export function useInviteLinks(id: string) {
  return useApiQuery('/events/{id}/invite-links', {path: {id}});
}

export function useMainInviteLink(eventId: string): InviteLink | undefined {
  return useInviteLinks(eventId).data?.items.find(link => link.isMain);
}

function updateLink(
  api: ApiClient,
  id: string,
  linkId: string,
  body: Schemas['InviteLinkChanges'],
) {
  return api.sendRequest('patch', '/events/{id}/invite-links/{linkId}', {path: {id, linkId}, body});
}

export function buildInviteLinkRequests(
  id: string,
): RecordRequests<Schemas['InviteLinkInput'], InviteLink> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/invite-links', {path: {id}, body, idempotencyKey}),
    update(api, linkId, changes) {
      const isLimitCleared = 'seatLimit' in changes && changes.seatLimit === undefined;
      return updateLink(api, id, linkId, isLimitCleared ? {...changes, seatLimit: 0} : changes);
    },
  };
}

export function useUpdateInviteLink({eventId, id}: InviteLink) {
  return useApiMutation((api, changes: Schemas['InviteLinkChanges']) =>
    updateLink(api, eventId, id, changes),
  );
}

export function useReplaceInviteLink({eventId, id}: InviteLink) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/invite-links/{linkId}/replace', {
      path: {id: eventId, linkId: id},
    }),
  );
}

export function useRemoveInviteLink({eventId, id}: InviteLink) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/invite-links/{linkId}', {
      path: {id: eventId, linkId: id},
    }),
  );
}

export function fetchStoryPicture(api: ApiClient, {eventId, id}: InviteLink) {
  return api.sendRequest('get', '/events/{id}/invite-links/{linkId}/story-picture', {
    path: {id: eventId, linkId: id},
  });
}

export function useSharedInvitation(token: string) {
  return useApiQuery('/invite-links/{token}', {path: {token}});
}

export function useLinkReply(token: string) {
  return useApiMutation((api, body: Schemas['InviteLinkReplyInput'], idempotencyKey) =>
    api.sendRequest('post', '/invite-links/{token}/replies', {path: {token}, body, idempotencyKey}),
  );
}

/** Whether a reply was refused until its sender proves the contact. */
export function isCodeRequired(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && ['verification_required', 'address_limit'].includes(error.code)
  );
}
