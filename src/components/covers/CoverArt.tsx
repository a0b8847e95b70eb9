import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {radii} from '../../constants/layout';
import type {Branding} from '../../constants/themes';
import {useDevice} from '../../context/services';
import {buildImageUrl} from '../../utils/images';
import {Pattern} from './Pattern';

interface CoverArtProps {
  branding: Branding;
  tileSize?: number;
  photoSize?: Schemas['ImageSize'];
}

/** Fills its parent with the event's photo. The pattern shows until it loads, and without one. */
export function CoverArt({branding, tileSize, photoSize = 'large'}: CoverArtProps) {
  const {CachedImage} = useDevice();
  return (
    <>
      <Pattern
        pattern={branding.coverPattern}
        themeColor={branding.themeColor}
        tileSize={tileSize}
      />
      {branding.coverUrl ? <CachedImage url={buildImageUrl(branding.coverUrl, photoSize)} /> : null}
    </>
  );
}

export function CoverThumbnail({branding, size = 56}: {branding: Branding; size?: number}) {
  return (
    <View style={[styles.thumbnail, {width: size, height: size}]}>
      <CoverArt branding={branding} tileSize={size * 1.5} photoSize="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radii.control, overflow: 'hidden'},
});
