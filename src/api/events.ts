import type {ApiError} from './errors';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

export function useMyEvents() {
  return usePagedQuery('/events', {});
}

export function useEvent(id: string) {
  return useApiQuery('/events/{id}', {path: {id}});
}

export const eventRequests: RecordRequests<Schemas['EventInput'], Schemas['Event']> = {
  create: (api, body, idempotencyKey) => api.sendRequest('post', '/events', {body, idempotencyKey}),
  update: (api, id, body) => api.sendRequest('patch', '/events/{id}', {path: {id}, body}),
};

/** A draft that is already gone, as after a lost response, counts as deleted. */
export function useDeleteDraft(id: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}', {path: {id}}).catch((error: ApiError) => {
      if (error.status !== 404) {
        throw error;
      }
    }),
  );
}

export type StatusAction = 'publish' | 'start' | 'end';

export function useChangeEventStatus() {
  return useApiMutation((api, {id, action}: {id: string; action: StatusAction}) =>
    api.sendRequest('post', `/events/{id}/${action}`, {path: {id}}),
  );
}
