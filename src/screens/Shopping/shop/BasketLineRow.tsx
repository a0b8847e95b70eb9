import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextButton} from '../../../components/buttons/TextButton';
import {FieldError} from '../../../components/inputs/FieldError';
import {Stepper} from '../../../components/inputs/Stepper';
import {ListRow} from '../../../components/lists/ListRow';
import {spacing} from '../../../constants/layout';
import {formatNaira} from '../../../utils/money';
import {joinDetails} from '../../../utils/text';
import {formatItemName} from '../../Shop/orderLabels';
import {ProductThumbnail} from '../../Shop/ProductArt';
import {describeShortage, type BasketLine} from './basket';

interface BasketLineRowProps {
  line: BasketLine;
  /** Why the server refused this line. */
  refusal?: string;
  onChange: (quantity: number) => void;
}

export function BasketLineRow({line, refusal, onChange}: BasketLineRowProps) {
  const {t} = useTranslation();
  const name = formatItemName(line.productName, line.variantName);
  const control = line.unavailableReason ? (
    <TextButton
      label={t('shopping.basket.remove')}
      accessibilityLabel={t('shopping.basket.removeLabel', {name})}
      onPress={() => onChange(0)}
    />
  ) : (
    <Stepper
      label={name}
      value={line.quantity}
      min={0}
      max={line.maxQuantity}
      isNarrow
      onChange={quantity => onChange(Math.min(quantity, line.maxQuantity))}
    />
  );
  return (
    <View>
      <ListRow
        title={line.productName}
        caption={joinDetails(line.variantName, formatNaira(line.priceKobo * line.quantity))}
        avatar={<ProductThumbnail imageUrl={line.imageUrl} size={48} />}
        action={control}
      />
      <FieldError message={describeShortage(line) ?? refusal} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: {marginBottom: spacing.sm},
});
