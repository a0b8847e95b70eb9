export type TicketRoutes = {
  Tickets: {eventId: string};
  BuyTickets: {eventId: string; inviteToken?: string};
  TicketOrder: {paymentId: string};
};

export const ticketScreens = <></>;
