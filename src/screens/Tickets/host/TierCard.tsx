import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {FittedNumber} from '../../../components/text/FittedNumber';
import {Icon} from '../../../components/graphics/Icon';
import {ProgressBar} from '../../../components/indicators/Progress';
import {Text} from '../../../components/text/Text';
import {Touchable} from '../../../components/buttons/Touchable';
import {minTouchSize, spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatDate, formatDateTime} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {formatCount, joinDetails} from '../../../utils/text';
import {formatPrice} from '../formatPrice';
import {getStub, TierFrame} from '../TierFrame';

interface TierCardProps {
  tier: Schemas['TicketTier'];
  tierIndex: number;
  onEdit: () => void;
}

export function TierCard({tier, tierIndex, onEdit}: TierCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const soldLabel = t('tickets.soldOf', {
    sold: formatCount(tier.sold),
    capacity: formatCount(tier.quantity),
  });
  const reservedLabel =
    tier.reserved > 0 && t('tickets.inCheckout', {reserved: formatCount(tier.reserved)});

  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('TierBuyers', {eventId: tier.eventId, tierId: tier.id})}>
        <TierFrame tier={tier} tierIndex={tierIndex}>
          <View style={styles.terms}>
            <FittedNumber variant="headingMedium">{formatPrice(tier.priceKobo)}</FittedNumber>
            <Text variant="caption" color="textSecondary">
              {describeSalesWindow(tier)}
            </Text>
            {tier.isHidden && (
              <View style={styles.hiddenNote}>
                <Icon icon={EyeOff} color="textBrand" size={14} />
                <Text
                  variant="caption"
                  weight="semibold"
                  color="textBrand"
                  style={styles.hiddenText}>
                  {t('tickets.tier.hiddenNote')}
                </Text>
              </View>
            )}
          </View>
          <ProgressBar
            label={soldLabel}
            value={tier.sold}
            total={tier.quantity}
            color={getStub(tierIndex).themeColor}
          />
          <View style={styles.sales}>
            <Text variant="caption" color="textSecondary">
              {joinDetails(soldLabel, reservedLabel)}
            </Text>
            <Text variant="caption" weight="semibold" isNumeric>
              {formatNaira(tier.revenueKobo ?? 0)}
            </Text>
          </View>
        </TierFrame>
      </Touchable>
      <Touchable
        aria-label={t('tickets.tier.editNamed', {name: tier.name})}
        onPress={onEdit}
        style={styles.editButton}>
        <Icon icon={Pencil} color="textSecondary" size={18} />
      </Touchable>
    </View>
  );
}

function describeSalesWindow({salesStart, salesEnd}: Schemas['TicketTier']): string {
  if (salesStart && salesEnd) {
    return i18n.t('tickets.window.between', {
      start: formatDate(salesStart),
      end: formatDateTime(salesEnd),
    });
  }
  if (salesStart) {
    return i18n.t('tickets.window.from', {start: formatDateTime(salesStart)});
  }
  return salesEnd
    ? i18n.t('tickets.window.until', {end: formatDateTime(salesEnd)})
    : i18n.t('tickets.window.open');
}

const styles = StyleSheet.create({
  card: {justifyContent: 'center'},
  terms: {marginRight: spacing.xxl, marginBottom: spacing.md},
  hiddenNote: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs},
  hiddenText: {flexShrink: 1},
  sales: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  editButton: {
    position: 'absolute',
    right: spacing.xs,
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{translateY: -spacing.sm}],
  },
});
