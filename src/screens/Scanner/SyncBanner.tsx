import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {
  contentWidthStyle,
  minTouchSize,
  radii,
  screenPadding,
  spacing,
} from '../../constants/layout';
import type {CheckInStoreState} from '../../sync/CheckInStore';
import {formatCount} from '../../utils/text';

const onlineColors = {
  background: 'surfaceDarkRaised',
  foreground: 'textOnDark',
  iconColor: 'successStrong',
} as const;

const warningColors = {
  background: 'warningSubtle',
  foreground: 'warning',
  iconColor: 'warning',
} as const;

const appearances = {
  synced: {icon: CloudCheck, ...onlineColors},
  syncing: {icon: CloudUpload, ...onlineColors},
  offline: {icon: WifiOff, ...warningColors},
  failing: {icon: TriangleAlert, ...warningColors},
  waiting: {icon: CloudUpload, ...warningColors},
  unreadable: {icon: TriangleAlert, ...warningColors},
} as const;

type SyncStatus = keyof typeof appearances;

interface SyncBannerProps {
  status: SyncStatus;
  counts: CheckInStoreState;
  linkStatus?: string;
}

export function getSyncStatus(
  counts: CheckInStoreState,
  {isOffline, hasSyncFailed}: {isOffline: boolean; hasSyncFailed: boolean},
): SyncStatus {
  if (isOffline) {
    return 'offline';
  }
  if (hasSyncFailed) {
    return 'failing';
  }
  if (counts.queuedCount > 0) {
    return 'syncing';
  }
  if (counts.unreadableCount > 0) {
    return 'unreadable';
  }
  return counts.unsignedCount > 0 ? 'waiting' : 'synced';
}

export function SyncBanner({status, counts, linkStatus}: SyncBannerProps) {
  const {t} = useTranslation();
  const {queuedCount, unreadableCount} = counts;
  const {icon, background, foreground, iconColor} = appearances[status];
  return (
    <View style={styles.frame}>
      <View role="status" style={[styles.banner, {backgroundColor: colors[background]}]}>
        <Icon icon={icon} color={iconColor} size={18} />
        <View style={styles.texts}>
          <Text weight="semibold" color={foreground} maxFontSizeMultiplier={1.4}>
            {t(`scanner.banner.${status}`, {count: unreadableCount})}
          </Text>
          {linkStatus ? (
            <Text variant="caption" weight="medium" color={foreground} maxFontSizeMultiplier={1.4}>
              {linkStatus}
            </Text>
          ) : null}
        </View>
        {queuedCount > 0 && (
          <View style={styles.pill}>
            <Text
              variant="caption"
              weight="semibold"
              color="textOnDark"
              isNumeric
              maxFontSizeMultiplier={1.4}>
              {t('scanner.banner.queued', {queuedCount: formatCount(queuedCount)})}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...contentWidthStyle, paddingHorizontal: screenPadding, paddingTop: spacing.sm},
  banner: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
  pill: {
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.warning,
  },
});
