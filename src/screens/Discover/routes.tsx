export type DiscoverRoutes = {
  PublicEvent: {eventId: string};
};

export const discoverScreens = <></>;
