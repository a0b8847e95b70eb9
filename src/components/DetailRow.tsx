import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {minTouchSize, spacing} from '../constants/layout';
import {FieldError} from './FieldError';
import {Icon, type IconComponent} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface DetailRowProps {
  label: string;
  icon?: IconComponent;
  value?: string;
  /** Shown while `value` is empty. */
  placeholder?: string;
  /** A control in place of `value`. */
  control?: ReactNode;
  error?: string;
  onPress?: () => void;
}

/** A label and its value on one line of a Card. */
export function DetailRow({
  label,
  icon,
  value,
  placeholder,
  control,
  error,
  onPress,
}: DetailRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color="textBrand" size={18} />}
      <Text color="textSecondary" style={control ? styles.fill : styles.label}>
        {label}
      </Text>
      {control ?? (
        <Text
          weight={value ? 'semibold' : 'regular'}
          color={value ? 'textPrimary' : 'textSecondary'}
          align="right"
          numberOfLines={onPress ? 2 : undefined}
          style={styles.fill}>
          {value || placeholder}
        </Text>
      )}
      {onPress && !value && <Icon icon={ChevronRight} color="textSecondary" size={16} />}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.row, control ? styles.controlRow : null]}>{content}</View>
      )}
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  controlRow: {paddingVertical: 2},
  label: {maxWidth: '60%'},
  fill: {flex: 1},
  error: {marginBottom: spacing.sm},
});
