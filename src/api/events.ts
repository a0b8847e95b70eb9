import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useMyEvents() {
  return usePagedQuery('/events', {});
}

export function useEvent(id: string) {
  return useApiQuery('/events/{id}', {path: {id}});
}

/** Updates the event `id`, or creates a draft when there is none. */
export function useSaveEvent() {
  return useApiMutation((api, {id, body}: {id?: string; body: Schemas['EventInput']}) =>
    id
      ? api.sendRequest('patch', '/events/{id}', {path: {id}, body})
      : api.sendRequest('post', '/events', {body}),
  );
}

export type StatusAction = 'publish' | 'start' | 'end';

export function useChangeEventStatus() {
  return useApiMutation((api, {id, action}: {id: string; action: StatusAction}) =>
    api.sendRequest('post', `/events/{id}/${action}`, {path: {id}}),
  );
}
