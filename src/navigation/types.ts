import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AnalyticsRoutes} from '../screens/Analytics/routes';
import type {AnnouncementRoutes} from '../screens/Announcements/routes';
import type {AuthRoutes} from '../screens/Auth/routes';
import type {BoardRoutes} from '../screens/Board/routes';
import type {CheckoutRoutes} from '../screens/Checkout/routes';
import type {CommandCenterRoutes} from '../screens/CommandCenter/routes';
import type {DiscoverRoutes} from '../screens/Discover/routes';
import type {EventRoutes} from '../screens/Events/routes';
import type {GuestRoutes} from '../screens/Guests/routes';
import type {HomeRoutes} from '../screens/Home/routes';
import type {InvitationRoutes} from '../screens/Invitations/routes';
import type {ProfileRoutes} from '../screens/Profile/routes';
import type {RegistryRoutes} from '../screens/Registry/routes';
import type {ScannerRoutes} from '../screens/Scanner/routes';
import type {SprayRoutes} from '../screens/Spray/routes';
import type {StaffRoutes} from '../screens/Staff/routes';
import type {TicketRoutes} from '../screens/Tickets/routes';
import type {VendorRoutes} from '../screens/Vendors/routes';
import type {WalletRoutes} from '../screens/Wallet/routes';

export type TabRoutes = {
  Home: undefined;
  Discover: undefined;
  Passes: undefined;
  Profile: undefined;
};

/** Each area declares its routes and registers its screens in its own routes.tsx. */
export type StackRoutes = {Tabs: NavigatorScreenParams<TabRoutes> | undefined} & AuthRoutes &
  AnalyticsRoutes &
  AnnouncementRoutes &
  BoardRoutes &
  CheckoutRoutes &
  CommandCenterRoutes &
  DiscoverRoutes &
  EventRoutes &
  GuestRoutes &
  HomeRoutes &
  InvitationRoutes &
  ProfileRoutes &
  RegistryRoutes &
  ScannerRoutes &
  SprayRoutes &
  StaffRoutes &
  TicketRoutes &
  VendorRoutes &
  WalletRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
