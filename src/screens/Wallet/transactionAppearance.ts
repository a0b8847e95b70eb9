import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {Schemas} from '../../api/types';
import type {Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {i18n} from '../../locales/i18n';
import {formatNaira} from '../../utils/money';

export type Transaction = Schemas['WalletTransaction'];

interface Badge {
  icon: IconComponent;
  tone: Tone;
}

export const sourceBadges: Record<Schemas['TransactionSource'], Badge> = {
  spray: {icon: Sparkles, tone: 'brand'},
  contribution: {icon: HandHeart, tone: 'warning'},
  registry: {icon: Gift, tone: 'success'},
  ticket: {icon: Ticket, tone: 'info'},
  shop: {icon: ShoppingBag, tone: 'brand'},
  top_up: {icon: Plus, tone: 'neutral'},
};

const reversalBadge: Badge = {icon: RotateCcw, tone: 'neutral'};

const kindBadges: Record<Transaction['kind'], Badge> = {
  credit: sourceBadges.registry,
  fee_correction: {icon: Percent, tone: 'neutral'},
  refund: {icon: Undo2, tone: 'neutral'},
  refund_reversal: reversalBadge,
  dispute: {icon: ShieldAlert, tone: 'error'},
  dispute_reversal: reversalBadge,
  payout: {icon: ArrowUpRight, tone: 'neutral'},
  payout_reversal: reversalBadge,
};

const statusTones = {
  pending: 'warning',
  available: 'success',
  requested: 'info',
  processing: 'warning',
  paid: 'success',
  failed: 'error',
  refunded: 'neutral',
  deducted: 'neutral',
  returned: 'neutral',
} satisfies Record<string, Tone>;

export function getBadge({kind, source}: Transaction): Badge {
  return kind === 'credit' && source ? sourceBadges[source] : kindBadges[kind];
}

export function formatSource(
  source: Schemas['TransactionSource'],
  giftStyle: Schemas['GiftStyle'],
): string {
  return source === 'spray'
    ? i18n.t('wallet.sources.spray', {context: giftStyle})
    : i18n.t(`wallet.sources.${source}`);
}

export function formatFilter(
  filter: Schemas['TransactionFilter'] | 'all',
  giftStyle: Schemas['GiftStyle'],
): string {
  return filter === 'spray'
    ? i18n.t('wallet.filters.spray', {context: giftStyle})
    : i18n.t(`wallet.filters.${filter}`);
}

export function getName({label}: Transaction): string {
  return label || i18n.t('wallet.transactions.anonymous');
}

export function getTitle(transaction: Transaction): string {
  return i18n.t(`wallet.titles.${transaction.kind}`, {name: getName(transaction)});
}

export function getStatus(transaction: Transaction): {label: string; tone: Tone} {
  const statusName = getStatusName(transaction);
  return {label: i18n.t(`wallet.statuses.${statusName}`), tone: statusTones[statusName]};
}

function getStatusName({
  kind,
  isRefunded,
  settledAt,
  payout,
  netKobo,
}: Transaction): keyof typeof statusTones {
  if (isRefunded) {
    return 'refunded';
  }
  if (kind === 'credit') {
    return settledAt ? 'available' : 'pending';
  }
  if (kind === 'payout' && payout) {
    return payout.status;
  }
  return netKobo < 0 ? 'deducted' : 'returned';
}

export function formatSignedNaira(kobo: number): string {
  return kobo > 0 ? `+${formatNaira(kobo)}` : formatNaira(kobo);
}
