import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice, useCodeScanner} from 'react-native-vision-camera';
import type {CodeScannerProps} from '../codeScanner';

export function CodeScanner({isActive, isTorchOn, onCodeRead, onUnavailable}: CodeScannerProps) {
  const camera = useCameraDevice('back');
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

  if (!camera) {
    return null;
  }
  return (
    <Camera
      device={camera}
      isActive={isActive}
      torch={isTorchOn && camera.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
