import type {ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import {getDeviceId} from '../db/checkInRecords';
import type {CheckInStore} from './CheckInStore';

/** Small enough to cross a slow network within the request timeout. */
const uploadBatchSize = 200;

export interface ListDownload {
  page: Schemas['ScannerList'];
  clockOffsetMs: number;
}

/** Fetches the guests that changed after the gate's cursor. */
export async function fetchListPage(api: ApiClient, checkIns: CheckInStore): Promise<ListDownload> {
  const {afterVersion, clockOffsetMs} = checkIns.list.cursor;
  const sentAtMs = Date.now();
  const page = await api.sendRequest('get', '/events/{id}/scanner', {
    path: {id: checkIns.scope.eventId},
    query: {afterVersion, includeCheckpoints: true},
  });
  // The server read its clock during the request, so the offset moves only as far as that proves.
  const minOffsetMs = Date.parse(page.serverTime) - Date.now();
  const maxOffsetMs = Date.parse(page.serverTime) - sentAtMs;
  return {page, clockOffsetMs: Math.max(minOffsetMs, Math.min(clockOffsetMs, maxOffsetMs))};
}

export function fetchOrderPage(
  api: ApiClient,
  checkIns: CheckInStore,
): Promise<Schemas['ScannerOrderList']> {
  const {afterVersion, afterGuestVersion} = checkIns.orders.cursor;
  return api.sendRequest('get', '/events/{id}/scanner-orders', {
    path: {id: checkIns.scope.eventId},
    query: {afterVersion, afterGuestVersion},
  });
}

/** Uploads the oldest queued scans with a report of the rest, and dequeues the acknowledged ones. */
export async function uploadBatch(
  api: ApiClient,
  checkIns: CheckInStore,
  isScannerOpen: boolean,
): Promise<Schemas['ScanBatchResult']> {
  const deviceId = await getDeviceId(checkIns.device);
  const scans = checkIns.queue.listUploads().slice(0, uploadBatchSize);
  const remainingScans = checkIns.queue.listUploads().slice(uploadBatchSize);
  const {hasSeveralCheckpoints} = checkIns.list;
  const report = {
    isScannerOpen,
    checkpointId: hasSeveralCheckpoints ? checkIns.selection.getCheckpoint().id : undefined,
    queuedCount: remainingScans.length,
    oldestQueuedAt: remainingScans[0]?.scannedAt,
  };
  const response = await api.sendRequest('post', '/checkins/sync', {
    body: {eventId: checkIns.scope.eventId, deviceId, scans, report},
  });
  const statusById = new Map(response.results.map(({id, status}) => [id, status]));
  const acknowledgedScans = scans.filter(scan => statusById.has(scan.id));
  const rejectedScans = scans.filter(scan => isRejection(statusById.get(scan.id)));
  await checkIns.acknowledgeUploads(acknowledgedScans, rejectedScans);
  if (acknowledgedScans.length < scans.length) {
    throw new Error(`server acknowledged ${acknowledgedScans.length} of ${scans.length} scans`);
  }
  return response;
}

function isRejection(status: Schemas['ScanStatus'] | undefined): boolean {
  return status === 'invalid' || status === 'revoked' || status === 'not_eligible';
}
