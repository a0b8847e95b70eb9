import type {ApiClient} from '../api/client';
import {ApiError} from '../api/errors';
import {isAccessDenied} from '../api/eventStream';
import {deleteUserRecords, type CheckInDevice} from '../db/checkInRecords';
import {deleteCachedQueries} from '../db/queryCache';
import type {Usher} from '../db/ushers';
import {CheckInStore} from './CheckInStore';
import {uploadBatch} from './serverRequests';

/** Deletes a former usher's list, uploads their queue, and then revokes their token. It can be repeated. */
export async function signOutUsher(
  api: ApiClient,
  device: CheckInDevice,
  {token, user, eventId}: Usher,
): Promise<void> {
  const usherApi: ApiClient = {
    ...api,
    sendRequest: (method, path, input) => api.sendRequest(method, path, {...input, token}),
  };
  const checkIns = new CheckInStore(device, {userId: user.id, eventId});
  await checkIns.deleteGuestData();
  await deleteCachedQueries(device, user.id);
  await uploadQueue(usherApi, checkIns).catch(ignoreAccessDenial);
  await usherApi.sendRequest('post', '/auth/sign-out', {}).catch(ignoreAccessDenial);
  await deleteUserRecords(device.storage, user.id);
}

/** Sends a batch even for an empty queue, because its report closes the scanner for the host. */
async function uploadQueue(api: ApiClient, checkIns: CheckInStore): Promise<void> {
  await checkIns.loadQueue();
  do {
    await uploadBatch(api, checkIns, false);
  } while (checkIns.queue.countPasses() > 0);
}

/** An usher never regains access, so a retry could not succeed. */
function ignoreAccessDenial(error: unknown): void {
  if (!(error instanceof ApiError && isAccessDenied(error))) {
    throw error;
  }
}
