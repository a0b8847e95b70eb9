import Activity from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import {isActionAllowed} from '../../../api/eventActions';
import type {Schemas} from '../../../api/types';
import type {Tone} from '../../../constants/colors';
import type {IconComponent} from '../../../constants/icons';
import type strings from '../../../locales/en/dashboard.json';
import type {Destination} from './destination';
import * as figures from './figures';
import type {DashboardState, Phase} from './phase';

export type FeatureName = keyof typeof strings.features;

export interface DashboardFeature {
  name: FeatureName;
  icon: IconComponent;
  tone: Tone;
  destination: Destination;
  permission: Schemas['Permission'];
  /** Hides the tile while the event does not allow this. */
  action?: Schemas['EventAction'];
  /** The phases in which the tile precedes the others. */
  leadingPhases?: Phase[];
  /** Returns undefined for a feature without data, which gets a compact tile. */
  findFigure?: (state: DashboardState) => figures.Figure | undefined;
  /** Puts the feature behind More tools, with this caption, until the event has guests or uses it. */
  moreToolsHint?: keyof typeof strings.moreTools.hints;
}

/** The feature that is a button of the header, and so has no tile. */
export const headerFeatureByPhase: Partial<Record<Phase, FeatureName>> = {eventDay: 'share'};

const dashboardFeatures: DashboardFeature[] = [
  {
    name: 'spray',
    icon: Sparkles,
    tone: 'warning',
    destination: {name: 'SpraySetup'},
    permission: 'manage_gifts',
    leadingPhases: ['eventDay', 'ended'],
    findFigure: figures.findSprayFigure,
  },
  {
    name: 'giftBook',
    icon: BookHeart,
    tone: 'success',
    destination: {name: 'GiftBook'},
    permission: 'view_gift_book',
    action: 'record_gifts',
    leadingPhases: ['eventDay', 'ended'],
    findFigure: figures.findGiftBookFigure,
    moreToolsHint: 'giftBook',
  },
  {
    name: 'guests',
    icon: UsersRound,
    tone: 'brand',
    destination: {name: 'Guests'},
    permission: 'manage_guests',
    leadingPhases: ['draft', 'eventDay', 'cancelled'],
    findFigure: figures.findGuestFigure,
  },
  {
    name: 'tables',
    icon: Armchair,
    tone: 'brand',
    destination: {name: 'Tables'},
    permission: 'manage_guests',
    leadingPhases: ['planning'],
    findFigure: figures.findTableFigure,
    moreToolsHint: 'tables',
  },
  {
    name: 'shop',
    icon: ShoppingBag,
    tone: 'warning',
    destination: {name: 'Shop'},
    permission: 'manage_orders',
    leadingPhases: ['planning', 'ended'],
    findFigure: figures.findShopFigure,
    moreToolsHint: 'shop',
  },
  {
    name: 'messages',
    icon: MessageSquareText,
    tone: 'info',
    destination: {name: 'Messages'},
    permission: 'manage_guests',
    action: 'announce',
    leadingPhases: ['planning', 'cancelled'],
    findFigure: figures.findMessageFigure,
    moreToolsHint: 'messages',
  },
  {
    name: 'registry',
    icon: Gift,
    tone: 'success',
    destination: {name: 'Registry'},
    permission: 'manage_gifts',
    leadingPhases: ['ended'],
    findFigure: figures.findRegistryFigure,
  },
  {
    name: 'tickets',
    icon: Ticket,
    tone: 'info',
    destination: {name: 'Tickets'},
    permission: 'manage_tickets',
    leadingPhases: ['ended'],
    findFigure: figures.findTicketFigure,
  },
  {
    name: 'sessions',
    icon: CalendarDays,
    tone: 'info',
    destination: {name: 'Sessions'},
    permission: 'manage_event',
    leadingPhases: ['eventDay'],
    findFigure: figures.findSessionFigure,
    moreToolsHint: 'sessions',
  },
  {
    name: 'questions',
    icon: ClipboardList,
    tone: 'warning',
    destination: {name: 'Questions'},
    permission: 'manage_guests',
    findFigure: figures.findQuestionFigure,
  },
  {
    name: 'vendors',
    icon: Store,
    tone: 'info',
    destination: {name: 'Vendors'},
    permission: 'mark_vendors',
    leadingPhases: ['eventDay'],
    findFigure: figures.findVendorFigure,
  },
  {
    name: 'staff',
    icon: IdCard,
    tone: 'brand',
    destination: {name: 'Staff'},
    permission: 'manage_staff',
    findFigure: figures.findStaffFigure,
  },
  {
    name: 'commandCenter',
    icon: Activity,
    tone: 'brand',
    destination: {name: 'CommandCenter'},
    permission: 'view_reports',
  },
  {
    name: 'wallet',
    icon: Wallet,
    tone: 'success',
    destination: {name: 'Wallet'},
    permission: 'view_wallet',
    leadingPhases: ['cancelled'],
    findFigure: figures.findWalletFigure,
  },
  {
    name: 'analytics',
    icon: ChartColumn,
    tone: 'warning',
    destination: {name: 'Analytics'},
    permission: 'view_reports',
    leadingPhases: ['ended'],
    findFigure: figures.findAttendanceFigure,
  },
  {
    name: 'share',
    icon: Share2,
    tone: 'brand',
    destination: {name: 'ShareInvitation'},
    permission: 'manage_guests',
    action: 'invite',
  },
  {
    name: 'scanner',
    icon: ScanLine,
    tone: 'brand',
    destination: {name: 'Scanner'},
    permission: 'scan_passes',
    action: 'scan',
  },
];

/** Returns the features that the user's role and the event allow, in the order of `phase`. */
export function listFeatures(event: Schemas['Event'], phase: Phase): DashboardFeature[] {
  const allowed = dashboardFeatures.filter(
    ({permission, action}) =>
      event.permissions.includes(permission) && (!action || isActionAllowed(event, action)),
  );
  const leading = allowed.filter(feature => feature.leadingPhases?.includes(phase));
  return [...leading, ...allowed.filter(feature => !leading.includes(feature))];
}

/** The calm style calls the Spray tile Giving. */
export function applyGiftStyle(
  feature: DashboardFeature,
  giftStyle?: Schemas['GiftStyle'],
): DashboardFeature {
  return feature.name === 'spray' && giftStyle === 'calm'
    ? {...feature, name: 'giving', icon: HandHeart}
    : feature;
}
