import {memo, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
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
import {GiftNote} from '../../../components/graphics/GiftNote';
import {canvasLayout} from './canvasLayout';
import type {FallingNote} from './useFallingNotes';

const fallDurationMs = 2400;
const layerWidth = canvasLayout.width - canvasLayout.margin - canvasLayout.qrPanelWidth;
const startY = -200;
const endY = canvasLayout.height + 40;

interface FallingNotesProps {
  notes: FallingNote[];
  onFinish: (id: number) => void;
}

export function FallingNotes({notes, onFinish}: FallingNotesProps) {
  return notes.map(note => <AnimatedNote key={note.id} {...note} onFinish={onFinish} />);
}

function pickNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

function pickTrajectory() {
  return {
    width: pickNumber(48, 90),
    x: pickNumber(120, layerWidth - 200),
    drift: pickNumber(-100, 100),
    angle: pickNumber(-60, 60),
    spin: pickNumber(-280, 280),
  };
}

const AnimatedNote = memo(function AnimatedNoteView({
  id,
  amountKobo,
  delayMs,
  onFinish,
}: FallingNote & Pick<FallingNotesProps, 'onFinish'>) {
  const isMotionReduced = useReducedMotion();
  const [{width, x, drift, angle, spin}] = useState(pickTrajectory);
  const progress = useSharedValue(0);

  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const fall = withTiming(1, {duration: fallDurationMs, easing: Easing.linear, reduceMotion});
    progress.value = withDelay(delayMs, fall, reduceMotion);
    const timer = setTimeout(() => onFinish(id), delayMs + fallDurationMs);
    return () => clearTimeout(timer);
  }, [id, delayMs, onFinish, progress]);

  // With reduced motion the note stays near the top, and fades in and out.
  const animatedStyle = useAnimatedStyle(() => {
    const distance = isMotionReduced ? 0.19 : progress.value;
    return {
      opacity: interpolate(progress.value, [0, 0.06, 0.94, 1], [0, 1, 1, 0]),
      transform: [
        {translateX: x + drift * distance},
        {translateY: startY + (endY - startY) * distance},
        {rotate: `${angle + spin * distance}deg`},
      ],
    };
  });

  return (
    <Animated.View testID="falling-note" style={[styles.note, animatedStyle]}>
      <GiftNote amountKobo={amountKobo} width={width} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  note: {position: 'absolute'},
});
