import {Stack} from '../../navigation/Stack';
import {BuyTicketsScreen} from './buyer/BuyTicketsScreen';
import {OrderSummaryScreen} from './buyer/OrderSummaryScreen';
import {TicketOrderScreen} from './buyer/TicketOrderScreen';
import {DiscountCodesScreen} from './discounts/DiscountCodesScreen';
import {DiscountLinkScreen} from './discounts/DiscountLinkScreen';
import {TicketsScreen} from './host/TicketsScreen';
import {TierBuyersScreen} from './host/TierBuyersScreen';
import {TransferTicketScreen} from './TransferTicketScreen';

export const ticketScreens = (
  <>
    <Stack.Screen name="Tickets" getComponent={() => TicketsScreen} />
    <Stack.Screen name="TierBuyers" getComponent={() => TierBuyersScreen} />
    <Stack.Screen name="DiscountCodes" getComponent={() => DiscountCodesScreen} />
    <Stack.Screen name="DiscountLink" getComponent={() => DiscountLinkScreen} />
    <Stack.Screen name="BuyTickets" getComponent={() => BuyTicketsScreen} />
    <Stack.Screen name="OrderSummary" getComponent={() => OrderSummaryScreen} />
    <Stack.Screen name="TicketOrder" getComponent={() => TicketOrderScreen} />
    <Stack.Screen name="TransferTicket" getComponent={() => TransferTicketScreen} />
  </>
);
