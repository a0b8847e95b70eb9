import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {CoverArt} from '../../components/covers/CoverArt';
import {radii} from '../../constants/layout';
import {themeColors, type Branding} from '../../constants/themes';

const placeholders = [
  {coverPattern: 'lace', themeColor: themeColors.indigo},
  {coverPattern: 'aso-oke-stripe', themeColor: themeColors.bronze},
  {coverPattern: 'akwete-weave', themeColor: themeColors.wine},
  {coverPattern: 'adire-grid', themeColor: themeColors.teal},
  {coverPattern: 'gele-fan', themeColor: themeColors.rose},
  {coverPattern: 'arewa-knot', themeColor: themeColors.emerald},
  {coverPattern: 'adire-rings', themeColor: themeColors.plum},
] as const satisfies Branding[];

interface ProductImage {
  /** Selects the pattern, so that a product looks the same in the catalog and in an order's lines. */
  name: string;
  imageUrl?: string;
}

interface ProductArtProps extends ProductImage {
  tileSize?: number;
  photoSize?: Schemas['ImageSize'];
}

/** Fills its parent with a product's photo. A cloth pattern shows until it loads, and without one. */
export function ProductArt({name, imageUrl, tileSize = 160, photoSize = 'small'}: ProductArtProps) {
  const charCodeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const placeholder = placeholders[charCodeSum % placeholders.length] ?? placeholders[0];
  return (
    <CoverArt
      branding={{...placeholder, coverUrl: imageUrl}}
      tileSize={tileSize}
      photoSize={photoSize}
    />
  );
}

export function ProductThumbnail({name, imageUrl, size = 44}: ProductImage & {size?: number}) {
  return (
    <View aria-hidden style={[styles.thumbnail, {width: size, height: size}]}>
      <ProductArt name={name} imageUrl={imageUrl} tileSize={size * 1.5} photoSize="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {borderRadius: radii.badge, overflow: 'hidden'},
});
