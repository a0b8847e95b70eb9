import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

const progressPollIntervalMs = 1500;

/** Polls while invitations are queued. */
export function useInvitationProgress(id: string) {
  return useApiQuery(
    '/events/{id}/invitation-progress',
    {path: {id}},
    {refetchInterval: query => (query.state.data?.queuedCount ? progressPollIntervalMs : false)},
  );
}

export function useSendInvitations(id: string) {
  return useApiMutation((api, body: Schemas['SendInvitationsInput'], idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/invitations', {path: {id}, body, idempotencyKey}),
  );
}

export function useCreateWhatsAppLink(id: string) {
  return useApiMutation((api, guestId: string) =>
    api.sendRequest('post', '/events/{id}/guests/{guestId}/whatsapp-link', {path: {id, guestId}}),
  );
}

export function usePrintCards(id: string) {
  return useApiMutation((api, body: Schemas['AccessCardInput'], idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/access-cards', {path: {id}, body, idempotencyKey}),
  );
}

export function useAnnouncements(id: string) {
  return usePagedQuery('/events/{id}/announcements', {path: {id}});
}

export function buildAnnouncementRequests(
  id: string,
): RecordRequests<Schemas['AnnouncementInput'], Schemas['Announcement']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/announcements', {path: {id}, body, idempotencyKey}),
  };
}
