import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {contentWidthStyle, screenPadding, spacing} from '../../constants/layout';
import {ErrorScrollView} from './ErrorScrollView';
import {useRefreshControl} from './useRefreshControl';

interface ScrollContentProps {
  /** Shown above the content at full width, without padding, and under the status bar. */
  cover?: ReactNode;
  /** Receives the vertical scroll offset of content that has a `cover`. */
  onCoverScroll?: (offset: number) => void;
  isRefreshable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling, padded body of a Screen. */
export function ScrollContent({
  cover,
  onCoverScroll,
  isRefreshable,
  style,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  const refreshControl = useRefreshControl();
  const insets = useSafeAreaInsets();
  const [isUnderStatusBar, setIsUnderStatusBar] = useState(false);

  function trackScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsUnderStatusBar(nativeEvent.contentOffset.y > insets.top);
    onCoverScroll?.(nativeEvent.contentOffset.y);
  }

  return (
    <>
      <ErrorScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={isRefreshable ? refreshControl : undefined}
        onScroll={cover ? trackScroll : undefined}
        scrollEventThrottle={50}
        contentContainerStyle={styles.container}>
        {cover}
        <View style={[styles.content, style]}>{children}</View>
      </ErrorScrollView>
      {isUnderStatusBar && <View style={[styles.statusBarBackdrop, {height: insets.top}]} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusBarBackdrop: {position: 'absolute', width: '100%', backgroundColor: colors.surfaceDark},
  container: {flexGrow: 1},
  content: {
    ...contentWidthStyle,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
