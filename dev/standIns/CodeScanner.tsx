import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {QrCode} from '../../src/components/graphics/QrCode';
import type {CodeScannerProps} from '../../src/device/codeScanner';

const frameIntervalMs = 100;
const presentationDurationMs = 1000;

/** Reads the `detail` of a "presentCode" window event on every frame for a second, as a camera does. */
export function CodeScanner({isActive, isTorchOn, onCodeRead}: CodeScannerProps) {
  const [presentation, setPresentation] = useState<{code: string}>();
  const reportCode = useEffectEvent(onCodeRead);

  useEffect(() => {
    const startPresentation = (event: Event) =>
      setPresentation({code: (event as CustomEvent<string>).detail});
    window.addEventListener('presentCode', startPresentation);
    return () => window.removeEventListener('presentCode', startPresentation);
  }, []);

  useEffect(() => {
    if (!presentation || !isActive) {
      return;
    }
    reportCode(presentation.code);
    const frameTimer = setInterval(() => reportCode(presentation.code), frameIntervalMs);
    const endTimer = setTimeout(() => setPresentation(undefined), presentationDurationMs);
    return () => {
      clearInterval(frameTimer);
      clearTimeout(endTimer);
    };
  }, [presentation, isActive]);

  return (
    <View testID="camera" style={[styles.scene, isTorchOn && styles.litScene]}>
      {presentation && (
        <View style={styles.pass}>
          <QrCode value={presentation.code} size={140} label="Presented code" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: '45%',
    backgroundColor: '#45342A',
  },
  litScene: {backgroundColor: '#735A46'},
  pass: {transform: [{rotate: '-6deg'}]},
});
