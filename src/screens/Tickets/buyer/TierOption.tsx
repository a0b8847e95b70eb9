import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {SelectionMark} from '../../../components/inputs/SelectionMark';
import {Text} from '../../../components/text/Text';
import {Touchable} from '../../../components/buttons/Touchable';
import {spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {formatPrice} from '../formatPrice';
import {TierFrame} from '../TierFrame';
import {getPayableKobo} from './useOffer';

const lowStockThreshold = 10;

interface TierOptionProps {
  tier: Schemas['TicketTier'];
  tierIndex: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function TierOption({tier, tierIndex, isSelected, isDisabled, onSelect}: TierOptionProps) {
  const availability = joinDetails(
    tier.isHidden && i18n.t('discounts.buyer.unlocked'),
    describeAvailability(tier),
  );
  const payableKobo = getPayableKobo(tier);
  const regularPrice = formatPrice(tier.priceKobo);
  return (
    <Touchable role="radio" aria-checked={isSelected} disabled={isDisabled} onPress={onSelect}>
      <TierFrame tier={tier} tierIndex={tierIndex} isSelected={isSelected}>
        <View style={styles.priceRow}>
          <View style={styles.price}>
            <FittedNumber
              variant="headingMedium"
              color={isDisabled ? 'textSecondary' : 'textPrimary'}>
              {formatPrice(payableKobo)}
            </FittedNumber>
            {payableKobo < tier.priceKobo && (
              <Text
                aria-label={i18n.t('discounts.buyer.regularPrice', {price: regularPrice})}
                color="textSecondary"
                isNumeric
                style={styles.regularPrice}>
                {regularPrice}
              </Text>
            )}
          </View>
          {!isDisabled && <SelectionMark isSelected={isSelected} />}
        </View>
        {tier.description ? <Text color="textSecondary">{tier.description}</Text> : null}
        {availability ? (
          <Text variant="caption" weight="semibold" color="textBrand" style={styles.availability}>
            {availability}
          </Text>
        ) : null}
      </TierFrame>
    </Touchable>
  );
}

function describeAvailability(tier: Schemas['TicketTier']): string | undefined {
  const availableCount = tier.quantity - tier.sold - tier.reserved;
  if (tier.status === 'scheduled' && tier.salesStart) {
    return i18n.t('tickets.buy.salesStart', {start: formatDateTime(tier.salesStart)});
  }
  if (tier.status === 'on_sale' && availableCount <= lowStockThreshold) {
    return i18n.t('tickets.buy.fewLeft', {count: availableCount});
  }
  return tier.status === 'reserved' ? i18n.t('tickets.buy.reservedNote') : undefined;
}

const styles = StyleSheet.create({
  priceRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs},
  price: {flex: 1},
  regularPrice: {textDecorationLine: 'line-through'},
  availability: {marginTop: spacing.xs},
});
