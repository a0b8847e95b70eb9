import {useEffect} from 'react';
import {useStore} from 'zustand';
import {ApiError} from '../../../api/errors';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useCheckInStore} from '../../../context/CheckInProvider';
import {useCurrentUser, useUshers} from '../../../context/services';
import type {StopReason} from '../../../db/ushers';

/** Stores why the server has ended the usher's access, so that it is also known offline. */
export function useStopDetection(eventId: string): void {
  const userId = useCurrentUser().id;
  const recordStop = useUshers(state => state.recordStop);
  const {sync} = useCheckInStore(eventId);
  const isAccessRevoked = useStore(sync.store, state => state.isAccessRevoked);
  const stopReason = useStore(sync.store, state => findStopReason(state.downloadError));

  useEffect(() => {
    if (stopReason) {
      recordStop(userId, stopReason).catch(showErrorToast);
    } else if (isAccessRevoked) {
      // An upload has found it out, and only a refused download gives the reason.
      sync.retryDownload();
    }
  }, [isAccessRevoked, recordStop, stopReason, sync, userId]);
}

function findStopReason(error: unknown): StopReason | undefined {
  if (!(error instanceof ApiError) || (error.status !== 403 && error.status !== 404)) {
    return undefined;
  }
  return error.code === 'event_ended' || error.code === 'event_cancelled' ? error.code : 'removed';
}
