import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {formatUnits} from './orderLabels';
import {ProductThumbnail} from './ProductArt';

export function OrderLineRow({line}: {line: Schemas['ShopOrderLine']}) {
  const {t} = useTranslation();
  const {productName, quantity, refundedCount} = line;
  const hasUnits = quantity > 0;
  return (
    <ListRow
      title={hasUnits ? formatUnits(quantity, productName) : productName}
      titleColor={hasUnits ? undefined : 'textSecondary'}
      caption={joinDetails(
        line.variantName,
        refundedCount > 0 && t('shop.cancelledUnits', {refundedCount}),
      )}
      leading={<ProductThumbnail imageUrl={line.imageUrl} />}
      trailing={
        hasUnits && (
          <Text variant="bodyLarge" weight="semibold" isNumeric>
            {formatNaira(line.totalKobo)}
          </Text>
        )
      }
    />
  );
}
