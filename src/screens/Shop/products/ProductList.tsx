import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRestoreProduct} from '../../../api/products';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import type {Tone} from '../../../constants/colors';
import {spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatDate} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import {ProductArt, ProductThumbnail} from '../ProductArt';

type Product = Schemas['Product'];
type Variant = Schemas['ProductVariant'];

const productTones = {
  on_sale: 'success',
  sold_out: 'error',
  closed: 'neutral',
  archived: 'neutral',
} satisfies Record<Schemas['ProductStatus'], Tone>;

export function ProductList({
  products,
  onEdit,
}: {
  products: Product[];
  onEdit: (product: Product) => void;
}) {
  return (
    <>
      {products
        .filter(({status}) => status !== 'archived')
        .map(product => (
          <ProductCard key={product.id} product={product} onPress={() => onEdit(product)} />
        ))}
      {products
        .filter(({status}) => status === 'archived')
        .map(product => (
          <ArchivedProductRow key={product.id} product={product} />
        ))}
    </>
  );
}

function ProductCard({product, onPress}: {product: Product; onPress: () => void}) {
  const {t} = useTranslation();
  const {name, status, orderDeadline} = product;
  const variants = product.variants.filter(variant => !variant.isArchived);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.art}>
        <ProductArt imageUrl={product.imageUrl} />
      </View>
      <View style={styles.details}>
        <Text variant="bodyLarge" weight="semibold">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {joinDetails(...variants.map(describeStock))}
        </Text>
        {orderDeadline ? (
          <Text variant="caption" weight="medium" color="textBrand">
            {t('shop.products.deadline', {date: formatDate(orderDeadline)})}
          </Text>
        ) : null}
        <View style={styles.priceRow}>
          <Text variant="title" isNumeric>
            {describePrice(variants)}
          </Text>
          <StatusChip label={t(`shop.productStatuses.${status}`)} tone={productTones[status]} />
        </View>
      </View>
    </Card>
  );
}

function ArchivedProductRow({product}: {product: Product}) {
  const {t} = useTranslation();
  const restoreProduct = useRestoreProduct(product);
  return (
    <Card variant="muted" hasRows>
      <ListRow
        title={product.name}
        caption={t('shop.productStatuses.archived')}
        avatar={<ProductThumbnail imageUrl={product.imageUrl} />}
        action={
          <Button
            label={t('shop.products.restore')}
            accessibilityLabel={t('shop.products.restoreLabel', {name: product.name})}
            variant="outline"
            size="small"
            requiresNetwork
            isLoading={restoreProduct.isPending}
            onPress={() => restoreProduct.mutate()}
          />
        }
      />
    </Card>
  );
}

function describeStock({name, quantity, sold}: Variant): string {
  const stock = i18n.t('shop.unitsLeft', toPluralValues(quantity - sold));
  return name ? `${name}: ${stock}` : stock;
}

function describePrice(variants: Variant[]): string {
  const minPriceKobo = Math.min(...variants.map(variant => variant.priceKobo));
  const price = formatNaira(minPriceKobo);
  return variants.some(variant => variant.priceKobo > minPriceKobo)
    ? i18n.t('shop.products.fromPrice', {price})
    : price;
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: 0, overflow: 'hidden'},
  art: {width: '28%'},
  details: {flex: 1, gap: 2, padding: spacing.md},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
