import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/layout';

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm},
  cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
