import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {colors} from '../../constants/colors';
import {contentWidthStyle, radii, screenPadding, spacing} from '../../constants/layout';

const slideDistance = 32;
const slideDurationMs = 160;

/** The panel under the viewfinder. It slides in when mounted, and the camera keeps scanning. */
export function BottomPanel({band, children}: PropsWithChildren<{band?: ReactNode}>) {
  const offset = useSharedValue(slideDistance);
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.value}]}));
  useEffect(() => {
    offset.value = withTiming(0, {duration: slideDurationMs});
  }, [offset]);

  return (
    <Animated.View style={[styles.panel, slideStyle]}>
      <ScrollView bounces={false}>
        {band}
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceDarkRaised,
  },
  content: {
    ...contentWidthStyle,
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
