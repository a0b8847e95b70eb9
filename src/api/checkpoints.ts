import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

export type Checkpoint = Schemas['Checkpoint'];
export type CheckpointKind = Schemas['CheckpointKind'];

/** The list includes each sub-event's entry. */
export function useCheckpoints(id: string) {
  return useApiQuery('/events/{id}/checkpoints', {path: {id}});
}

export function buildCheckpointRequests(
  id: string,
): RecordRequests<Schemas['CheckpointInput'], Checkpoint> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/checkpoints', {path: {id}, body, idempotencyKey}),
    update: (api, checkpointId, body) =>
      api.sendRequest('patch', '/events/{id}/checkpoints/{checkpointId}', {
        path: {id, checkpointId},
        body,
      }),
  };
}

export function useRemoveCheckpoint(id: string, checkpointId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/checkpoints/{checkpointId}', {
      path: {id, checkpointId},
    }),
  );
}
