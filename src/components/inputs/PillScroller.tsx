import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {screenPadding, spacing} from '../../constants/layout';

/** One row of FilterPills that scrolls to the edges of the screen. */
export function PillScroller({children}: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, marginHorizontal: -screenPadding},
  pills: {gap: spacing.sm, paddingHorizontal: screenPadding},
});
