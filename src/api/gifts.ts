import {useApiMutation} from './hooks';

export function useSetGiftHidden(id: string) {
  return useApiMutation((api, {giftId, hidden}: {giftId: string; hidden: boolean}) =>
    api.sendRequest('patch', '/events/{id}/gifts/{giftId}', {path: {id, giftId}, body: {hidden}}),
  );
}
