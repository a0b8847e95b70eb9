import {useApiMutation, usePagedQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

export function useScannerDevices(id: string) {
  return usePagedQuery(
    '/events/{id}/scanner-devices',
    {path: {id}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function useScanConflicts(id: string) {
  return usePagedQuery(
    '/events/{id}/scan-conflicts',
    {path: {id}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function useAddWalkIn(id: string) {
  return useApiMutation((api, guest: Schemas['GuestInput']) =>
    api.sendRequest('post', '/events/{id}/guests', {
      path: {id},
      body: {...guest, rsvp: 'accepted'},
    }),
  );
}
