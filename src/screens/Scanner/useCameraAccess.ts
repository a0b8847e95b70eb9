import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {useDevice} from '../../context/services';

type CameraStatus = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera once. After a denial or a failure, it checks again when the app resumes. */
export function useCameraAccess() {
  const {permissions} = useDevice();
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
    if (status !== 'denied' && status !== 'unavailable') {
      return;
    }
    return focusManager.subscribe(isAppActive => {
      if (isAppActive) {
        applyPermission(permissions.checkPermission('camera'));
      }
    });
  }, [applyPermission, permissions, status]);

  return {status, requestAccess, reportUnavailable};
}
