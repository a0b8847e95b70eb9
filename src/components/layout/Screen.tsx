import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type PropsWithChildren, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {useStatusBarStyle} from './useStatusBarStyle';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Drawn behind everything, including the safe areas. */
  backdrop?: ReactNode;
  /** Replaces the white background and makes the status bar light. */
  darkBackground?: string;
  /** Lets a cover extend under a light status bar. The content then applies the top inset itself. */
  isFullBleed?: boolean;
  statusBarStyle?: 'light' | 'dark';
}

/** The root of every screen: safe areas, status bar and keyboard avoidance. */
export function Screen({
  header,
  footer,
  backdrop,
  darkBackground,
  isFullBleed,
  statusBarStyle = darkBackground || isFullBleed ? 'light' : 'dark',
  children,
}: PropsWithChildren<ScreenProps>) {
  const insets = useSafeAreaInsets();
  useStatusBarStyle(statusBarStyle);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: darkBackground ?? colors.surface,
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {backdrop}
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {
    ...contentWidthStyle,
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingVertical: spacing.sm,
  },
});
