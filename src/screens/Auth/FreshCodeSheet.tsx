import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSendCode, useVerifyFreshCode} from '../../api/auth';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ErrorNotice} from '../../components/indicators/Notice';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {useSession} from '../../context/services';
import type {PendingCode} from '../../db/pendingCode';
import {CodeDestination} from './CodeDestination';
import {CodeForm} from './CodeForm';

interface FreshCodeSheetProps {
  /** Runs after the sheet has closed. */
  onFinished: (isVerified: boolean) => void;
  onClose: () => void;
}

/** Sends a code to one of the user's own contacts and verifies it. */
export function FreshCodeSheet({onFinished, onClose}: FreshCodeSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const verifyFreshCode = useVerifyFreshCode();
  const [pendingCode, setPendingCode] = useState<PendingCode>();
  const recordSend = (contact: Schemas['Contact']) => setPendingCode({contact, sentAt: Date.now()});

  async function verifyCode(verification: Schemas['CodeVerification']) {
    await verifyFreshCode.mutateAsync(verification);
    overlay.close(() => onFinished(true));
  }

  function dismissSheet() {
    if (!verifyFreshCode.isPending) {
      overlay.close(() => onFinished(verifyFreshCode.isSuccess));
    }
  }

  return (
    <Sheet overlay={overlay} title={t('auth.freshCode.title')} onDismiss={dismissSheet}>
      {pendingCode ? (
        <View>
          <CodeDestination
            contact={pendingCode.contact}
            onChange={() => setPendingCode(undefined)}
          />
          <CodeForm
            {...pendingCode}
            onResent={() => recordSend(pendingCode.contact)}
            verifyCode={verifyCode}
          />
        </View>
      ) : (
        <ContactChoice onCodeSent={recordSend} />
      )}
    </Sheet>
  );
}

function ContactChoice({onCodeSent}: {onCodeSent: (contact: Schemas['Contact']) => void}) {
  const {t} = useTranslation();
  const {phone, email} = useSession(state => state.session?.user) ?? {};
  const sendCode = useSendCode();
  const [errorMessage, setErrorMessage] = useState<string>();
  const options = [
    {field: 'phone', address: phone, icon: MessageSquare},
    {field: 'email', address: email, icon: Mail},
  ] as const;

  function requestCode(contact: Schemas['Contact']) {
    setErrorMessage(undefined);
    sendCode.mutate(contact, {
      onSuccess: () => onCodeSent(contact),
      onError: ({message}) => setErrorMessage(message),
    });
  }

  return (
    <>
      <View style={styles.reason}>
        <IconBadge icon={ShieldCheck} size={48} />
        <Text color="textSecondary" style={styles.reasonText}>
          {t('auth.freshCode.reason')}
        </Text>
      </View>
      <ErrorNotice message={errorMessage} />
      {options
        .filter(({address}) => address)
        .map(({field, address, icon}, index) => (
          <Button
            key={field}
            label={t(`auth.freshCode.send.${field}`)}
            icon={icon}
            variant={index === 0 ? 'primary' : 'outline'}
            isDisabled={sendCode.isPending}
            isLoading={sendCode.isPending && field in sendCode.variables}
            onPress={() => requestCode({[field]: address})}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  reason: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs},
  reasonText: {flex: 1},
});
