import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconComponent} from '../../constants/icons';
import {minTouchSize, spacing} from '../../constants/layout';
import {useIsLargeText} from '../../utils/useIsLargeText';
import {FieldError} from '../inputs/FieldError';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {Touchable} from '../buttons/Touchable';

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
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText && styles.wrappingRow];
  const fillStyle = isLargeText ? styles.wrappingFill : styles.fill;
  const content = (
    <>
      {icon && <Icon icon={icon} color="textBrand" size={18} />}
      <Text color="textSecondary" style={control ? fillStyle : styles.label}>
        {label}
      </Text>
      {control ?? (
        <Text
          weight={value ? 'semibold' : 'regular'}
          color={value ? 'textPrimary' : 'textSecondary'}
          align="right"
          numberOfLines={onPress ? 2 : undefined}
          style={fillStyle}>
          {value || placeholder}
        </Text>
      )}
      {onPress && !value && <Icon icon={ChevronRight} color="textSecondary" size={16} />}
    </>
  );
  return (
    <View>
      {onPress ? (
        <Touchable onPress={onPress} style={rowStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={[rowStyle, control ? styles.controlRow : null]}>{content}</View>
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
  wrappingRow: {flexWrap: 'wrap', rowGap: 0},
  wrappingFill: {flexGrow: 1, maxWidth: '100%'},
  error: {marginBottom: spacing.sm},
});
