import {useApiMutation, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useReportEvent(id: string) {
  return useApiMutation((api, body: Schemas['EventReportInput']) =>
    api.sendRequest('post', '/events/{id}/reports', {path: {id}, body}),
  );
}

export function useBlockedHosts() {
  return usePagedQuery('/me/blocked-hosts', {});
}

export function useUnblockHost() {
  return useApiMutation((api, id: string) =>
    api.sendRequest('delete', '/me/blocked-hosts/{id}', {path: {id}}),
  );
}
