import ScanLine from 'lucide-react-native/icons/scan-line';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSendCode} from '../../api/auth';
import {Button} from '../../components/buttons/Button';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {
  emptyContactValues,
  FormContactField,
  selectContact,
} from '../../components/forms/FormContactField';
import {FormError} from '../../components/forms/FormError';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Text} from '../../components/text/Text';
import {TextButton} from '../../components/buttons/TextButton';
import {Wordmark} from '../../components/graphics/Wordmark';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';
import {useIncomingLink} from '../../navigation/links';
import type {ScreenProps} from '../../navigation/types';
import {useHelpActions} from '../Profile/useHelpActions';
import {useCodeScreenRestoration} from './pendingCode';
import {SignInArtwork} from './SignInArtwork';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {Gradient} = useDevice();
  const sendCode = useSendCode();
  useCodeScreenRestoration('SignInCode');
  useIncomingLink();
  const legalLinks = useHelpActions(['termsUrl', 'privacyUrl']);
  const form = useForm({defaultValues: emptyContactValues});
  const channel = form.watch('channel');
  const submitForm = createSubmitHandler(form, async values => {
    const contact = selectContact(values);
    await sendCode.mutateAsync(contact);
    navigation.navigate('SignInCode', {contact});
  });

  const footer = (
    <>
      <FormContactField control={form.control} onSubmit={submitForm} />
      <FormError control={form.control} />
      {channel === 'phone' && sendCode.error?.code === 'sms_unavailable' && (
        <TextButton
          label={t('auth.useEmail')}
          onPress={() => form.reset({...emptyContactValues, channel: 'email'})}
        />
      )}
      <Button label={t('auth.sendCode')} isLoading={sendCode.isPending} onPress={submitForm} />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`auth.hints.${channel}`)}
      </Text>
      <View style={styles.legalLinks}>
        {legalLinks.map(({label, onPress}) => (
          <TextButton key={label} label={label} onPress={onPress} />
        ))}
      </View>
    </>
  );
  return (
    <Screen
      footer={footer}
      backdrop={<Gradient colors={[colors.primaryMuted, colors.surface]} locations={[0, 0.6]} />}>
      <ScrollContent>
        <View style={styles.topRow}>
          <Wordmark size={30} />
          <Button
            label={t('ushers.scan.entry')}
            icon={ScanLine}
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('ScanGateCode')}
          />
        </View>
        <SignInArtwork />
        <Text role="heading" variant="displayLarge" align="center" style={styles.headline}>
          {t('auth.headline')}
        </Text>
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {t('auth.tagline')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
  headline: {maxWidth: 300, alignSelf: 'center'},
});
