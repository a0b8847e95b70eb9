import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Icon} from '../../../components/graphics/Icon';
import {IconBadge} from '../../../components/graphics/IconBadge';
import {AmountStatus} from '../../../components/lists/AmountStatus';
import {ListRow} from '../../../components/lists/ListRow';
import {spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatNaira} from '../../../utils/money';
import {formatCount, getFirstName, joinDetails} from '../../../utils/text';
import {getGiftBadge} from '../giftBadges';
import {describePurpose, getGiverName, isCounted} from '../giftLabels';

interface GiftRowProps {
  gift: Schemas['Gift'];
  giftStyle: Schemas['GiftStyle'];
  onPress: () => void;
}

function buildCaption(gift: Schemas['Gift'], giftStyle: Schemas['GiftStyle']): string {
  return joinDetails(
    gift.description ?? describePurpose(gift, giftStyle),
    gift.pledgeId && i18n.t('giftBook.pledgePayment'),
    gift.hidden ? i18n.t('giftBook.hidden') : gift.roundTitle,
    gift.recordedByName && i18n.t('giftBook.addedBy', {name: getFirstName(gift.recordedByName)}),
  );
}

function getStatusLabel({status, method}: Schemas['Gift']): string {
  switch (status) {
    case 'succeeded':
      return i18n.t('giftBook.throughAriya');
    case 'recorded':
      return i18n.t(`giftBook.methods.${method}`);
    default:
      return i18n.t(`giftBook.statuses.${status}`);
  }
}

export function GiftRow({gift, giftStyle, onPress}: GiftRowProps) {
  return (
    <ListRow
      title={getGiverName(gift)}
      maxTitleLines={2}
      caption={buildCaption(gift, giftStyle)}
      avatar={<IconBadge {...getGiftBadge(gift, giftStyle)} />}
      trailing={
        <View style={styles.trailing}>
          <AmountStatus
            amount={
              gift.method === 'item' ? formatCount(gift.quantity) : formatNaira(gift.amountKobo)
            }
            label={getStatusLabel(gift)}
            tone={isCounted(gift) ? 'neutral' : 'error'}
            isStruckThrough={!isCounted(gift)}
          />
          <Icon icon={EllipsisVertical} color="textSecondary" size={18} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xs},
});
