import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

/** One page of this size holds every round of an event. */
const pageSize = 200;

export function useRounds(id: string) {
  return useApiQuery(
    '/events/{id}/rounds',
    {path: {id}, query: {limit: pageSize}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function buildRoundRequests(
  id: string,
): Required<RecordRequests<Schemas['RoundInput'], Schemas['Round']>> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/rounds', {path: {id}, body, idempotencyKey}),
    update: (api, roundId, body) =>
      api.sendRequest('patch', '/events/{id}/rounds/{roundId}', {path: {id, roundId}, body}),
  };
}

export function useCreateRound(id: string) {
  return useApiMutation(buildRoundRequests(id).create);
}

export function useMoveRound(id: string, roundId: string) {
  return useApiMutation((api, index: number) =>
    api.sendRequest('patch', '/events/{id}/rounds/{roundId}', {path: {id, roundId}, body: {index}}),
  );
}

export function useRemoveRound(id: string, roundId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/rounds/{roundId}', {path: {id, roundId}}),
  );
}

export function useStartRound(id: string, roundId: string) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/rounds/{roundId}/start', {path: {id, roundId}}),
  );
}

export function useEndRound(id: string, roundId: string) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/rounds/{roundId}/end', {path: {id, roundId}}),
  );
}

export function useMcLink(id: string) {
  return useApiQuery('/events/{id}/mc-link', {path: {id}});
}

export function useIssueMcLink(id: string) {
  return useApiMutation(api => api.sendRequest('put', '/events/{id}/mc-link', {path: {id}}));
}

export function useRevokeMcLink(id: string) {
  return useApiMutation(api => api.sendRequest('delete', '/events/{id}/mc-link', {path: {id}}));
}
