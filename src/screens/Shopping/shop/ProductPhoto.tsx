import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Touchable} from '../../../components/buttons/Touchable';
import {FlyerViewer} from '../../../components/covers/FlyerViewer';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {useIsLargeText} from '../../../utils/useIsLargeText';
import {ProductArt} from '../../Shop/ProductArt';

/** The API gives no size of a product's photo, so it is cropped to that of a phone's upright photo. */
const enlargedAspectRatio = 3 / 4;

/** The art of a ProductCard: beside its texts, or above large ones. A tap enlarges a photo. */
export function ProductPhoto({product: {name, imageUrl}}: {product: Schemas['Product']}) {
  const {t} = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const sideStyle = useIsCompactWidth() ? styles.narrowSide : styles.side;
  const style = useIsLargeText() ? styles.top : sideStyle;
  const art = <ProductArt imageUrl={imageUrl} />;

  if (!imageUrl) {
    return <View style={style}>{art}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={t('shopping.product.enlargeLabel', {name})}
        onPress={() => setIsEnlarged(true)}
        style={style}>
        {art}
      </Touchable>
      {isEnlarged && (
        <FlyerViewer
          url={imageUrl}
          label={t('shopping.product.photoLabel', {name})}
          aspectRatio={enlargedAspectRatio}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  side: {width: '29%'},
  narrowSide: {width: 72},
  top: {height: 140},
});
