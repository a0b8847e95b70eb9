import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {IconBadge} from '../../components/graphics/IconBadge';
import {Text} from '../../components/text/Text';
import {showErrorToast} from '../../components/overlays/Toast';
import {spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';

interface CameraNoticeProps {
  status: 'denied' | 'unavailable';
  /** Replaces the advice to check guests in by name. */
  message?: string;
  onRetry: () => void;
}

/** Replaces the viewfinder in search-only mode. */
export function CameraNotice({status, message, onRetry}: CameraNoticeProps) {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const action =
    status === 'denied'
      ? {
          label: t('scanner.camera.openSettings'),
          onPress: () => permissions.openSettings().catch(showErrorToast),
        }
      : {label: t('common.retry'), onPress: onRetry};
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      <IconBadge icon={CameraOff} tone="onDark" size={56} />
      <Text role="heading" variant="headingSmall" color="textOnDark" align="center">
        {t(`scanner.camera.${status}Title`)}
      </Text>
      <Text color="textOnDarkSecondary" align="center">
        {message ?? t(`scanner.camera.${status}Message`)}
      </Text>
      <Button variant="onDark" size="small" {...action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.lg,
  },
});
