import {useCallback, useEffect, useState} from 'react';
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

export const maxRestartCount = 3;
const restartDelayMs = 1000;

/** Remounts a failed camera, which makes CameraX start again, before it reports the failure. */
export function CodeScanner({onUnavailable, ...props}: CodeScannerProps) {
  const [restartCount, setRestartCount] = useState(0);
  const [failureCount, setFailureCount] = useState(0);
  const recordFailure = useCallback(() => setFailureCount(restartCount + 1), [restartCount]);

  useEffect(() => {
    if (failureCount > maxRestartCount) {
      onUnavailable();
      return;
    }
    const timer = setTimeout(() => setRestartCount(failureCount), restartDelayMs);
    return () => clearTimeout(timer);
  }, [failureCount, onUnavailable]);

  return <CameraSession key={restartCount} {...props} onUnavailable={recordFailure} />;
}

function CameraSession({isActive, isTorchOn, onCodeRead, onUnavailable}: CodeScannerProps) {
  const camera = useCameraDevice('back');
  const [isInitialized, setIsInitialized] = useState(false);
  const [isStreaming, setIsStreaming] = useState(false);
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
      // Android turns the torch off with the camera, and ignores a change until it streams again.
      torch={isTorchOn && isActive && isStreaming && camera.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onInitialized={() => setIsInitialized(true)}
      onStarted={() => setIsStreaming(true)}
      onStopped={() => setIsStreaming(false)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
