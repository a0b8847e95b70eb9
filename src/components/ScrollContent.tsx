import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {contentWidthStyle, screenPadding, spacing} from '../constants/layout';
import {useRefreshControl} from './useRefreshControl';

interface ScrollContentProps {
  /** Shown above the content at full width, without padding. */
  cover?: ReactNode;
  isRefreshable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling, padded body of a Screen. */
export function ScrollContent({
  cover,
  isRefreshable,
  style,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={isRefreshable ? refreshControl : undefined}
      contentContainerStyle={styles.container}>
      {cover}
      <View style={[styles.content, style]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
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
