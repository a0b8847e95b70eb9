import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {radii, spacing} from '../../../constants/layout';
import type {ScannerOrder} from '../../../db/OrderList';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {formatItemName, formatUnits} from '../../Shop/orderLabels';
import {ProductThumbnail} from '../../Shop/ProductArt';

interface OrderLinesProps {
  checkIns: CheckInStore;
  order: ScannerOrder;
  caption: string;
}

export function OrderLines({checkIns, order, caption}: OrderLinesProps) {
  const {imageUrls} = checkIns.orders.cursor;
  return (
    <View style={styles.card}>
      <Text color="textOnDarkSecondary">{caption}</Text>
      {order.lines.map(({productId, productName, variantName, quantity}, index) => (
        <View key={index} style={styles.line}>
          <ProductThumbnail imageUrl={imageUrls[productId]} size={32} />
          <Text variant="bodyLarge" weight="semibold" color="textOnDark" style={styles.name}>
            {formatUnits(quantity, formatItemName(productName, variantName))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceOnDark,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
});
