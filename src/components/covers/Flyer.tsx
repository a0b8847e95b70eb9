import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {colors} from '../../constants/colors';
import {radii, shadows} from '../../constants/layout';
import {useDevice} from '../../context/services';
import {buildImageUrl} from '../../utils/images';
import {Touchable} from '../buttons/Touchable';
import {FlyerViewer} from './FlyerViewer';

export const maxFlyerHeight = 360;

export type CoverPhoto = Pick<Schemas['Event'], 'coverUrl' | 'coverWidth' | 'coverHeight'>;

export function hasFlyer<Event extends CoverPhoto>(
  event: Event,
): event is Event & Required<CoverPhoto> {
  return Boolean(event.coverUrl && event.coverWidth && event.coverHeight);
}

interface FlyerProps {
  event: Required<CoverPhoto>;
  maxHeight?: number;
}

/** An event's whole photo, centred in its parent's width. A tap enlarges it. */
export function Flyer({event, maxHeight = maxFlyerHeight}: FlyerProps) {
  const {t} = useTranslation();
  const {CachedImage} = useDevice();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const aspectRatio = event.coverWidth / event.coverHeight;

  return (
    <View style={[styles.frame, {maxWidth: maxHeight * aspectRatio}]}>
      <Touchable
        aria-label={t('invitations.flyer.enlarge')}
        onPress={() => setIsEnlarged(true)}
        style={[styles.photo, {aspectRatio}]}>
        <CachedImage url={buildImageUrl(event.coverUrl, 'large')} />
      </Touchable>
      {isEnlarged && (
        <FlyerViewer
          url={event.coverUrl}
          aspectRatio={aspectRatio}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: radii.badge,
    boxShadow: shadows.floating,
  },
  photo: {
    width: '100%',
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: colors.borderOnDark,
  },
});
