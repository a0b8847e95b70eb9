import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import {minTouchSize, radii} from '../../constants/layout';
import {useButtonAppearance, type ButtonStateProps} from '../buttons/buttonAppearance';
import {Icon} from '../graphics/Icon';
import {Touchable} from '../buttons/Touchable';

interface ToggleProps extends ButtonStateProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({label, value, onChange, ...state}: ToggleProps) {
  const {isPressDisabled} = useButtonAppearance('primary', state);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isPressDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isPressDisabled && styles.disabled]}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>{value && <Icon icon={Check} size={14} />}</View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: minTouchSize, justifyContent: 'center'},
  disabled: {opacity: 0.5},
  track: {width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong},
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
