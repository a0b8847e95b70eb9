import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useIsOnline} from '../../api/connectivity';
import {getErrorMessage} from '../../api/errors';
import {Header} from '../../components/layout/Header';
import {Screen} from '../../components/layout/Screen';
import {ScrollContent} from '../../components/layout/ScrollContent';
import {EmptyState} from '../../components/states/EmptyState';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import type {ServerSync} from '../../sync/ServerSync';

/** The scanner of a device that has no guest list. */
export function ScannerPlaceholder({sync}: {sync: ServerSync}) {
  const {t} = useTranslation();
  return (
    <Screen
      darkBackground={colors.surfaceDark}
      header={<Header title={t('scanner.title')} isOnDark />}>
      <ScrollContent>
        <DownloadState sync={sync} />
      </ScrollContent>
    </Screen>
  );
}

function DownloadState({sync}: {sync: ServerSync}) {
  const {t} = useTranslation();
  const {isAccessRevoked, downloadError} = useStore(sync.store);
  const isOnline = useIsOnline();

  if (isAccessRevoked) {
    return (
      <EmptyState
        illustration="guests"
        title={t('scanner.download.revokedTitle')}
        message={t('scanner.download.revokedMessage')}
        isOnDark
      />
    );
  }
  if (downloadError) {
    return (
      <EmptyState
        illustration="error"
        title={isOnline ? t('common.loadFailed') : t('scanner.download.failedTitle')}
        message={isOnline ? getErrorMessage(downloadError) : t('scanner.download.failedMessage')}
        action={{label: t('common.retry'), icon: RotateCw, onPress: () => sync.retryDownload()}}
        isOnDark
      />
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
      <Text variant="title" color="textOnDark" align="center">
        {t('scanner.download.title')}
      </Text>
      <Text color="textOnDarkSecondary" align="center">
        {t('scanner.download.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, justifyContent: 'center', gap: spacing.md},
});
