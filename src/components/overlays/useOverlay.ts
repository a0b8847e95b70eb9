import {useRef, useState} from 'react';

export interface Overlay {
  isVisible: boolean;
  /** Starts the exit animation. `afterClose` runs once the overlay has left the screen. */
  close(afterClose?: () => void): void;
  finishClosing(): void;
}

/**
 * Drives a sheet or dialog that its parent mounts to open and unmounts in `onClose`.
 *
 * Whatever opens another modal, a picker or the share sheet belongs in `afterClose`:
 * iOS cannot present one while another is being dismissed.
 */
export function useOverlay(onClose: () => void): Overlay {
  const [isVisible, setIsVisible] = useState(true);
  const pendingCallback = useRef<() => void>(undefined);
  return {
    isVisible,
    close(afterClose) {
      pendingCallback.current = afterClose;
      setIsVisible(false);
    },
    finishClosing() {
      onClose();
      pendingCallback.current?.();
    },
  };
}
