import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/buttons/Touchable';
import {Icon} from '../../../components/graphics/Icon';
import {FieldError} from '../../../components/inputs/FieldError';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {minTouchSize, spacing} from '../../../constants/layout';

interface ChoiceFieldProps {
  label: string;
  choices: string[];
  /** Empty while nothing is chosen. One that is no longer among `choices` is still shown. */
  value: string;
  isOptional: boolean;
  error?: string;
  isOnDark?: boolean;
  onChange: (value: string) => void;
}

/** Pills of which one can be chosen. Pressing the chosen one clears an optional field. */
export function ChoiceField({
  label,
  choices,
  value,
  isOptional,
  error,
  isOnDark,
  onChange,
}: ChoiceFieldProps) {
  const {t} = useTranslation();
  const textColor = isOnDark ? 'textOnDark' : 'textPrimary';
  const shownChoices = value === '' || choices.includes(value) ? choices : [...choices, value];

  function renderChoice(choice: string) {
    const isSelected = choice === value;
    return (
      <Touchable
        key={choice}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(isSelected && isOptional ? '' : choice)}
        style={[
          styles.pill,
          isOnDark && styles.pillOnDark,
          isSelected && (isOnDark ? styles.selectedOnDark : styles.selected),
        ]}>
        {isSelected && <Icon icon={Check} size={15} />}
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'textPrimary' : textColor}
          style={styles.choice}>
          {choice}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <Text weight="semibold" color={textColor}>
        {label}
        {isOptional && (
          <Text color={isOnDark ? 'textOnDarkSecondary' : 'textSecondary'}>
            {' '}
            {t('common.optional')}
          </Text>
        )}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {shownChoices.map(renderChoice)}
      </View>
      <FieldError message={error} isOnDark={isOnDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pill: {
    minWidth: minTouchSize,
    maxWidth: '100%',
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: minTouchSize / 2,
  },
  pillOnDark: {borderColor: colors.borderButtonOnDark},
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  selectedOnDark: {borderColor: colors.surface, backgroundColor: colors.surface},
  choice: {flexShrink: 1},
});
