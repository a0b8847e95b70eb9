export type AnalyticsRoutes = {
  Analytics: {eventId: string};
};

export const analyticsScreens = <></>;
