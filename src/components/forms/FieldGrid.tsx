import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../constants/layout';

interface FieldGridProps {
  /** The width that a field needs at the default text size. */
  minFieldWidth?: number;
}

/** Lays short fields out in two columns, or in one where two do not fit. */
export function FieldGrid({minFieldWidth = 130, children}: PropsWithChildren<FieldGridProps>) {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, {flexBasis}]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
