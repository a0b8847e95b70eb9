import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {Icon} from '../../components/graphics/Icon';
import {Sparkle} from '../../components/graphics/Sparkle';
import {colors, tones, type ColorName, type Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import type {PaymentOutcome} from './paymentOutcome';

const size = 128;
const rotationDurationMs = 6000;

const appearances: Record<PaymentOutcome, {icon: IconComponent; tone: Tone; ringColor: ColorName}> =
  {
    checking: {icon: Lock, tone: 'brand', ringColor: 'primary'},
    unconfirmed: {icon: Clock, tone: 'warning', ringColor: 'accent'},
    unfinished: {icon: Clock, tone: 'neutral', ringColor: 'borderButton'},
    declined: {icon: X, tone: 'error', ringColor: 'borderButton'},
    returned: {icon: Undo2, tone: 'warning', ringColor: 'borderButton'},
    refunded: {icon: Undo2, tone: 'warning', ringColor: 'accent'},
    paid: {icon: Check, tone: 'success', ringColor: 'primary'},
  };

/** The outcome's icon inside an adire ring, which rotates while the payment is being checked. */
export function OutcomeBadge({outcome}: {outcome: PaymentOutcome}) {
  const {icon, tone, ringColor} = appearances[outcome];
  const degrees = useSharedValue(0);
  const ringStyle = useAnimatedStyle(() => ({transform: [{rotate: `${degrees.value}deg`}]}));
  const isChecking = outcome === 'checking';

  useEffect(() => {
    degrees.value = isChecking
      ? withRepeat(withTiming(360, {duration: rotationDurationMs, easing: Easing.linear}), -1)
      : 0;
  }, [degrees, isChecking]);

  return (
    <View aria-hidden style={styles.badge}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <Svg width={size} height={size} viewBox="-64 -64 128 128" fill="none">
          <Circle r={38} fill={colors[tones[tone].background]} />
          <Circle
            r={48}
            stroke={colors[ringColor]}
            strokeWidth={10}
            strokeDasharray={buildDashes(48, 3)}
          />
          <Circle
            r={61}
            stroke={colors[ringColor]}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={buildDashes(61, 0.1)}
          />
        </Svg>
      </Animated.View>
      <Icon icon={icon} color={tones[tone].foreground} size={34} />
      {outcome === 'paid' && (
        <>
          <Sparkle size={22} color="accent" top={4} right={-30} />
          <Sparkle size={14} color="primary" top={22} left={-26} />
          <Sparkle size={18} color="accent" bottom={4} left={-16} />
        </>
      )}
    </View>
  );
}

function buildDashes(radius: number, dashLength: number): number[] {
  const dashCount = 32;
  return [dashLength, (2 * Math.PI * radius) / dashCount - dashLength];
}

const styles = StyleSheet.create({
  badge: {
    width: size,
    height: size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
