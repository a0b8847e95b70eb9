import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FieldError} from '../../../components/inputs/FieldError';
import {Stepper} from '../../../components/inputs/Stepper';
import {DividedRows} from '../../../components/layout/Divider';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ListRow} from '../../../components/lists/ListRow';
import {Text} from '../../../components/text/Text';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import {formatItemName} from '../orderLabels';
import {ProductThumbnail} from '../ProductArt';
import type {Quantities} from './orderValues';

interface ItemPickerProps {
  products: Schemas['Product'][];
  quantities: Quantities;
  error?: string;
  onChange: (quantities: Quantities) => void;
}

export function ItemPicker({products, quantities, error, onChange}: ItemPickerProps) {
  const {t} = useTranslation();
  const items = listItems(products, quantities);
  return (
    <View>
      <SectionHeader title={t('shop.add.items')} />
      <FieldError message={error} />
      {items.length === 0 && <Text color="textSecondary">{t('shop.noProducts.title')}</Text>}
      <DividedRows>
        {items.map(({product, variant, quantity, availableCount}) => (
          <ListRow
            key={variant.id}
            overline={variant.name}
            title={product.name}
            caption={joinDetails(
              formatNaira(variant.priceKobo),
              t('shop.unitsLeft', toPluralValues(availableCount)),
            )}
            captionColor={availableCount === 0 ? 'error' : undefined}
            avatar={<ProductThumbnail imageUrl={product.imageUrl} />}
            action={
              <Stepper
                label={formatItemName(product.name, variant.name)}
                value={quantity}
                min={0}
                max={availableCount}
                onChange={value => onChange({...selectQuantities(items), [variant.id]: value})}
              />
            }
          />
        ))}
      </DividedRows>
    </View>
  );
}

/** A chosen variant stays listed after someone archives it, so that it can be taken out of the order. */
function listItems(products: Schemas['Product'][], quantities: Quantities) {
  return products.flatMap(product =>
    product.variants.flatMap(variant => {
      const quantity = quantities[variant.id] ?? 0;
      const isArchived = variant.isArchived || product.status === 'archived';
      const availableCount = isArchived ? 0 : variant.quantity - variant.sold - variant.reserved;
      return isArchived && quantity === 0 ? [] : [{product, variant, quantity, availableCount}];
    }),
  );
}

/** Leaves out a chosen variant that someone has deleted. */
function selectQuantities(items: ReturnType<typeof listItems>): Quantities {
  return Object.fromEntries(items.map(({variant, quantity}) => [variant.id, quantity]));
}
