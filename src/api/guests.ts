import type {PickedFile} from '../device/types';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';
import {createUploadForm} from './uploads';

/** A group, a table and a sub-event. An empty string means the guests without a group, or the unseated. */
export interface GuestSegment {
  groupName?: string;
  tableLabel?: string;
  subEventId?: string;
}

export interface GuestCriteria extends GuestSegment {
  filter: Schemas['GuestFilter'];
  search: string;
}

export function useGuests(id: string, criteria: GuestCriteria) {
  return usePagedQuery('/events/{id}/guests', {path: {id}, query: criteria});
}

export function useGuestCounts(id: string, segment?: GuestSegment) {
  return useApiQuery('/events/{id}/guests/counts', {path: {id}, query: convertToQuery(segment)});
}

/** Returns undefined for the whole list, so that it has one query key however it is described. */
export function convertToQuery(segment: GuestSegment = {}): GuestSegment | undefined {
  return Object.values(segment).every(value => value === undefined) ? undefined : segment;
}

export function useGuestGroups(id: string) {
  return useApiQuery('/events/{id}/guest-groups', {path: {id}});
}

export function useRenameGroup(id: string) {
  return useApiMutation((api, body: Schemas['GroupRename']) =>
    api.sendRequest('post', '/events/{id}/guest-groups/rename', {path: {id}, body}),
  );
}

export function useFirstRequest(id: string) {
  return useApiQuery('/events/{id}/guests', {
    path: {id},
    query: {filter: 'pending_request', limit: 1},
  });
}

export function useCheckedInGuestIds(id: string) {
  return useApiQuery('/events/{id}/guests/ids', {path: {id}, query: {filter: 'checked_in'}});
}

export function useListGuestIds(id: string) {
  return useApiMutation((api, query: GuestCriteria) =>
    api.sendRequest('get', '/events/{id}/guests/ids', {path: {id}, query}),
  );
}

export function buildGuestRequests(
  id: string,
): RecordRequests<Schemas['GuestInput'], Schemas['Guest']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/guests', {path: {id}, body, idempotencyKey}),
    update: buildGuestChangeRequests(id).update,
  };
}

export function buildGuestChangeRequests(
  id: string,
): RecordRequests<Schemas['GuestChanges'], Schemas['Guest']> {
  return {
    update: (api, guestId, body) =>
      api.sendRequest('patch', '/events/{id}/guests/{guestId}', {path: {id, guestId}, body}),
  };
}

export function useUpdateGuest(id: string, guestId: string) {
  return useApiMutation((api, body: Schemas['GuestChanges']) =>
    api.sendRequest('patch', '/events/{id}/guests/{guestId}', {path: {id, guestId}, body}),
  );
}

export function useReissueGuest(id: string, guestId: string) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/guests/{guestId}/reissue', {path: {id, guestId}}),
  );
}

/** Revokes the link and pass, then clears the reply. A repeat is safe, because a replaced id returns its replacement. */
export function useDiscardReply(id: string, guestId: string) {
  return useApiMutation(async api => {
    const reissued = await api.sendRequest('post', '/events/{id}/guests/{guestId}/reissue', {
      path: {id, guestId},
    });
    return api.sendRequest('patch', '/events/{id}/guests/{guestId}', {
      path: {id, guestId: reissued.id},
      body: {rsvp: 'invited'},
    });
  });
}

export function useRemoveGuest(id: string, guestId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/guests/{guestId}', {path: {id, guestId}}),
  );
}

export function useRemoveGuests(id: string) {
  return useApiMutation((api, body: Schemas['GuestIdList']) =>
    api.sendRequest('post', '/events/{id}/guests/remove', {path: {id}, body}),
  );
}

export function useAssignTable(id: string) {
  return useApiMutation((api, body: Schemas['TableAssignment']) =>
    api.sendRequest('post', '/events/{id}/guests/assign-table', {path: {id}, body}),
  );
}

interface ImportInput {
  file: PickedFile;
  choices: Schemas['ImportChoices'];
}

export function useImportGuests(id: string, query: {dryRun: boolean}) {
  return useApiMutation((api, {file, choices}: ImportInput, idempotencyKey) => {
    const body = createUploadForm(file);
    body.append('choices', JSON.stringify(choices));
    return api.sendRequest('post', '/events/{id}/guests/import', {
      path: {id},
      query,
      body,
      idempotencyKey,
    });
  });
}

export function useExportGuests(id: string, query: GuestSegment) {
  return useApiMutation(api =>
    api.sendRequest('get', '/events/{id}/guests/export', {path: {id}, query}),
  );
}
