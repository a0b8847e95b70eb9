import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import {buildPass, useSavePasses} from './savedPasses';
import type {Schemas} from './types';

export function useDiscoveredEvents(search: string, type: Schemas['EventType'] | undefined) {
  return usePagedQuery('/discover', {query: {search, type}});
}

export function usePublicEvent(id: string) {
  return useApiQuery('/discover/{id}', {path: {id}});
}

export function useRequestAttendance(event: Schemas['Event']) {
  const savePasses = useSavePasses();
  return useApiMutation(async (api, body: Schemas['AttendanceRequestInput']) => {
    const guest = await api.sendRequest('post', '/events/{id}/attendance-requests', {
      path: {id: event.id},
      body,
    });
    if (guest.passCode) {
      await savePasses([buildPass(event, guest)]);
    }
    return guest;
  });
}
