import {convertToQuery, type GuestSegment} from './guests';
import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

const progressPollIntervalMs = 1500;

/** Polls while invitations are going out. A delay can last a day, so it leaves that to the change stream. */
export function useInvitationProgress(id: string, segment?: GuestSegment) {
  return useApiQuery(
    '/events/{id}/invitation-progress',
    {path: {id}, query: convertToQuery(segment)},
    {
      refetchInterval: ({state: {data}}) =>
        data?.queuedCount && !data.isDelayed ? progressPollIntervalMs : false,
    },
  );
}

export function buildInvitationRequests(
  id: string,
): RecordRequests<Schemas['SendInvitationsInput'], Schemas['SendInvitationsResult']> {
  return {
    create: async (api, body, idempotencyKey) => ({
      ...(await api.sendRequest('post', '/events/{id}/invitations', {
        path: {id},
        body,
        idempotencyKey,
      })),
      id: idempotencyKey,
    }),
  };
}

export function useCreateWhatsAppLink(id: string) {
  return useApiMutation((api, guestId: string) =>
    api.sendRequest('post', '/events/{id}/guests/{guestId}/whatsapp-link', {path: {id, guestId}}),
  );
}

export function buildCardRequests(
  id: string,
): RecordRequests<Schemas['AccessCardInput'], Schemas['AccessCardLink']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/access-cards', {path: {id}, body, idempotencyKey}),
  };
}
