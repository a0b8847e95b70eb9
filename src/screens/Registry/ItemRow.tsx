import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatNaira} from '../../utils/money';
import {formatCount, joinDetails} from '../../utils/text';
import {useIsLargeText} from '../../utils/useIsLargeText';
import {ItemImage} from './ItemImage';

interface ItemRowProps {
  item: Schemas['RegistryItem'];
  itemIndex: number;
  action?: ReactNode;
}

export function ItemRow({item, itemIndex, action}: ItemRowProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      <ItemImage url={item.imageUrl} itemIndex={itemIndex} />
      <View style={[styles.texts, isLargeText && styles.wideTexts]}>
        <Text variant="bodyLarge" weight="semibold">
          {item.name}
        </Text>
        <Text weight="semibold" isNumeric>
          {formatNaira(item.priceKobo)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t('registry.item.boughtOf', {
              purchased: formatCount(item.purchased),
              quantity: formatCount(item.quantity),
            }),
            item.reserved > 0 &&
              t('registry.item.inCheckout', {reserved: formatCount(item.reserved)}),
          )}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  wrappingRow: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  wideTexts: {minWidth: '60%'},
});
