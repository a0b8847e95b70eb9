import {useCallback, useEffect, useState} from 'react';
import {useIsAppActive} from '../../api/connectivity';
import {useDevice} from '../../context/services';

type CameraStatus = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera once, and notices when the user returns from allowing it in Settings. */
export function useCameraAccess() {
  const {permissions} = useDevice();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<CameraStatus>('pending');

  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);
  const applyPermission = useCallback(
    (permission: Promise<boolean>) => {
      permission.then(isGranted => setStatus(isGranted ? 'granted' : 'denied'), reportUnavailable);
    },
    [reportUnavailable],
  );
  const requestAccess = useCallback(
    () => applyPermission(permissions.requestPermission('camera')),
    [applyPermission, permissions],
  );

  useEffect(requestAccess, [requestAccess]);

  useEffect(() => {
    if (isAppActive && status === 'denied') {
      applyPermission(permissions.checkPermission('camera'));
    }
  }, [applyPermission, permissions, isAppActive, status]);

  return {status, requestAccess, reportUnavailable};
}
