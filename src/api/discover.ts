import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useDiscoveredEvents(search: string, type: Schemas['EventType'] | undefined) {
  return usePagedQuery('/discover', {query: {search, type}});
}

export function usePublicEvent(id: string) {
  return useApiQuery('/discover/{id}', {path: {id}});
}

export function useRequestAttendance(id: string) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/attendance-requests', {path: {id}, body: {}}),
  );
}
