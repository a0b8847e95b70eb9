import {useEffect, type PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type {Schemas} from '../../api/types';
import {colors} from '../../constants/colors';
import {useDevice} from '../../context/services';
import type {GiftHighlight} from './useGiftHighlight';

const gradientColors = [colors.accent, colors.primary];

interface GiftHighlightCardProps {
  highlight?: GiftHighlight;
  giftStyle: Schemas['GiftStyle'];
  radius: number;
  style: StyleProp<ViewStyle>;
}

/** The latest gift's card. Each new `highlight` springs in, or fades in the calm style. */
export function GiftHighlightCard({
  highlight,
  giftStyle,
  radius,
  style,
  children,
}: PropsWithChildren<GiftHighlightCardProps>) {
  const {Gradient} = useDevice();
  const isMotionReduced = useReducedMotion();
  const isCalm = giftStyle === 'calm';
  const scale = useSharedValue(1);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.value,
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    if (highlight && (isMotionReduced || isCalm)) {
      const duration = isMotionReduced ? 150 : 600;
      opacity.value = 0;
      opacity.value = withTiming(1, {duration, reduceMotion: ReduceMotion.Never});
    } else if (highlight) {
      scale.value = 0.9;
      scale.value = withSpring(1, {damping: 16, stiffness: 180, mass: 1});
    }
  }, [highlight, isCalm, isMotionReduced, opacity, scale]);

  return (
    <Animated.View testID="latest-gift" style={[style, animatedStyle]}>
      <View style={[styles.background, {borderRadius: radius}]}>
        {!isCalm && <Gradient colors={gradientColors} direction="horizontal" />}
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.accentSubtle,
  },
});
