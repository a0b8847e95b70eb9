import {useEvent} from './events';
import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

export type SubEvent = Schemas['SubEvent'];
export type SubEventSummary = Schemas['SubEventSummary'];

/** As a filter, keeps the guests who are invited to no sub-event. */
export const noSubEventId = '00000000-0000-0000-0000-000000000000';

export function useSubEvents(id: string) {
  return useApiQuery('/events/{id}/sub-events', {path: {id}});
}

/** Is empty for an event with one sub-event, and until the event has loaded. */
export function useSubEventSummaries(id: string): SubEventSummary[] {
  return useEvent(id).data?.subEvents ?? [];
}

export function buildSubEventRequests(
  id: string,
): RecordRequests<Schemas['SubEventInput'], SubEvent> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/sub-events', {path: {id}, body, idempotencyKey}),
    update: (api, subEventId, body) =>
      api.sendRequest('patch', '/events/{id}/sub-events/{subEventId}', {
        path: {id, subEventId},
        body,
      }),
  };
}

export function useRemoveSubEvent(id: string, subEventId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/sub-events/{subEventId}', {path: {id, subEventId}}),
  );
}

export function useSetSeatedSubEvent(id: string) {
  return useApiMutation((api, subEventId: string) =>
    api.sendRequest('patch', '/events/{id}/sub-events/{subEventId}', {
      path: {id, subEventId},
      body: {hasTables: true},
    }),
  );
}

export function useSetSubEventGuests(id: string, subEventId: string) {
  return useApiMutation((api, body: Schemas['SubEventGuestsInput']) =>
    api.sendRequest('post', '/events/{id}/sub-events/{subEventId}/guests', {
      path: {id, subEventId},
      body,
    }),
  );
}

/** Treats each sub-event as a field of a guest, so that a form sends only the changed ones. */
export function buildGuestInvitationRequests(
  id: string,
): RecordRequests<Schemas['SubEventInvitations'], Schemas['Guest']> {
  return {
    update: (api, guestId, subEventInvitations: Schemas['SubEventInvitations']) =>
      api.sendRequest('patch', '/events/{id}/guests/{guestId}', {
        path: {id, guestId},
        body: {subEventInvitations},
      }),
  };
}
