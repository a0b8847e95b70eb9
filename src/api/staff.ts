import {useApiMutation, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useStaff(id: string) {
  return usePagedQuery('/events/{id}/staff', {path: {id}});
}

export function useAddStaff(id: string) {
  return useApiMutation((api, body: Schemas['StaffInput']) =>
    api.sendRequest('post', '/events/{id}/staff', {path: {id}, body}),
  );
}

export function useUpdateStaff(id: string, staffId: string) {
  return useApiMutation((api, body: Schemas['StaffChanges']) =>
    api.sendRequest('patch', '/events/{id}/staff/{staffId}', {path: {id, staffId}, body}),
  );
}

export function useRemoveStaff(id: string, staffId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/staff/{staffId}', {path: {id, staffId}}),
  );
}
