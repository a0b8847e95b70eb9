import {Stack} from '../../navigation/Stack';
import {BuyTicketsScreen} from './buyer/BuyTicketsScreen';
import {OrderSummaryScreen} from './buyer/OrderSummaryScreen';
import {TicketOrderScreen} from './buyer/TicketOrderScreen';
import {TicketsScreen} from './host/TicketsScreen';
import {TierBuyersScreen} from './host/TierBuyersScreen';

export const ticketScreens = (
  <>
    <Stack.Screen name="Tickets" component={TicketsScreen} />
    <Stack.Screen name="TierBuyers" component={TierBuyersScreen} />
    <Stack.Screen name="BuyTickets" component={BuyTicketsScreen} />
    <Stack.Screen name="OrderSummary" component={OrderSummaryScreen} />
    <Stack.Screen name="TicketOrder" component={TicketOrderScreen} />
  </>
);
