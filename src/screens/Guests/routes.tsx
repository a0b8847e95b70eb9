export type GuestRoutes = {
  Guests: {
    eventId: string;
    filter?: 'invited' | 'accepted' | 'declined' | 'pending_request' | 'checked_in' | 'no_show';
  };
};

export const guestScreens = <></>;
