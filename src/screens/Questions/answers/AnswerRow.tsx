import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/text/Text';

interface AnswerRowProps {
  label: string;
  answer: string | undefined;
  isOnDark?: boolean;
}

/** An answer under its question or its author. Neither is truncated. */
export function AnswerRow({label, answer, isOnDark}: AnswerRowProps) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="caption" color={isOnDark ? 'textOnDarkSecondary' : 'textSecondary'}>
        {label}
      </Text>
      <Text
        weight={answer ? 'semibold' : 'regular'}
        color={isOnDark ? 'textOnDark' : 'textPrimary'}>
        {answer || t('questions.unanswered')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: 10},
});
