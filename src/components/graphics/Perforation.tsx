import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';

const notchSize = 28;

/** The tear line across a pass. iOS cannot dash a border on one side, so it is drawn. */
export function Perforation({notchColor}: {notchColor: string}) {
  const notch = <View style={[styles.notch, {backgroundColor: notchColor}]} />;
  return (
    <View aria-hidden style={styles.perforation}>
      {notch}
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.borderButton}
            strokeWidth={2}
            strokeDasharray="6 6"
          />
        </Svg>
      </View>
      {notch}
    </View>
  );
}

const styles = StyleSheet.create({
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: -notchSize / 2,
  },
  notch: {width: notchSize, height: notchSize, borderRadius: radii.pill},
  line: {flex: 1},
});
