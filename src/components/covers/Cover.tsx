import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {contentWidthStyle, radii, screenPadding, spacing} from '../../constants/layout';
import {createEventTheme, type Branding} from '../../constants/themes';
import {useDevice} from '../../context/services';
import {CoverArt} from './CoverArt';

interface CoverProps {
  branding: Branding;
  minHeight: number;
  /** Chips, buttons or a Header, shown over the art. */
  top?: ReactNode;
  /** Extends under the status bar, for a Screen with `isFullBleed`. */
  isFullBleed?: boolean;
  /** Shows only the theme's background, for children that have art of their own. */
  isPlain?: boolean;
  tileSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** An event's photo or pattern, with its children on a scrim that keeps white text readable. */
export function Cover({
  branding,
  minHeight,
  top,
  isFullBleed,
  isPlain,
  tileSize,
  style,
  children,
}: PropsWithChildren<CoverProps>) {
  const {Gradient} = useDevice();
  const insets = useSafeAreaInsets();
  const {background} = createEventTheme(branding.themeColor);
  const transparent = `${background}00`;
  const nearlyOpaque = `${background}EB`;

  return (
    <View
      style={[
        styles.cover,
        isFullBleed && styles.fullBleed,
        {minHeight, backgroundColor: background},
        style,
      ]}>
      {!isPlain && <CoverArt branding={branding} tileSize={tileSize} />}
      {isFullBleed && (
        <Gradient colors={[nearlyOpaque, transparent]} style={styles.statusBarScrim} />
      )}
      <View style={[styles.top, isFullBleed ? {paddingTop: insets.top} : styles.cardTop]}>
        {top}
      </View>
      <View>
        <Gradient colors={[transparent, nearlyOpaque]} style={styles.fade} />
        <Gradient colors={[nearlyOpaque, background]} />
        <View style={[styles.content, isFullBleed && styles.fullBleedContent]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    justifyContent: 'space-between',
    gap: spacing.xl,
    borderRadius: radii.cover,
    overflow: 'hidden',
  },
  fullBleed: {borderTopLeftRadius: 0, borderTopRightRadius: 0},
  statusBarScrim: {position: 'absolute', top: 0, left: 0, right: 0, height: 84},
  top: {zIndex: 1},
  cardTop: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  fade: {position: 'absolute', top: -64, left: 0, right: 0, height: 64},
  content: {gap: 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  fullBleedContent: {...contentWidthStyle, paddingHorizontal: screenPadding},
});
