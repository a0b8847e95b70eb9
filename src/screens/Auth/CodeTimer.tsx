import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSendCode} from '../../api/auth';
import {Icon} from '../../components/graphics/Icon';
import {ErrorNotice} from '../../components/indicators/Notice';
import {Text} from '../../components/text/Text';
import {TextButton} from '../../components/buttons/TextButton';
import {showSuccessToast} from '../../components/overlays/Toast';
import type {PendingCode} from '../../db/pendingCode';
import {formatCountdown} from '../../utils/dates';
import {useCurrentTime} from '../../utils/useCurrentTime';

export const codeLifetimeSeconds = 600;
const resendIntervalSeconds = 30;

export interface CodeTimerProps extends PendingCode {
  onResent: () => void;
}

/** The time left on a code, and the button that sends another. */
export function CodeTimer({contact, sentAt, onResent}: CodeTimerProps) {
  const {t} = useTranslation();
  const sendCode = useSendCode();
  const [errorMessage, setErrorMessage] = useState<string>();
  const elapsedSeconds = Math.max(0, Math.round((useCurrentTime(1000) - sentAt) / 1000));
  const secondsToExpiry = codeLifetimeSeconds - elapsedSeconds;
  const secondsToResend = resendIntervalSeconds - elapsedSeconds;

  function restartTimer() {
    onResent();
    showSuccessToast(t('auth.code.resent'));
  }

  function resendCode() {
    setErrorMessage(undefined);
    sendCode.mutate(contact, {
      onSuccess: restartTimer,
      onError: ({message}) => setErrorMessage(message),
    });
  }

  return (
    <>
      <ErrorNotice message={errorMessage} />
      <View style={styles.row}>
        <Icon icon={Timer} size={16} color="textSecondary" />
        <Text color="textSecondary" isNumeric style={styles.expiry}>
          {secondsToExpiry > 0
            ? t('auth.code.expiresIn', {duration: formatCountdown(secondsToExpiry)})
            : t('auth.code.expired')}
        </Text>
        <TextButton
          label={
            secondsToResend > 0
              ? t('auth.code.resendIn', {duration: formatCountdown(secondsToResend)})
              : t('auth.code.resend')
          }
          isDisabled={secondsToResend > 0 || sendCode.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  expiry: {flex: 1},
});
