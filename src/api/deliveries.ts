import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useNoticeBatches(id: string) {
  return useApiQuery('/events/{id}/message-batches', {path: {id}});
}

export function useMessageCounts(id: string, batchId: string) {
  return useApiQuery('/events/{id}/message-batches/{batchId}', {path: {id, batchId}});
}

export function useMessageOutcomes(id: string, batchId: string, status: Schemas['MessageStatus']) {
  return usePagedQuery('/events/{id}/message-batches/{batchId}/messages', {
    path: {id, batchId},
    query: {status},
  });
}

export function useRetryMessages(id: string, batchId: string) {
  return useApiMutation((api, _: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/message-batches/{batchId}/retry', {
      path: {id, batchId},
      idempotencyKey,
    }),
  );
}
