import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {createSubmitHandler} from '../../components/forms/createSubmitHandler';
import {FormError} from '../../components/forms/FormError';
import {FieldError} from '../../components/inputs/FieldError';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {typography} from '../../constants/typography';
import {CodeTimer, type CodeTimerProps} from './CodeTimer';

const codeLength = 6;

export interface CodeFormProps extends CodeTimerProps {
  verifyCode: (verification: Schemas['CodeVerification']) => Promise<unknown>;
}

/** The digits, timer and button for a code that was sent to `contact`. */
export function CodeForm({contact, sentAt, onResent, verifyCode}: CodeFormProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: {code: ''}});
  const {field, fieldState} = useController({control: form.control, name: 'code'});
  const submitForm = createSubmitHandler(form, ({code}) => verifyCode({...contact, code}));

  return (
    <View style={styles.form}>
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
      <CodeTimer contact={contact} sentAt={sentAt} onResent={onResent} />
      <Button
        label={t('common.continue')}
        isDisabled={field.value.length < codeLength}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: spacing.xs},
  digits: {gap: spacing.sm},
  digit: {flex: 1, height: 60, borderColor: colors.borderStrong, borderRadius: radii.control},
  filledDigit: {backgroundColor: colors.primarySubtle},
  focusedDigit: {borderWidth: 2},
  digitText: {...typography.headingMedium, color: colors.textPrimary},
});
