import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../api/connectivity';
import type {Schemas} from '../../api/types';
import {ErrorNotice, Notice} from '../../components/indicators/Notice';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {TextButton} from '../../components/buttons/TextButton';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import {spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';
import {useVoiceOverAnnouncement} from '../../utils/useVoiceOverAnnouncement';
import {OutcomeBadge} from './OutcomeBadge';
import {PaymentDetails} from './PaymentDetails';
import {isCheckoutClosed, type PaymentOutcome} from './paymentOutcome';

interface PaymentStatusProps {
  outcome: PaymentOutcome;
  payment?: Schemas['Payment'];
}

export function PaymentStatus({outcome, payment}: PaymentStatusProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const title = t(`checkout.titles.${outcome}`);
  const message = t(getMessageKey(outcome, payment));
  useVoiceOverAnnouncement(`${title}. ${message}`);

  return (
    <ScrollContent style={styles.content}>
      <OutcomeBadge outcome={outcome} />
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="displayMedium" align="center">
          {title}
        </Text>
        <Text align="center" color="textSecondary">
          {message}
        </Text>
      </View>
      {payment?.declineReason ? (
        <ErrorNotice message={t('checkout.declineReason', {reason: payment.declineReason})} />
      ) : null}
      {!isOnline && payment?.status !== 'succeeded' && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t('common.offline')}
          message={t('checkout.offlineMessage')}
        />
      )}
      {payment && <PaymentDetails payment={payment} />}
      {payment && <ReceiptLink outcome={outcome} url={payment.receiptUrl} />}
      {!payment && isOnline && outcome === 'checking' && <Skeleton height={204} />}
    </ScrollContent>
  );
}

function getMessageKey(outcome: PaymentOutcome, payment?: Schemas['Payment']) {
  if (payment?.refusalReason) {
    return `checkout.refusals.${payment.refusalReason}` as const;
  }
  if (isCheckoutClosed(payment) && outcome !== 'returned') {
    return 'checkout.messages.closed';
  }
  const kind = payment?.kind;
  if (outcome === 'paid' && (kind === 'top_up' || kind === 'ticket' || kind === 'shop')) {
    return `checkout.messages.${kind}` as const;
  }
  return `checkout.messages.${outcome}` as const;
}

function ReceiptLink({outcome, url}: {outcome: PaymentOutcome; url: string}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();

  function copyLink() {
    sharing.copyText(url);
    showSuccessToast(t('common.linkCopied'));
  }

  if (outcome === 'unconfirmed' || outcome === 'unfinished') {
    return <TextButton icon={Copy} label={t('checkout.actions.copyLink')} onPress={copyLink} />;
  }
  if (outcome === 'paid' || outcome === 'refunded') {
    return (
      <TextButton
        icon={ExternalLink}
        label={t(
          outcome === 'paid' ? 'checkout.actions.viewReceipt' : 'checkout.actions.trackRefund',
        )}
        onPress={() => sharing.openUrl(url).catch(showErrorToast)}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center'},
  texts: {maxWidth: 290, alignSelf: 'center', gap: spacing.xs, marginBottom: spacing.xs},
});
