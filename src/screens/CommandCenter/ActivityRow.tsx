import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {formatElapsedTime} from '../../utils/dates';
import {formatNaira} from '../../utils/money';

const appearances = {
  spray: {icon: Sparkles, tone: 'brand', detailKey: 'quotation'},
  contribution: {icon: HandHeart, tone: 'brand', detailKey: 'quotation'},
  registry: {icon: Gift, tone: 'brand', detailKey: 'quotation'},
  ticket: {icon: Ticket, tone: 'info', detailKey: undefined},
  shop: {icon: ShoppingBag, tone: 'brand', detailKey: undefined},
  check_in: {icon: UserRoundCheck, tone: 'success', detailKey: 'scannedBy'},
  vendor_arrival: {icon: Store, tone: 'info', detailKey: undefined},
} as const;

interface ActivityRowProps {
  item: Schemas['Activity'];
  giftStyle: Schemas['GiftStyle'];
  now: number;
}

export function ActivityRow({item, giftStyle, now}: ActivityRowProps) {
  const {t} = useTranslation();
  const kind = item.kind === 'spray' && giftStyle === 'calm' ? 'contribution' : item.kind;
  const {icon, tone, detailKey} = appearances[kind];
  return (
    <ListRow
      title={t(`commandCenter.activity.${kind}`, {
        name: item.name || t('commandCenter.anonymous'),
        amount: formatNaira(item.amountKobo),
      })}
      maxTitleLines={4}
      caption={
        item.detail && detailKey
          ? t(`commandCenter.${detailKey}`, {text: item.detail})
          : item.detail
      }
      leading={<IconBadge icon={icon} tone={tone} />}
      trailing={
        <Text variant="caption" color="textSecondary" align="right">
          {formatElapsedTime(item.occurredAt, now).replace(', ', '\n')}
        </Text>
      }
    />
  );
}
