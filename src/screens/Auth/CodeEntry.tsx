import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {illustrations} from '../../assets/illustrations';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {CodeDestination} from './CodeDestination';
import {CodeForm, type CodeFormProps} from './CodeForm';
import {usePendingCode} from './pendingCode';

/** Below this height the illustration would push the input under the keyboard. */
const minIllustratedHeight = 700;

interface CodeEntryProps extends Pick<CodeFormProps, 'contact' | 'verifyCode'> {
  /** What to do when no code arrives. */
  hint?: string;
}

/** The screen on which a user enters the code that was sent to `contact`. */
export function CodeEntry({contact, verifyCode, hint}: CodeEntryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const {sentAt, recordResend, removePendingCode} = usePendingCode(contact);

  return (
    <Screen header={<Header />}>
      <ScrollContent style={styles.content}>
        {height >= minIllustratedHeight && (
          <Image
            aria-hidden
            source={illustrations.code}
            resizeMode="contain"
            style={styles.illustration}
          />
        )}
        <View>
          <Text role="heading" variant="displayLarge" align="center">
            {t('auth.code.title')}
          </Text>
          <CodeDestination contact={contact} onChange={navigation.goBack} />
        </View>
        <CodeForm
          contact={contact}
          sentAt={sentAt}
          onResent={recordResend}
          verifyCode={verification => verifyCode(verification).then(removePendingCode)}
        />
        {hint && (
          <Text variant="caption" color="textSecondary" align="center">
            {hint}
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingTop: 0},
  illustration: {width: '100%', height: 168},
});
