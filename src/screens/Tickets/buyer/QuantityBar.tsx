import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {Stepper} from '../../../components/inputs/Stepper';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {formatPrice} from '../formatPrice';
import {getPayableKobo} from './useOffer';

interface QuantityBarProps {
  tier: Schemas['TicketTier'];
  onContinue: (quantity: number) => void;
}

export function QuantityBar({tier, onContinue}: QuantityBarProps) {
  const {t} = useTranslation();
  const [chosenQuantity, setChosenQuantity] = useState(1);
  const quantity = Math.min(chosenQuantity, tier.maxOrderQuantity);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.total}>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {t('tickets.summary.line', {quantity, name: tier.name})}
          </Text>
          <FittedNumber>{formatPrice(getPayableKobo(tier) * quantity)}</FittedNumber>
        </View>
        <Stepper
          label={t('tickets.buy.quantity')}
          value={quantity}
          min={1}
          max={tier.maxOrderQuantity}
          onChange={setChosenQuantity}
        />
      </View>
      <Button label={t('common.continue')} requiresNetwork onPress={() => onContinue(quantity)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  total: {flex: 1},
});
