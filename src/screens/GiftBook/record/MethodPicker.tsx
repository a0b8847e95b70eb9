import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import type {IconComponent} from '../../../constants/icons';
import {radii, spacing} from '../../../constants/layout';
import {useIsLargeText} from '../../../utils/useIsLargeText';

interface MethodPickerProps<Method> {
  options: {value: Method; label: string; icon: IconComponent}[];
  value: Method;
  onChange: (method: Method) => void;
}

export function MethodPicker<Method extends string>({
  options,
  value,
  onChange,
}: MethodPickerProps<Method>) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <Text weight="semibold">{t('giftBook.record.method')}</Text>
      <View role="radiogroup" aria-label={t('giftBook.record.method')} style={styles.tiles}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              isLargeText && styles.wideTile,
              option.value === value && styles.selected,
            ]}>
            <Icon icon={option.icon} />
            <Text variant="caption" weight="semibold">
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    minWidth: 47,
    paddingHorizontal: 2,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderButton,
    borderRadius: radii.control,
  },
  wideTile: {minWidth: '40%'},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
});
