import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import type {Schemas} from '../../api/types';
import {illustrations} from '../../assets/illustrations';
import {Button} from '../../components/buttons/Button';
import {FieldError} from '../../components/inputs/FieldError';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {FormError} from '../../components/forms/FormError';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Text} from '../../components/text/Text';
import {TextButton} from '../../components/buttons/TextButton';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {typography} from '../../constants/typography';
import {formatPhone} from '../../utils/text';
import {CodeTimer} from './CodeTimer';

const codeLength = 6;
/** Below this height the illustration would push the input under the keyboard. */
const minIllustratedHeight = 700;

interface CodeEntryProps {
  contact: Schemas['Contact'];
  verifyCode: (verification: Schemas['CodeVerification']) => Promise<unknown>;
}

/** The screen on which a user enters the code that was sent to `contact`. */
export function CodeEntry({contact, verifyCode}: CodeEntryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const form = useForm({defaultValues: {code: ''}});
  const {field, fieldState} = useController({control: form.control, name: 'code'});
  const submitForm = createSubmitHandler(form, ({code}) => verifyCode({...contact, code}));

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
          <View style={styles.destination}>
            <Text color="textSecondary" align="center">
              {t('auth.code.sentTo')}{' '}
              <Text weight="semibold">
                {contact.phone ? formatPhone(contact.phone) : contact.email}
              </Text>
            </Text>
            <TextButton label={t('auth.code.change')} onPress={navigation.goBack} />
          </View>
        </View>
        <OtpInput
          numberOfDigits={codeLength}
          type="numeric"
          focusColor={colors.textBrand}
          onTextChange={field.onChange}
          onFilled={submitForm}
          textInputProps={{'aria-label': t('auth.code.label')}}
          textProps={{allowFontScaling: false}}
          theme={{
            containerStyle: styles.digits,
            pinCodeContainerStyle: styles.digit,
            filledPinCodeContainerStyle: styles.filledDigit,
            focusedPinCodeContainerStyle: styles.focusedDigit,
            pinCodeTextStyle: styles.digitText,
          }}
        />
        <FieldError message={fieldState.error?.message} align="center" />
        <FormError control={form.control} />
        <CodeTimer contact={contact} />
        <Button
          label={t('common.continue')}
          isDisabled={field.value.length < codeLength}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xs, paddingTop: 0},
  illustration: {width: '100%', height: 168},
  destination: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  digits: {gap: spacing.sm},
  digit: {flex: 1, height: 60, borderColor: colors.borderStrong, borderRadius: radii.control},
  filledDigit: {backgroundColor: colors.primarySubtle},
  focusedDigit: {borderWidth: 2},
  digitText: {...typography.headingMedium, color: colors.textPrimary},
});
