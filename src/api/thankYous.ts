import {useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/services';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

type Status = Schemas['QueueEntryStatus'];

const queuePath = '/events/{id}/thank-you-queue';
const thankYouPath = '/events/{id}/thank-yous/{giftId}';

export function useThankYouQueue(id: string) {
  return useApiQuery(queuePath, {path: {id}});
}

export function useThankYous(id: string, status?: Status) {
  return usePagedQuery('/events/{id}/thank-yous', {path: {id}, query: {status}});
}

/** Returns the function that reads the thank-you to the giver of a gift. */
export function useThankYouReader(id: string) {
  const api = useApiClient();
  return (giftId: string) => api.sendRequest('get', thankYouPath, {path: {id, giftId}});
}

export function useSetThankYouMessage(id: string) {
  const storeQueue = useStoreQueue(id);
  return useApiMutation(async (api, body: {message: string}) => {
    storeQueue(await api.sendRequest('patch', queuePath, {path: {id}, body}));
  });
}

export function useSetThankYouStatus(id: string) {
  const storeQueue = useStoreQueue(id);
  return useApiMutation(
    async (api, {giftId, status}: {giftId: string; status: Status}, idempotencyKey) => {
      const input = {path: {id, giftId}, body: {status}, idempotencyKey};
      const {thankYou, queue} = await api.sendRequest('put', thankYouPath, input);
      storeQueue(queue);
      return thankYou;
    },
  );
}

/** A write returns the queue, so the next giver shows without a second request. */
function useStoreQueue(id: string) {
  const queryClient = useQueryClient();
  return (queue: Schemas['ThankYouQueue']) =>
    queryClient.setQueryData([queuePath, {path: {id}}], queue);
}
