import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {useCurrentTime} from '../../../utils/useCurrentTime';

export const scheduleCheckIntervalMs = 30_000;

/**
 * Returns the checkpoint on screen. It never changes without the checker: when it is removed, or
 * its sub-event is over, `isExpired` is true until they call `confirmCheckpoint`.
 */
export function useSelectedCheckpoint({list, selection, store}: CheckInStore, presetId?: string) {
  useStore(store);
  useCurrentTime(scheduleCheckIntervalMs);
  const [confirmed, setConfirmed] = useState(() => selection.getCheckpoint());

  useEffect(() => {
    if (presetId) {
      selection.applyPreset(presetId);
      setConfirmed(selection.getCheckpoint());
    }
  }, [selection, presetId]);

  /** Without `chosenId`, it accepts the preselected checkpoint. */
  function confirmCheckpoint(chosenId?: string) {
    if (chosenId) {
      selection.chooseCheckpoint(chosenId);
    }
    setConfirmed(selection.getCheckpoint());
  }

  return {
    checkpoint: list.checkpoints.find(({id}) => id === confirmed.id) ?? confirmed,
    isExpired: selection.getCheckpoint().id !== confirmed.id,
    confirmCheckpoint,
  };
}
