import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoicePill} from '../../../components/inputs/ChoicePill';
import {FieldError} from '../../../components/inputs/FieldError';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';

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
      <ChoicePill
        key={choice}
        label={choice}
        isSelected={isSelected}
        isOnDark={isOnDark}
        onPress={() => onChange(isSelected && isOptional ? '' : choice)}
      />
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
});
