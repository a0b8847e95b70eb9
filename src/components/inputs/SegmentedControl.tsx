import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {minTouchSize, radii, shadows, spacing} from '../../constants/layout';
import {Text} from '../text/Text';
import {Touchable} from '../buttons/Touchable';

interface SegmentedControlProps<Value> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  isOnDark?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnDark,
}: SegmentedControlProps<Value>) {
  const unselectedColor = isOnDark ? 'textOnDark' : 'textSecondary';
  return (
    <View role="tablist" style={[styles.track, isOnDark && styles.trackOnDark]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                weight="semibold"
                align="center"
                color={isSelected ? 'textPrimary' : unselectedColor}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted},
  trackOnDark: {backgroundColor: colors.surfaceOnDark},
  target: {flex: 1, minHeight: minTouchSize, padding: spacing.xs},
  segment: {flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill},
  selected: {backgroundColor: colors.surface, boxShadow: shadows.card},
});
