import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Icon} from '../../components/graphics/Icon';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {useDevice} from '../../context/services';
import {buildImageUrl} from '../../utils/images';

interface ProductArtProps {
  imageUrl?: string;
  photoSize?: Schemas['ImageSize'];
}

/** Fills its parent with a product's photo. The placeholder is no pattern, which a buyer could take for the fabric. */
export function ProductArt({imageUrl, photoSize = 'small'}: ProductArtProps) {
  const {CachedImage} = useDevice();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon icon={ShoppingBag} color="textBrand" size={photoSize === 'thumbnail' ? 20 : 28} />
      {imageUrl ? <CachedImage url={buildImageUrl(imageUrl, photoSize)} /> : null}
    </View>
  );
}

export function ProductThumbnail({imageUrl, size = 44}: {imageUrl?: string; size?: number}) {
  return (
    <View aria-hidden style={[styles.thumbnail, {width: size, height: size}]}>
      <ProductArt imageUrl={imageUrl} photoSize="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primarySubtle,
  },
  thumbnail: {borderRadius: radii.badge, overflow: 'hidden'},
});
