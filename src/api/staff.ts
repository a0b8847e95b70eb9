import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

export function useStaff(id: string) {
  return usePagedQuery('/events/{id}/staff', {path: {id}});
}

/** One page holds the whole staff. */
export function useUsherAssignments(id: string) {
  return usePagedQuery(
    '/events/{id}/staff',
    {path: {id}, query: {limit: 200}},
    {isIncluded: member => member.isUsher === true},
  );
}

export function useHostContact(id: string) {
  return useApiQuery('/events/{id}/host-contact', {path: {id}});
}

/** A member's contact cannot be changed, so the form that adds one has no `update`. */
export function buildNewStaffRequests(
  id: string,
): RecordRequests<Schemas['StaffInput'], Schemas['StaffAssignment']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/staff', {path: {id}, body, idempotencyKey}),
  };
}

export function buildAssignmentRequests(
  id: string,
): RecordRequests<Schemas['StaffChanges'], Schemas['StaffAssignment']> {
  return {
    update: (api, staffId, body) =>
      api.sendRequest('patch', '/events/{id}/staff/{staffId}', {path: {id, staffId}, body}),
  };
}

export function useRemoveStaff(id: string, staffId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/staff/{staffId}', {path: {id, staffId}}),
  );
}
