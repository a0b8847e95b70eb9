import type {Schemas} from '../../api/types';
import {Stack} from '../../navigation/Stack';
import {BuyTicketsScreen} from './buyer/BuyTicketsScreen';
import {OrderSummaryScreen} from './buyer/OrderSummaryScreen';
import {TicketOrderScreen} from './buyer/TicketOrderScreen';
import {TicketsScreen} from './host/TicketsScreen';
import {TierBuyersScreen} from './host/TierBuyersScreen';

export type TicketRoutes = {
  Tickets: {eventId: string};
  TierBuyers: {eventId: string; tierId: string};
  BuyTickets: {eventId: string; inviteToken?: string};
  OrderSummary: {
    eventTitle: string;
    tier: Pick<Schemas['TicketTier'], 'id' | 'name' | 'priceKobo'>;
    quantity: number;
    inviteToken?: string;
  };
  TicketOrder: {paymentId: string};
};

export const ticketScreens = (
  <>
    <Stack.Screen name="Tickets" component={TicketsScreen} />
    <Stack.Screen name="TierBuyers" component={TierBuyersScreen} />
    <Stack.Screen name="BuyTickets" component={BuyTicketsScreen} />
    <Stack.Screen name="OrderSummary" component={OrderSummaryScreen} />
    <Stack.Screen name="TicketOrder" component={TicketOrderScreen} />
  </>
);
