import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {screenPadding, spacing} from '../../constants/layout';
import {useDevice} from '../../context/services';
import {buildImageUrl} from '../../utils/images';
import {IconButton} from '../buttons/IconButton';
import {ModalLayer} from '../overlays/ModalLayer';
import {useOverlay} from '../overlays/useOverlay';
import {Text} from '../text/Text';
import {useZoom} from './useZoom';

interface FlyerViewerProps {
  url: string;
  /** Read by screen readers, for a photo that is not a flyer. */
  label?: string;
  aspectRatio: number;
  onClose: () => void;
}

/** A photo across the whole screen, at its full resolution. */
export function FlyerViewer({url, label, aspectRatio, onClose}: FlyerViewerProps) {
  const {t} = useTranslation();
  const {CachedImage} = useDevice();
  const overlay = useOverlay(onClose);
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState({width: 0, height: 0});
  const width = Math.min(frame.width, frame.height * aspectRatio);
  const photoSize = {width, height: width / aspectRatio};
  const {gesture, zoomStyle} = useZoom(photoSize, frame);

  return (
    <ModalLayer overlay={overlay} position="fullScreen" onDismiss={() => overlay.close()}>
      <View style={styles.header}>
        <Text color="textOnDarkSecondary" style={styles.fill}>
          {t('invitations.flyer.zoomHint')}
        </Text>
        <IconButton icon={X} label={t('common.close')} variant="onDark" onPress={overlay.close} />
      </View>
      {/* On Android a modal is outside the app's root view. */}
      <GestureHandlerRootView style={[styles.fill, {marginBottom: insets.bottom}]}>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={styles.frame}
            onLayout={event => setFrame(event.nativeEvent.layout)}>
            <Animated.View
              accessible
              role="img"
              aria-label={label ?? t('invitations.flyer.label')}
              style={[photoSize, zoomStyle]}>
              {/* The phone already has this size, which shows until the full one arrives. */}
              <CachedImage url={buildImageUrl(url, 'large')} />
              <CachedImage url={url} />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: screenPadding,
    paddingBottom: spacing.sm,
  },
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
