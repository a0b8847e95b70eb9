import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import Send from 'lucide-react-native/icons/send';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type {Schemas} from '../../../api/types';
import type {Tone} from '../../../constants/colors';
import type {IconComponent} from '../../../constants/icons';
import type strings from '../../../locales/en/dashboard.json';
import {i18n} from '../../../locales/i18n';
import {formatCalendarDate, formatRecentTime} from '../../../utils/dates';
import {formatNaira} from '../../../utils/money';
import {formatTable, toPluralValues} from '../../Guests/guestLabels';
import type {Destination} from './destination';
import type {DashboardState, Phase} from './phase';

const maxTaskCount = 3;

interface TaskText {
  title: string;
  caption: string;
}

interface TaskRule {
  name: keyof typeof strings.tasks;
  icon: IconComponent;
  tone: Tone;
  phases: Phase[];
  permission: Schemas['Permission'];
  /** The closing account is a web page and not a screen. */
  destination: Destination | 'closingAccount';
  /** Returns a falsy value when there is nothing to do. */
  findText: (state: DashboardState) => TaskText | false | undefined;
}

export type Task = TaskRule & TaskText;

/** Ordered by descending priority. */
const taskRules: TaskRule[] = [
  {
    name: 'owedRefunds',
    icon: TriangleAlert,
    tone: 'error',
    phases: ['noGuests', 'planning', 'eventDay', 'ended', 'cancelled'],
    permission: 'view_wallet',
    destination: {name: 'Wallet'},
    findText: ({dashboard: {owedRefundKobo}}) =>
      owedRefundKobo > 0 && {
        title: i18n.t('dashboard.tasks.owedRefunds.title'),
        caption: i18n.t('dashboard.tasks.owedRefunds.caption', {
          amount: formatNaira(owedRefundKobo),
        }),
      },
  },
  {
    name: 'requests',
    icon: UserRoundPlus,
    tone: 'brand',
    phases: ['planning', 'eventDay'],
    permission: 'manage_guests',
    destination: {name: 'Guests', params: {filter: 'pending_request'}},
    findText: ({dashboard: {guests, oldestRequestAt}}) =>
      oldestRequestAt !== undefined && {
        title: i18n.t('dashboard.tasks.requests.title', toPluralValues(guests.pendingRequest)),
        caption: i18n.t('dashboard.tasks.requests.caption', {
          time: formatRecentTime(oldestRequestAt),
        }),
      },
  },
  {
    name: 'failedInvitations',
    icon: TriangleAlert,
    tone: 'error',
    phases: ['planning'],
    permission: 'manage_guests',
    destination: {name: 'Guests', params: {filter: 'invite_failed'}},
    findText: ({dashboard: {guests}}) =>
      guests.inviteFailed > 0 && {
        title: i18n.t(
          'dashboard.tasks.failedInvitations.title',
          toPluralValues(guests.inviteFailed),
        ),
        caption: i18n.t('dashboard.tasks.failedInvitations.caption'),
      },
  },
  {
    name: 'awaitedReplies',
    icon: Clock,
    tone: 'warning',
    phases: ['planning'],
    permission: 'manage_guests',
    destination: {name: 'Announcement', params: {audience: 'invited'}},
    findText: findAwaitedReplyText,
  },
  {
    name: 'overfullTables',
    icon: TriangleAlert,
    tone: 'error',
    phases: ['planning', 'eventDay'],
    permission: 'manage_guests',
    destination: {name: 'Tables'},
    findText: findOverfullTableText,
  },
  {
    name: 'unsentInvitations',
    icon: Send,
    tone: 'info',
    phases: ['planning'],
    permission: 'manage_guests',
    destination: {name: 'Guests', params: {filter: 'not_sent'}},
    findText: ({dashboard: {guests}}) =>
      guests.notSent > 0 && {
        title: i18n.t('dashboard.tasks.unsentInvitations.title', toPluralValues(guests.notSent)),
        caption: i18n.t('dashboard.tasks.unsentInvitations.caption'),
      },
  },
  {
    name: 'expectedVendors',
    icon: Store,
    tone: 'warning',
    phases: ['eventDay'],
    permission: 'mark_vendors',
    destination: {name: 'Vendors', params: {filter: 'expected'}},
    findText: ({event, dashboard: {vendorCount, vendorArrivedCount}}) =>
      event.status === 'live' &&
      vendorArrivedCount < vendorCount && {
        title: i18n.t('dashboard.tasks.expectedVendors.title', {
          count: vendorCount - vendorArrivedCount,
        }),
        caption: i18n.t('dashboard.tasks.expectedVendors.caption'),
      },
  },
  {
    name: 'bankAccount',
    icon: Landmark,
    tone: 'success',
    phases: ['ended', 'cancelled'],
    permission: 'manage_payouts',
    destination: {name: 'BankAccount'},
    findText: ({dashboard: {hasBankAccount, availableKobo, pendingKobo}}) =>
      !hasBankAccount &&
      availableKobo + pendingKobo > 0 && {
        title: i18n.t('dashboard.tasks.bankAccount.title'),
        caption: i18n.t('dashboard.tasks.bankAccount.caption'),
      },
  },
  {
    name: 'thankYous',
    icon: Heart,
    tone: 'brand',
    phases: ['ended'],
    permission: 'manage_gifts',
    destination: {name: 'ThankYous'},
    findText: ({dashboard: {wrapUp}}) =>
      wrapUp &&
      wrapUp.pendingGiverCount > 0 && {
        title: i18n.t('dashboard.tasks.thankYous.title'),
        caption: i18n.t(
          'dashboard.tasks.thankYous.caption',
          toPluralValues(wrapUp.pendingGiverCount),
        ),
      },
  },
  {
    name: 'closingAccount',
    icon: FileText,
    tone: 'success',
    phases: ['ended', 'cancelled'],
    permission: 'view_gift_book',
    destination: 'closingAccount',
    findText: ({dashboard: {wrapUp}}) =>
      wrapUp &&
      wrapUp.receivedKobo > 0 && {
        title: i18n.t('dashboard.tasks.closingAccount.title'),
        caption: i18n.t('dashboard.tasks.closingAccount.caption', {
          amount: formatNaira(wrapUp.receivedKobo),
        }),
      },
  },
  {
    name: 'owedVendors',
    icon: Store,
    tone: 'info',
    phases: ['ended'],
    permission: 'manage_vendors',
    destination: {name: 'Vendors'},
    findText: ({dashboard: {vendorOwedCount, vendorOwedKobo}}) =>
      vendorOwedCount > 0 && {
        title: i18n.t('dashboard.tasks.owedVendors.title', {count: vendorOwedCount}),
        caption: i18n.t('dashboard.figures.toPay', {amount: formatNaira(vendorOwedKobo)}),
      },
  },
  {
    name: 'owingOrders',
    icon: ShoppingBag,
    tone: 'warning',
    phases: ['noGuests', 'planning', 'ended'],
    permission: 'manage_orders',
    destination: {name: 'Shop', params: {filter: 'owing'}},
    findText: ({dashboard: {shop}}) =>
      shop &&
      shop.totals.owingCount > 0 && {
        title: i18n.t('dashboard.tasks.owingOrders.title', toPluralValues(shop.totals.owingCount)),
        caption: i18n.t('dashboard.tasks.owingOrders.caption', {
          amount: formatNaira(shop.totals.owedKobo),
        }),
      },
  },
  {
    name: 'uncollectedOrders',
    icon: ShoppingBag,
    tone: 'info',
    phases: ['ended'],
    permission: 'manage_orders',
    destination: {name: 'Shop', params: {filter: 'paid'}},
    findText: ({dashboard: {shop}}) =>
      shop &&
      shop.totals.paidCount > 0 && {
        title: i18n.t(
          'dashboard.tasks.uncollectedOrders.title',
          toPluralValues(shop.totals.paidCount),
        ),
        caption: i18n.t('dashboard.tasks.uncollectedOrders.caption'),
      },
  },
];

export function listTasks(state: DashboardState): Task[] {
  return taskRules
    .filter(rule => rule.phases.includes(state.phase))
    .filter(rule => state.event.permissions.includes(rule.permission))
    .flatMap(rule => {
      const text = rule.findText(state);
      return text ? [{...rule, ...text}] : [];
    })
    .slice(0, maxTaskCount);
}

function findAwaitedReplyText({event, dashboard}: DashboardState): TaskText | undefined {
  if (dashboard.awaitedReplyCount === 0 || event.isPastReplyBy) {
    return undefined;
  }
  return {
    title: i18n.t(
      'dashboard.tasks.awaitedReplies.title',
      toPluralValues(dashboard.awaitedReplyCount),
    ),
    caption: event.replyBy
      ? i18n.t('dashboard.tasks.awaitedReplies.replyBy', {date: formatCalendarDate(event.replyBy)})
      : i18n.t('dashboard.tasks.awaitedReplies.caption'),
  };
}

function findOverfullTableText({dashboard: {seating}}: DashboardState): TaskText | undefined {
  if (!seating.firstOverfullTable) {
    return undefined;
  }
  const {label, seatedCount, capacity} = seating.firstOverfullTable;
  const excess = i18n.t('dashboard.tasks.overfullTables.excess', {
    table: formatTable(label),
    excessCount: seatedCount - capacity,
  });
  if (seating.overfullTableCount > 1) {
    return {
      title: i18n.t('dashboard.tasks.overfullTables.title', {total: seating.overfullTableCount}),
      caption: excess,
    };
  }
  return {
    title: excess,
    caption: i18n.t('dashboard.tasks.overfullTables.caption', {seatedCount, count: capacity}),
  };
}
