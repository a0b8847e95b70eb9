import LottieView from 'lottie-react-native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import confettiAnimation from '../../assets/animations/confetti.json';

/** Plays once over its parent. A new `key` plays it again. */
export function Confetti() {
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  if (isMotionReduced || isFinished) {
    return null;
  }
  return (
    <View aria-hidden testID="confetti" style={styles.layer}>
      <LottieView
        source={confettiAnimation}
        autoPlay
        loop={false}
        onAnimationFinish={() => setIsFinished(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
