import Check from 'lucide-react-native/icons/check';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import {memo, useState} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import type {Schemas} from '../../../api/types';
import {GiftNote} from '../../../components/graphics/GiftNote';
import {Icon} from '../../../components/graphics/Icon';
import {Sparkle} from '../../../components/graphics/Sparkle';
import {colors} from '../../../constants/colors';
import {contentWidthStyle, radii, shadows} from '../../../constants/layout';
import {createEventTheme} from '../../../constants/themes';
import {AnimatedNote, type NoteAnimation, type Offset} from './AnimatedNote';
import {TopNote} from './TopNote';

const maxNoteWidth = 180;
/** The halo's diameter in note widths. */
const haloScale = 2.45;
/** From the back of the stack to the front. */
const fanAngles = [-22, 22, -10, 10];
const noteAmountsKobo = [20_000, 50_000, 100_000, 500_000];

interface NoteSwipeAreaProps {
  stack: Schemas['NoteStack'];
  remainingCount: number;
  animations: NoteAnimation[];
  onThrow: (start?: Offset) => void;
  onAnimationEnd: (id: number) => void;
}

/** The fanned stack and the notes in the air, scaled to the height that is available. */
export function NoteSwipeArea({
  stack,
  remainingCount,
  animations,
  onThrow,
  onAnimationEnd,
}: NoteSwipeAreaProps) {
  const [noteWidth, setNoteWidth] = useState(maxNoteWidth);
  const {noteKobo} = stack;
  const visibleAngles = fanAngles.filter((_, index) => fanAngles.length - index < remainingCount);

  return (
    <View
      style={styles.area}
      onLayout={({nativeEvent}) =>
        setNoteWidth(Math.min(maxNoteWidth, nativeEvent.layout.height / haloScale))
      }>
      <Halo size={noteWidth * haloScale} themeColor={stack.event.themeColor} />
      <Sparkle size={20} color="accent" top="6%" left="10%" />
      <Sparkle size={28} color="primary" top="11%" right="8%" />
      <Sparkle size={16} color="accent" bottom="12%" left="6%" />
      <Sparkle size={20} color="primary" bottom="8%" right="7%" />
      {visibleAngles.map(angle => (
        <View key={angle} style={[styles.fannedNote, buildFanStyle(angle, noteWidth)]}>
          <GiftNote amountKobo={noteKobo} width={noteWidth} />
        </View>
      ))}
      {remainingCount > 0 ? (
        <>
          <View style={[styles.layer, {transform: [{translateY: -noteWidth * 1.05}]}]}>
            <Icon icon={ChevronsUp} color="accent" size={30} />
          </View>
          <TopNote noteKobo={noteKobo} width={noteWidth} onThrow={onThrow} />
        </>
      ) : (
        <Medallion size={noteWidth} />
      )}
      {animations.map(animation => (
        <AnimatedNote
          key={animation.id}
          animation={animation}
          noteKobo={noteKobo}
          width={noteWidth}
          onEnd={onAnimationEnd}
        />
      ))}
    </View>
  );
}

function buildFanStyle(angle: number, noteWidth: number): ViewStyle {
  return {
    transform: [{translateX: (angle / 70) * noteWidth}, {rotate: `${angle}deg`}, {scale: 0.86}],
  };
}

/** Replaces the empty stack: a tick in a ring of small notes. */
function Medallion({size}: {size: number}) {
  return (
    <View style={[styles.medallion, {width: size, height: size}]}>
      {[...noteAmountsKobo, ...noteAmountsKobo].map((amountKobo, index) => (
        <GiftNote
          key={index}
          amountKobo={amountKobo}
          width={size / 5}
          style={[
            styles.layer,
            {transform: [{rotate: `${22.5 + index * 45}deg`}, {translateY: -0.86 * size}]},
          ]}
        />
      ))}
      <Icon icon={Check} size={size / 2} />
    </View>
  );
}

const Halo = memo(function HaloView({
  size,
  themeColor,
}: {
  size: number;
  themeColor: Schemas['ThemeColor'];
}) {
  const {base, light} = createEventTheme(themeColor);
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" fill="none">
        <Circle
          r={97}
          stroke={light}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={[0.1, 8.365]}
        />
        <Circle r={90} stroke={base} />
        <Circle r={77} stroke={base} strokeWidth={14} strokeDasharray={[2.4, 5.663]} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  area: {...contentWidthStyle, flex: 1, alignItems: 'center', justifyContent: 'center'},
  layer: {position: 'absolute', pointerEvents: 'none'},
  fannedNote: {position: 'absolute', borderRadius: radii.badge, boxShadow: shadows.floating},
  medallion: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
