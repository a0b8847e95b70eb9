import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/lists/ListRow';
import {Text, type TextProps} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {formatCount, joinDetails} from '../../../utils/text';
import {useIsLargeText} from '../../../utils/useIsLargeText';
import {ProductThumbnail} from '../ProductArt';

const lowStockCount = 5;
const columnNames = ['ordered', 'collected', 'inStock'] as const;

/** A table of a product's variants. With large text, each variant is a sentence instead. */
export function QuantityCard({product}: {product: Schemas['ProductQuantities']}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <ListRow
        title={product.name}
        caption={joinDetails(
          t('shop.quantities.orderedTotal', {total: formatCount(product.orderedCount)}),
          formatNaira(product.orderedKobo),
        )}
        leading={<ProductThumbnail imageUrl={product.imageUrl} size={40} />}
      />
      <DividedRows>
        {!isLargeText && (
          <View aria-hidden style={[styles.row, styles.headings]}>
            <Text variant="caption" color="textSecondary" style={styles.name}>
              {t('shop.quantities.variant')}
            </Text>
            {columnNames.map(name => (
              <Cell key={name} variant="caption" color="textSecondary">
                {t(`shop.quantities.${name}`)}
              </Cell>
            ))}
          </View>
        )}
        {product.variants.map(variant => (
          <VariantRow key={variant.id} variant={variant} />
        ))}
      </DividedRows>
    </Card>
  );
}

function VariantRow({variant}: {variant: Schemas['VariantQuantities']}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const {orderedCount, collectedCount, inStockCount} = variant;
  const name = variant.name || t('shop.quantities.unnamedVariant');
  const summary = t('shop.quantities.summary', {orderedCount, collectedCount, inStockCount});
  if (isLargeText) {
    return <ListRow title={name} caption={summary} />;
  }
  return (
    <View accessible role="group" aria-label={`${name}: ${summary}`} style={styles.row}>
      <Text weight="semibold" style={styles.name}>
        {name}
      </Text>
      <Cell weight="semibold">{formatCount(orderedCount)}</Cell>
      <Cell>{formatCount(collectedCount)}</Cell>
      <StockCell count={inStockCount} />
    </View>
  );
}

function StockCell({count}: {count: number}) {
  const {t} = useTranslation();
  if (count > lowStockCount) {
    return <Cell>{formatCount(count)}</Cell>;
  }
  return (
    <Cell weight="semibold" color={count > 0 ? 'textBrand' : 'error'}>
      {count > 0 ? count : t('shop.productStatuses.sold_out')}
    </Cell>
  );
}

function Cell(props: TextProps) {
  return <Text align="right" isNumeric style={styles.cell} {...props} />;
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm},
  headings: {paddingTop: 2},
  name: {flex: 1},
  cell: {width: '24.5%'},
});
