import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {GiftNote} from '../../../components/graphics/GiftNote';
import {radii, shadows} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import type {Offset} from './AnimatedNote';

const releaseDistance = 80;
/** A flick this fast, in points a second, throws the note from any distance. */
const releaseVelocity = 800;

interface TopNoteProps {
  noteKobo: number;
  width: number;
  onThrow: (start?: Offset) => void;
}

/** The note that follows the finger. A swipe up or a tap throws it. */
export function TopNote({noteKobo, width, onThrow}: TopNoteProps) {
  const {t} = useTranslation();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pan = usePanGesture({
    testID: 'note-swipe',
    onUpdate: ({translationX, translationY}) => {
      offsetX.value = translationX;
      offsetY.value = translationY;
    },
    onDeactivate: ({translationX, translationY, velocityY, canceled}) => {
      const isThrown =
        !canceled && (-translationY > releaseDistance || -velocityY > releaseVelocity);
      if (isThrown) {
        scheduleOnRN(onThrow, {x: translationX, y: translationY});
      }
      offsetX.value = isThrown ? 0 : withSpring(0);
      offsetY.value = isThrown ? 0 : withSpring(0);
    },
  });
  const tap = useTapGesture({onActivate: () => scheduleOnRN(onThrow)});
  const gesture = useCompetingGestures(pan, tap);

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.value},
      {translateY: offsetY.value},
      {rotate: `${offsetX.value / 10}deg`},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={t('spray.notes.throwNote')}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={() => onThrow()}
        style={[styles.note, dragStyle]}>
        <GiftNote amountKobo={noteKobo} width={width} label={formatNaira(noteKobo)} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  note: {borderRadius: radii.badge, boxShadow: shadows.floating},
});
