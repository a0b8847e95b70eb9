import type {ApiError} from './errors';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import {convertToTimes, type EventDetails} from './relativeSchedule';
import type {Schemas} from './types';

export function useMyEvents() {
  return usePagedQuery('/events', {});
}

export function useEvent(id: string) {
  return useApiQuery('/events/{id}', {path: {id}});
}

/** A move is sent without the schedule, which the server shifts. */
export const eventRequests: RecordRequests<EventDetails, Schemas['Event']> = {
  create: (api, details, idempotencyKey) =>
    api.sendRequest('post', '/events', {body: buildBody(details, details.startAt), idempotencyKey}),
  update: (api, id, changes, {startAt}) =>
    api.sendRequest('patch', '/events/{id}', {path: {id}, body: buildBody(changes, startAt)}),
};

function buildBody(
  {schedule, ...fields}: Partial<EventDetails>,
  startAt: string,
): Schemas['EventInput'] {
  return {...fields, schedule: schedule && convertToTimes(schedule, startAt)};
}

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
