import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import type {Failure} from './resultAppearance';

export function Advice({title, message}: {title: string; message: string}) {
  return (
    <View style={styles.advice}>
      <Text variant="title" color="textOnDark">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textOnDarkSecondary">
        {message}
      </Text>
    </View>
  );
}

export function FailureAdvice({kind}: Failure) {
  const {t} = useTranslation();
  return kind === 'not_saved' ? (
    <Advice
      title={t('scanner.result.notSavedTitle')}
      message={t('scanner.result.notSavedAdvice')}
    />
  ) : (
    <Advice
      title={t('scanner.link.otherEventTitle')}
      message={t('scanner.link.otherEventAdvice')}
    />
  );
}

const styles = StyleSheet.create({
  advice: {gap: spacing.xs, paddingVertical: spacing.xs},
});
