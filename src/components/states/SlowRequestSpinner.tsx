import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors} from '../../constants/colors';

const slowRequestThresholdMs = 1500;

/** Appears over a skeleton once its request is slow. */
export function SlowRequestSpinner() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), slowRequestThresholdMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    isSlow && (
      <ActivityIndicator
        testID="slow-request-spinner"
        size="large"
        color={colors.primary}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
