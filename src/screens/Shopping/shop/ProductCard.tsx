import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {Stepper} from '../../../components/inputs/Stepper';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/text/Text';
import {minTouchSize, spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {useIsLargeText} from '../../../utils/useIsLargeText';
import {formatItemName} from '../../Shop/orderLabels';
import {describeDeadline, formatCollectionTitle} from '../termLabels';
import {listItems, type ShopItem} from './basket';
import {ProductPhoto} from './ProductPhoto';
import type {Basket} from './useBasket';

const maxLowStockCount = 5;

interface ProductCardProps {
  product: Schemas['Product'];
  basket: Basket;
  canOrder: boolean;
}

export function ProductCard({product, basket, canOrder}: ProductCardProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const [selectedId, setSelectedId] = useState<string>();
  const items = listItems(product);
  const selected =
    items.find(item => item.variantId === selectedId) ??
    items.find(item => item.maxQuantity > 0) ??
    items[0];
  if (!selected) {
    return null;
  }
  const {maxQuantity, variantName} = selected;
  const details = [product.description, describeOwnTerms(product)].filter(Boolean).join('\n');

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <ProductPhoto product={product} />
      <View style={[styles.body, !isLargeText && styles.fill]}>
        <Text role="heading" variant="bodyLarge" weight="semibold">
          {product.name}
        </Text>
        {details ? (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        ) : null}
        {maxQuantity > 0 && maxQuantity <= maxLowStockCount && (
          <Text variant="caption" weight="semibold" color="textBrand">
            {t(variantName ? 'shopping.product.fewLeftIn' : 'shopping.product.fewLeft', {
              quantity: maxQuantity,
              name: variantName,
            })}
          </Text>
        )}
        {items.some(item => item.variantName) && (
          <View role="radiogroup" aria-label={product.name} style={styles.variants}>
            {items.map(item => (
              <VariantPill
                key={item.variantId}
                item={item}
                quantity={basket.getQuantity(item)}
                isSelected={item === selected}
                onPress={() => setSelectedId(item.variantId)}
              />
            ))}
          </View>
        )}
        <View style={styles.purchase}>
          <Text variant="headingSmall" isNumeric>
            {formatNaira(selected.priceKobo)}
          </Text>
          {canOrder && (
            <View style={styles.control}>
              <QuantityControl item={selected} basket={basket} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

/** Lists the terms in which `product` differs from its shop. */
function describeOwnTerms({orderDeadline, collectionAddress, collectionTimes}: Schemas['Product']) {
  return joinDetails(
    orderDeadline && describeDeadline(orderDeadline),
    (collectionAddress || collectionTimes) && formatCollectionTitle(collectionAddress),
    collectionTimes,
  );
}

interface VariantPillProps {
  item: ShopItem;
  quantity: number;
  isSelected: boolean;
  onPress: () => void;
}

function VariantPill({item, quantity, ...pillProps}: VariantPillProps) {
  const {t} = useTranslation();
  const name = item.variantName;
  const isSoldOut = item.unavailableReason === 'soldOut';
  return (
    <FilterPill
      {...pillProps}
      label={quantity > 0 ? t('shopping.product.chosenVariant', {name, quantity}) : name}
      accessibilityLabel={isSoldOut ? t('shopping.product.soldOutVariant', {name}) : undefined}
      isStruckThrough={isSoldOut}
      style={styles.variant}
    />
  );
}

function QuantityControl({item, basket}: {item: ShopItem; basket: Basket}) {
  const {t} = useTranslation();
  const name = formatItemName(item.productName, item.variantName);
  const quantity = basket.getQuantity(item);
  if (item.unavailableReason) {
    return <StatusChip tone="neutral" label={t(`shopping.product.${item.unavailableReason}`)} />;
  }
  if (quantity === 0) {
    return (
      <Button
        label={t('shopping.product.add')}
        accessibilityLabel={t('shopping.product.addLabel', {name})}
        icon={Plus}
        variant="tonal"
        size="small"
        onPress={() => basket.setQuantity(item, 1)}
      />
    );
  }
  return (
    <Stepper
      label={name}
      value={quantity}
      min={0}
      max={item.maxQuantity}
      isNarrow
      onChange={value => basket.setQuantity(item, value)}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  body: {minHeight: 120, padding: spacing.md, paddingBottom: spacing.sm},
  variants: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: 2},
  variant: {maxWidth: '100%'},
  control: {maxWidth: '100%', marginLeft: 'auto'},
  purchase: {
    minHeight: minTouchSize,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 'auto',
  },
});
