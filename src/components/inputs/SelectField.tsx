import {Keyboard, StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {controlHeight, radii, spacing} from '../../constants/layout';
import {Touchable} from '../buttons/Touchable';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {FieldError} from './FieldError';

interface SelectFieldProps {
  label: string;
  value: string;
  icon: IconComponent;
  error?: string;
  onPress: () => void;
}

/** Looks like a TextField, for a value that is chosen in a sheet. */
export function SelectField({label, value, icon, error, onPress}: SelectFieldProps) {
  function openSheet() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <Text weight="semibold">{label}</Text>
      <Touchable aria-label={`${label}: ${value}`} onPress={openSheet} style={styles.control}>
        <Text variant="bodyLarge" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon icon={icon} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  control: {
    minHeight: controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  value: {flex: 1},
});
