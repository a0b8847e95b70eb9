import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {GiftNote} from '../../../components/graphics/GiftNote';

const animationDurationMs = 450;
const fadeDurationMs = 150;
const burstIntervalMs = 70;
const maxBurstSize = 16;

export interface Offset {
  x: number;
  y: number;
}

export interface NoteAnimation {
  id: number;
  /** Where the finger released the note, relative to the stack. */
  start: Offset;
  /** The horizontal drift, as a fraction of the window's width. */
  drift: number;
  delayMs: number;
}

/** Holds the notes that are in the air. */
export function useNoteAnimations() {
  const [animations, setAnimations] = useState<NoteAnimation[]>([]);
  const nextId = useRef(0);

  function startAnimations(count: number, start: Offset = {x: 0, y: 0}) {
    const added = Array.from({length: Math.min(count, maxBurstSize)}, (_, index) => ({
      id: nextId.current++,
      start,
      drift: Math.random() - 0.5,
      delayMs: index * burstIntervalMs,
    }));
    // The first note to leave is drawn last, on top of those that wait.
    setAnimations(current => [...added].reverse().concat(current));
  }

  const endAnimation = useCallback(
    (id: number) => setAnimations(current => current.filter(animation => animation.id !== id)),
    [],
  );
  return {animations, startAnimations, endAnimation};
}

interface FlyingNoteProps {
  animation: NoteAnimation;
  noteKobo: number;
  width: number;
  onEnd: (id: number) => void;
}

export const AnimatedNote = memo(function FlyingNoteView({
  animation,
  noteKobo,
  width,
  onEnd,
}: FlyingNoteProps) {
  const {id, start, drift, delayMs} = animation;
  const {width: windowWidth, height: windowHeight} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = {
      duration: isMotionReduced ? fadeDurationMs : animationDurationMs,
      easing: Easing.out(Easing.quad),
      reduceMotion: ReduceMotion.Never,
    };
    progress.value = withDelay(
      delayMs,
      withTiming(1, timing, () => scheduleOnRN(onEnd, id)),
    );
  }, [progress, id, delayMs, isMotionReduced, onEnd]);

  const animatedStyle = useAnimatedStyle(() => {
    if (isMotionReduced) {
      return {opacity: 1 - progress.value};
    }
    const endX = start.x * 2 + drift * windowWidth;
    const mix = (from: number, to: number) => interpolate(progress.value, [0, 1], [from, to]);
    return {
      transform: [
        {translateX: mix(start.x, endX)},
        {translateY: mix(start.y, -0.75 * windowHeight)},
        {rotate: `${mix(start.x / 10, endX / 2)}deg`},
        {scale: mix(1, 0.25)},
      ],
    };
  });

  return (
    <Animated.View testID="flying-note" style={[styles.note, animatedStyle]}>
      <GiftNote amountKobo={noteKobo} width={width} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  note: {position: 'absolute', pointerEvents: 'none'},
});
