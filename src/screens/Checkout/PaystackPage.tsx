import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {ErrorNotice} from '../../components/indicators/Notice';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {screenPadding, spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';
import type {CheckoutStep} from '../../navigation/types';
import {chooseUrlAction} from './checkoutUrls';

interface PaystackPageProps {
  paymentId: string;
  checkoutUrl: string;
  onExit: (step: CheckoutStep) => void;
}

export function PaystackPage({paymentId, checkoutUrl, onExit}: PaystackPageProps) {
  const {t} = useTranslation();
  const {WebView, sharing} = useDevice();
  const [isLoading, setIsLoading] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const [isBankAppMissing, setIsBankAppMissing] = useState(false);

  function shouldLoadUrl(url: string): boolean {
    const action = chooseUrlAction(url, paymentId);
    if (action.type === 'submit') {
      onExit('submitted');
    } else if (action.type === 'cancel') {
      onExit('closed');
    } else if (action.type === 'openApp') {
      setIsBankAppMissing(false);
      sharing.openUrl(action.appUrl).catch(() => setIsBankAppMissing(true));
    }
    return action.type === 'load';
  }

  function reloadPage() {
    setIsLoading(true);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="error"
          title={t('checkout.loadFailed.title')}
          message={t('checkout.loadFailed.message')}
          action={{label: t('common.retry'), icon: RotateCw, onPress: reloadPage}}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      {isBankAppMissing && (
        <View style={styles.notice}>
          <ErrorNotice message={t('checkout.bankAppMissing')} />
        </View>
      )}
      <WebView
        url={checkoutUrl}
        shouldLoadUrl={shouldLoadUrl}
        onLoadEnd={() => setIsLoading(false)}
        onLoadError={() => setHasFailed(true)}
      />
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator size="large" color={colors.primary} />
          <Text color="textSecondary">{t('checkout.opening')}</Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: screenPadding, paddingBottom: spacing.sm},
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.surface,
  },
});
