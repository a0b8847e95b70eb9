import {useQueryClient} from '@tanstack/react-query';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

const queuePath = '/events/{id}/whatsapp-queues/{queueId}';

export function useWhatsAppQueue(id: string, queueId: string) {
  return useApiQuery(queuePath, {path: {id, queueId}});
}

export function useQueueEntries(id: string, queueId: string, status?: Schemas['QueueEntryStatus']) {
  return usePagedQuery(`${queuePath}/entries`, {path: {id, queueId}, query: {status}});
}

export function useStartInvitationQueue(id: string) {
  return useApiMutation((api, body: Schemas['InvitationQueueInput'], idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/whatsapp-queues', {path: {id}, body, idempotencyKey}),
  );
}

export function useUpdateQueue(id: string, queueId: string) {
  const storeQueue = useStoreQueue(id, queueId);
  return useApiMutation(async (api, body: Schemas['WhatsAppQueueChanges']) => {
    storeQueue(await api.sendRequest('patch', queuePath, {path: {id, queueId}, body}));
  });
}

interface EntryChange {
  entryId: string;
  status: Schemas['QueueEntryStatus'];
}

export function useSetEntryStatus(id: string, queueId: string) {
  const storeQueue = useStoreQueue(id, queueId);
  return useApiMutation(async (api, {entryId, status}: EntryChange, idempotencyKey) => {
    const {entry, queue} = await api.sendRequest('put', `${queuePath}/entries/{entryId}`, {
      path: {id, queueId, entryId},
      body: {status},
      idempotencyKey,
    });
    storeQueue(queue);
    return entry;
  });
}

/** A write returns the queue, so the next guest shows without a second request. */
function useStoreQueue(id: string, queueId: string) {
  const queryClient = useQueryClient();
  return (queue: Schemas['WhatsAppQueue']) =>
    queryClient.setQueryData([queuePath, {path: {id, queueId}}], queue);
}
