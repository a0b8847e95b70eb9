import {useEffect, useLayoutEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {StackRoutes} from '../../../navigation/types';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {useCurrentTime} from '../../../utils/useCurrentTime';

export const scheduleCheckIntervalMs = 30_000;

/**
 * Returns the checkpoint on screen. It never changes without the checker: when it is removed, or
 * its sub-event is over, `isExpired` is true until they call `confirmCheckpoint`.
 */
export function useSelectedCheckpoint(
  {list, selection, store}: CheckInStore,
  {checkpointId: presetId, collectsOrders}: StackRoutes['Scanner'],
) {
  useStore(store);
  useCurrentTime(scheduleCheckIntervalMs);
  const [confirmed, setConfirmed] = useState(() => selection.getCheckpoint());

  useEffect(() => {
    if (presetId) {
      selection.applyPreset(presetId);
      setConfirmed(selection.getCheckpoint());
    }
  }, [selection, presetId]);

  // The stored list can be older than the first order, so this id can arrive with a download.
  const temporaryId = collectsOrders ? list.orderCheckpoint?.id : undefined;
  useLayoutEffect(() => {
    if (temporaryId) {
      const restoreChoice = selection.chooseTemporarily(temporaryId);
      setConfirmed(selection.getCheckpoint());
      return restoreChoice;
    }
  }, [selection, temporaryId]);

  /** Without `chosenId`, it accepts the preselected checkpoint. */
  function confirmCheckpoint(chosenId?: string) {
    if (chosenId) {
      selection.chooseCheckpoint(chosenId);
    }
    setConfirmed(selection.getCheckpoint());
  }

  return {
    checkpoint: list.findCheckpoint(confirmed.id) ?? confirmed,
    isExpired: selection.getCheckpoint().id !== confirmed.id,
    confirmCheckpoint,
  };
}
