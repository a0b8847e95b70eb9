import {useIsUsher} from '../context/services';
import type {ApiClient} from './client';
import type {ApiError} from './errors';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import {convertToDay, convertToTimes, type EventDetails} from './relativeSchedule';
import type {Schemas} from './types';

export function useMyEvents() {
  return usePagedQuery('/events', {});
}

/** Has no data for an usher, whose token cannot read the event. */
export function useEvent(id: string) {
  return useApiQuery('/events/{id}', {path: {id}}, {enabled: !useIsUsher()});
}

/** False until the event has loaded. */
export function useHasPermission(id: string, permission: Schemas['Permission']): boolean {
  return useEvent(id).data?.permissions.includes(permission) ?? false;
}

/** A move is sent without the schedule and the reply-by day, which the server shifts. */
export const eventRequests: RecordRequests<EventDetails, Schemas['Event']> = {
  create: (api, details, idempotencyKey) =>
    api.sendRequest('post', '/events', {body: buildBody(details, details.startAt), idempotencyKey}),
  update: (api, id, changes, {startAt}) =>
    api.sendRequest('patch', '/events/{id}', {path: {id}, body: buildBody(changes, startAt)}),
};

function buildBody(
  {schedule, replyBy, ...fields}: Partial<EventDetails>,
  startAt: string,
): Schemas['EventInput'] {
  return {
    ...fields,
    schedule: schedule && convertToTimes(schedule, startAt),
    replyBy: replyBy === undefined ? undefined : convertToDay(replyBy, startAt),
  };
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

const resultingStatuses: Record<StatusAction | 'cancel', Schemas['EventStatus'][]> = {
  publish: ['published', 'live'],
  start: ['live'],
  end: ['ended'],
  cancel: ['cancelled'],
};

/** An event that already has the resulting status, as after a lost response, counts as changed. */
export function changeEventStatus(
  api: ApiClient,
  id: string,
  action: StatusAction | 'cancel',
): Promise<Schemas['Event']> {
  return api
    .sendRequest('post', `/events/{id}/${action}`, {path: {id}})
    .catch(async (error: ApiError) => {
      if (error.code === 'invalid_status') {
        const event = await api.sendRequest('get', '/events/{id}', {path: {id}});
        if (resultingStatuses[action].includes(event.status)) {
          return event;
        }
      }
      throw error;
    });
}

export function useChangeEventStatus() {
  return useApiMutation((api, {id, action}: {id: string; action: StatusAction}) =>
    changeEventStatus(api, id, action),
  );
}
