import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
  type CameraRuntimeError,
} from 'react-native-vision-camera';
import type {CodeScannerProps} from '../codeScanner';

/** Android's CameraX reopens the camera by itself after these errors. */
const recoverableErrorCodes = [
  'device/camera-already-in-use',
  'session/recoverable-error',
  'system/max-cameras-in-use',
];

export function CodeScanner({isActive, isTorchOn, onCodeRead, onUnavailable}: CodeScannerProps) {
  const camera = useCameraDevice('back');
  const [isInitialized, setIsInitialized] = useState(false);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned([code]) {
      if (code?.value) {
        onCodeRead(code.value);
      }
    },
  });

  useEffect(() => {
    if (!camera) {
      onUnavailable();
    }
  }, [camera, onUnavailable]);

  function handleError({code}: CameraRuntimeError) {
    // From a running camera, this code is one failed frame (Android) or a session restart (iOS).
    const isTransient = isInitialized && code === 'unknown/unknown';
    if (!isTransient && !recoverableErrorCodes.includes(code)) {
      onUnavailable();
    }
  }

  if (!camera) {
    return null;
  }
  return (
    <Camera
      device={camera}
      isActive={isActive}
      torch={isTorchOn && camera.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onInitialized={() => setIsInitialized(true)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
