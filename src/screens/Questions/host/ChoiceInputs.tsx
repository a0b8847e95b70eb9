import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {TextButton} from '../../../components/buttons/TextButton';
import {FieldError} from '../../../components/inputs/FieldError';
import {TextField} from '../../../components/inputs/TextField';
import {spacing} from '../../../constants/layout';

const minChoiceCount = 2;
const maxChoiceCount = 10;
const maxChoiceLength = 60;

interface ChoiceInputsProps {
  choices: string[];
  error?: string;
  onChange: (choices: string[]) => void;
}

export function ChoiceInputs({choices, error, onChange}: ChoiceInputsProps) {
  const {t} = useTranslation();
  return (
    <>
      {choices.map((choice, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.input}>
            <TextField
              label={t('questions.form.choice', {number: index + 1})}
              value={choice}
              maxLength={maxChoiceLength}
              onChangeText={text =>
                onChange(choices.map((other, otherIndex) => (otherIndex === index ? text : other)))
              }
            />
          </View>
          {choices.length > minChoiceCount && (
            <View style={styles.removeButton}>
              <IconButton
                icon={X}
                label={t('questions.form.removeChoice', {number: index + 1})}
                onPress={() => onChange(choices.filter((_, otherIndex) => otherIndex !== index))}
              />
            </View>
          )}
        </View>
      ))}
      <FieldError message={error} />
      {choices.length < maxChoiceCount && (
        <TextButton
          label={t('questions.form.addChoice')}
          icon={Plus}
          onPress={() => onChange([...choices, ''])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {flex: 1},
  removeButton: {marginBottom: spacing.xs},
});
