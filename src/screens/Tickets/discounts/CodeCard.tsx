import LockOpen from 'lucide-react-native/icons/lock-open';
import Percent from 'lucide-react-native/icons/percent';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DiscountCode} from '../../../api/discounts';
import type {Schemas} from '../../../api/types';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {ProgressBar} from '../../../components/indicators/Progress';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Card} from '../../../components/layout/Card';
import {Divider} from '../../../components/layout/Divider';
import {Text} from '../../../components/text/Text';
import {spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatDateTime} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {formatCount, joinDetails} from '../../../utils/text';
import {describeDiscount} from './describeDiscount';

interface CodeCardProps {
  code: DiscountCode;
  /** Absent until the tiers have loaded. */
  tiers?: Schemas['TicketTier'][];
  onPress: () => void;
}

export function CodeCard({code, tiers, onPress}: CodeCardProps) {
  const {t} = useTranslation();
  const isActive = code.status === 'active';
  const used = formatCount(code.useCount);
  const usesLabel = code.maxUses
    ? t('discounts.usedOf', {used, limit: formatCount(code.maxUses)})
    : t('discounts.used', {used});
  const reservedLabel =
    code.reservedCount > 0 && t('tickets.inCheckout', {reserved: formatCount(code.reservedCount)});

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <IconBadge
          icon={code.percentOff || code.amountOffKobo ? Percent : LockOpen}
          tone={isActive ? 'brand' : 'neutral'}
        />
        <View style={styles.terms}>
          <View style={styles.spreadRow}>
            <Text
              variant="title"
              color={isActive ? 'textPrimary' : 'textSecondary'}
              style={styles.code}>
              {code.code}
            </Text>
            <StatusChip
              tone={isActive ? 'success' : 'neutral'}
              label={t(`discounts.statuses.${code.status}`)}
            />
          </View>
          <Text color="textSecondary" numberOfLines={3}>
            {joinDetails(describeDiscount(code), tiers && describeTiers(code, tiers))}
          </Text>
          {code.expiresAt ? (
            <Text variant="caption" color="textSecondary">
              {t('discounts.terms.until', {time: formatDateTime(code.expiresAt)})}
            </Text>
          ) : null}
        </View>
      </View>
      {code.maxUses ? (
        <ProgressBar label={usesLabel} value={code.useCount} total={code.maxUses} />
      ) : (
        <Divider />
      )}
      <View style={styles.spreadRow}>
        <Text variant="caption" color="textSecondary">
          {joinDetails(usesLabel, reservedLabel)}
        </Text>
        <Text variant="caption" weight="semibold" isNumeric>
          {formatNaira(code.revenueKobo)}
        </Text>
      </View>
    </Card>
  );
}

function describeTiers({tierIds}: DiscountCode, tiers: Schemas['TicketTier'][]): string {
  if (tierIds.length === 0) {
    return i18n.t('discounts.terms.listedTiers');
  }
  const names = tiers.filter(tier => tierIds.includes(tier.id)).map(tier => tier.name);
  return names.join(', ') || i18n.t('discounts.terms.deletedTier');
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  heading: {flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs},
  terms: {flex: 1, gap: 2},
  code: {flexShrink: 1},
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
