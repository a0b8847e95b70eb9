import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {GuestSegment} from '../api/guests';
import type {AudienceChoice} from '../api/messages';
import type {EventDetails} from '../api/relativeSchedule';
import type {TransferSource} from '../api/ticketTransfers';
import type {OrderKey} from '../api/shopping';
import type {Schemas} from '../api/types';

export type TabRoutes = {
  Home: undefined;
  Discover: undefined;
  Passes: undefined;
  Profile: undefined;
};

/** Whether the payer is on Paystack's page, has reached its end, or has left it early. */
export type CheckoutStep = 'paying' | 'submitted' | 'closed';

/** The event form's values: what it saves, and what shows the chosen photo. */
export type EventValues = EventDetails & {
  coverUrl: string;
  coverWidth: number;
  coverHeight: number;
};

/** The parameters of every screen. Each area registers its screens in its own routes.tsx. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Analytics: {eventId: string};

  Messages: {eventId: string};
  WhatsAppQueue: {eventId: string; queueId: string};
  QueueEntries: {eventId: string; queueId: string};
  ScheduledMessage: {eventId: string; announcement: Schemas['Announcement']};
  MessageAudience: {eventId: string; choice: AudienceChoice; reach: Schemas['AudienceReach']};
  Announcement: {
    eventId: string;
    audience?: Schemas['AnnouncementAudience'];
    channel?: Schemas['AnnouncementChannel'];
    suggestedMessage?: string;
    segment?: GuestSegment;
  };

  SignIn: undefined;
  SignInCode: {contact: Schemas['Contact']};
  EnterName: undefined;

  Board: {eventId: string};
  BigScreen: {eventId: string};

  /** `initialStep` resumes a checkout at its status in place of Paystack's page. */
  Checkout: {paymentId: string; checkoutUrl?: string; initialStep?: CheckoutStep};
  Payments: undefined;
  Receipt: {paymentId: string};

  CommandCenter: {eventId: string};

  PublicEvent: {eventId: string};

  CreateEvent: undefined;
  EditEvent: {eventId: string};
  EventPreview: {
    values: EventValues;
    subEvents?: Schemas['SubEventSummary'][];
    hostName?: string;
    isSaved?: boolean;
  };
  EventDashboard: {eventId: string};

  GiftBook: {eventId: string};
  RecordGift: {eventId: string; method?: 'pledge'};
  Pledges: {eventId: string};
  Pledge: {eventId: string; pledgeId: string};

  Deliveries: {eventId: string; batchId: string; title: string};
  Guests: {eventId: string; filter?: Schemas['GuestFilter']; subEventId?: string};
  ImportGuests: {eventId: string};

  Handover: {eventId: string};
  ReceivedOffer: {offerId: string};

  MyEvents: undefined;

  Invitations: undefined;
  Invitation: {token: string};
  Pass: {token: string};

  ShareInvitation: {eventId: string};
  InviteLink: {token: string};
  LinkReply: {token: string; rsvp: Schemas['InviteLinkRsvp']};
  /** `token` is that of the guest's personal link. */
  SignedOutReply: {token: string};

  ContactCode: {contact: Schemas['Contact']};
  BlockedHosts: undefined;

  Questions: {eventId: string};
  /** `answer` keeps one answer. An empty one keeps the guests who gave none. */
  Answers: {eventId: string; questionId: string; prompt: string; answer?: string};

  Registry: {eventId: string};
  /** `guestName` is the name on the invitation that leads to a gift. */
  GuestRegistry: {publicSlug: string; guestName?: string};
  Contribute: {publicSlug: string; fundId: string; guestName?: string; isLeadFund?: boolean};
  BuyItem: {publicSlug: string; itemId: string; guestName?: string};

  Rounds: {eventId: string};
  EditRounds: {eventId: string};

  /** `checkpointId` is preselected once on each phone, and the order checkpoint on each visit with `collectsOrders`. */
  Scanner: {eventId: string; checkpointId?: string; collectsOrders?: boolean};
  Gates: {eventId: string};
  FlaggedOrders: {eventId: string};

  Sessions: {eventId: string};

  Shop: {eventId: string; filter?: Schemas['ShopOrderFilter']};
  Products: {eventId: string};
  AddOrder: {eventId: string};
  OrderDetails: {eventId: string; orderId: string};
  Shopping: {eventId: string; inviteToken?: string};
  InvitationShop: {token: string};
  BuyerOrder: OrderKey;
  SignedOutOrder: {token: string};

  SpraySetup: {eventId: string};
  /** A new `previousPaymentId` clears the form for the next spray. */
  Spray: {
    publicSlug: string;
    guestName?: string;
    previousPaymentId?: string;
    isGeneralGift?: boolean;
  };
  ThrowNotes: {paymentId: string};

  Staff: {eventId: string};

  Tables: {eventId: string};
  /** With `tableId`, one tap seats a guest at that table. */
  UnseatedGuests: {eventId: string; tableId?: string};

  ThankYous: {eventId: string};
  Givers: {eventId: string; status?: Schemas['QueueEntryStatus']};

  Tickets: {eventId: string};
  TierBuyers: {eventId: string; tierId: string};
  /** `hiddenTier` opens the form of a code that unlocks it. */
  DiscountCodes: {eventId: string; hiddenTier?: Pick<Schemas['TicketTier'], 'id' | 'name'>};
  DiscountLink: {token: string};
  BuyTickets: {eventId: string; inviteToken?: string};
  OrderSummary: {
    eventTitle: string;
    tier: Pick<Schemas['TicketTier'], 'id' | 'eventId' | 'name' | 'priceKobo'>;
    quantity: number;
    inviteToken?: string;
  };
  TicketOrder: {paymentId: string};
  TransferTicket: {source: TransferSource; holderName: string; tierName?: string};

  AddUsher: {eventId: string};
  ScanGateCode: undefined;
  JoinGate: {token: string};

  Vendors: {eventId: string; filter?: Schemas['VendorFilter']};

  Wallet: {eventId: string};
  Transactions: {eventId: string};
  OwedRefunds: {eventId: string};
  BankAccount: {eventId: string};
  CancelEvent: {eventId: string};
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
