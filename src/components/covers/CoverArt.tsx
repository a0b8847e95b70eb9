import {StyleSheet, View} from 'react-native';
import {radii} from '../../constants/layout';
import type {Branding} from '../../constants/themes';
import {useDevice} from '../../context/services';
import {Pattern} from './Pattern';

/** Fills its parent with the event's photo. The pattern shows until it loads, and without one. */
export function CoverArt({branding, tileSize}: {branding: Branding; tileSize?: number}) {
  const {CachedImage} = useDevice();
  return (
    <>
      <Pattern
        pattern={branding.coverPattern}
        themeColor={branding.themeColor}
        tileSize={tileSize}
      />
      {branding.coverUrl ? <CachedImage url={branding.coverUrl} /> : null}
    </>
  );
}

export function CoverThumbnail({branding, size = 56}: {branding: Branding; size?: number}) {
  return (
    <View style={[styles.thumbnail, {width: size, height: size}]}>
      <CoverArt branding={branding} tileSize={size * 1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radii.control, overflow: 'hidden'},
});
