import {useDevice} from '../context/services';
import {getDeviceId} from '../db/checkInRecords';
import {selectSubject, type Scan} from '../db/scan';
import {useApiMutation, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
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

export function useCollectionConflicts(id: string) {
  return usePagedQuery('/events/{id}/collection-conflicts', {path: {id}});
}

export function useDismissCollectionConflict(id: string) {
  return useApiMutation((api, conflict: Schemas['CollectionConflict']) =>
    api.sendRequest('put', '/events/{id}/collection-conflicts/{orderId}/dismissal', {
      path: {id, orderId: conflict.id},
      body: {scanIds: conflict.scans.map(scan => scan.id)},
    }),
  );
}

/** A walk-in is accepted with their whole party. */
export function buildWalkInRequests(
  id: string,
): RecordRequests<Schemas['GuestInput'], Schemas['Guest']> {
  return {
    create: (api, guest, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/guests', {
        path: {id},
        body: {...guest, rsvp: 'accepted'},
        idempotencyKey,
      }),
    update: (api, guestId, changes) =>
      api.sendRequest('patch', '/events/{id}/guests/{guestId}', {
        path: {id, guestId},
        body: {...changes, partySize: changes.maxPartySize},
      }),
  };
}

export function useDismissDevice(id: string) {
  return useApiMutation((api, deviceId: string) =>
    api.sendRequest('put', '/events/{id}/scanner-devices/{deviceId}/dismissal', {
      path: {id, deviceId},
    }),
  );
}

/** Undoes a scan that the server has, from outside the scanner. */
export function useUndoScan(eventId: string) {
  const device = useDevice();
  return useApiMutation(async (api, scan: Scan) => {
    const {id, checkpointId, scannedAt} = scan;
    const voidedAt = new Date().toISOString();
    const scans = [{id, ...selectSubject(scan), checkpointId, scannedAt, voidedAt}];
    const deviceId = await getDeviceId(device);
    return api.sendRequest('post', '/checkins/sync', {body: {eventId, deviceId, scans}});
  });
}
