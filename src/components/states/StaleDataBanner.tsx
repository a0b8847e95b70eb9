import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsOnline} from '../../api/connectivity';
import type {ReadResult} from '../../api/types';
import {formatRecentTime} from '../../utils/dates';
import {Notice} from '../indicators/Notice';
import {Text} from '../text/Text';
import {TextButton} from '../buttons/TextButton';

/** Says when cached data was read, while the phone is offline or the last refresh has failed. */
export function StaleDataBanner({query}: {query: ReadResult<unknown>}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (query.dataUpdatedAt === 0 || (isOnline && !query.error)) {
    return null;
  }

  const lastUpdated = t('common.lastUpdated', {time: formatRecentTime(query.dataUpdatedAt)});
  if (isOnline) {
    const retryButton = (
      <TextButton label={t('common.retry')} color="warning" onPress={query.refetch} />
    );
    return (
      <Notice
        tone="warning"
        icon={CloudAlert}
        title={t('common.refreshFailed')}
        message={lastUpdated}
        trailing={retryButton}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t('common.offline')}
      trailing={
        <Text variant="caption" weight="medium" color="warning" align="right" style={styles.time}>
          {lastUpdated}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  time: {maxWidth: '50%'},
});
