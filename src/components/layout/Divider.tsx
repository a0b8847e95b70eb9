import {Children, Fragment, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';

export function Divider({isOnDark}: {isOnDark?: boolean}) {
  return <View style={[styles.line, isOnDark && styles.lineOnDark]} />;
}

/** Stacks its children with a Divider between each pair. */
export function DividedRows({isOnDark, children}: PropsWithChildren<{isOnDark?: boolean}>) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isOnDark={isOnDark} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {height: 1, backgroundColor: colors.border},
  lineOnDark: {backgroundColor: colors.borderOnDark},
});
