import {changeEventStatus} from './events';
import {useApiMutation, useApiQuery} from './hooks';

export function useCancellationPreview(id: string) {
  return useApiQuery('/events/{id}/cancellation-preview', {path: {id}}, {staleTime: 0});
}

export function useCancelEvent(id: string) {
  return useApiMutation(api => changeEventStatus(api, id, 'cancel'));
}
