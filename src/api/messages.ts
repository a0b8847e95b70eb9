import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/services';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

/** Who gets a message, and how. */
export type AudienceChoice = Omit<Schemas['AnnouncementInput'], 'message' | 'sendAt'>;

export function useUpcomingMessages(id: string) {
  return useApiQuery('/events/{id}/upcoming-messages', {path: {id}});
}

export function usePastAnnouncements(id: string) {
  return usePagedQuery(
    '/events/{id}/announcements',
    {path: {id}},
    {isIncluded: announcement => announcement.status !== 'scheduled'},
  );
}

const placeholderPattern = /\{(name|link)\}/gi;

/** The counts depend only on the placeholders of the message, so typing does not repeat the request. */
export function useAnnouncementPreview(id: string, draft: Schemas['AnnouncementInput']) {
  const api = useApiClient();
  const message = draft.message.match(placeholderPattern)?.join('') ?? '';
  const input = {path: {id}, body: {...draft, message}};
  return useQuery({
    queryKey: ['announcement-preview', input],
    queryFn: ({signal}) =>
      api.sendRequest('post', '/events/{id}/announcement-preview', {...input, signal}),
    placeholderData: keepPreviousData,
  });
}

/** The read is a POST, because a message does not fit a URL. */
export function useSmsLength(id: string, body: Schemas['AnnouncementInput']) {
  const api = useApiClient();
  const input = {path: {id}, body};
  return useQuery({
    queryKey: ['announcement-length', input],
    queryFn: ({signal}) =>
      api.sendRequest('post', '/events/{id}/announcement-length', {...input, signal}),
    placeholderData: keepPreviousData,
    enabled: body.channel === 'sms',
  });
}

export function useAudience(id: string, choice: AudienceChoice, reach: Schemas['AudienceReach']) {
  return usePagedQuery('/events/{id}/announcement-audience', {
    path: {id},
    query: {...choice, reach},
  });
}

export function buildAnnouncementRequests(
  id: string,
): RecordRequests<Schemas['AnnouncementInput'], Schemas['Announcement']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/announcements', {path: {id}, body, idempotencyKey}),
    update: (api, announcementId, changes, {groupName, tableLabel, subEventId, sendAt}) =>
      api.sendRequest('patch', '/events/{id}/announcements/{announcementId}', {
        path: {id, announcementId},
        body: {
          message: changes.message,
          audience: changes.audience,
          channel: changes.channel,
          segment:
            'groupName' in changes || 'tableLabel' in changes || 'subEventId' in changes
              ? {groupName, tableLabel, subEventId}
              : undefined,
          sendAt: changes.sendAt,
          sendNow: sendAt === undefined,
        },
      }),
  };
}

export function useCancelAnnouncement(id: string, announcementId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/announcements/{announcementId}', {
      path: {id, announcementId},
    }),
  );
}

export function useSetReminder(id: string) {
  return useApiMutation((api, body: Schemas['ReminderInput']) =>
    api.sendRequest('put', '/events/{id}/reminders', {path: {id}, body}),
  );
}
