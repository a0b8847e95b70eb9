export type SprayRoutes = {
  SpraySetup: {eventId: string};
  Spray: {publicSlug: string};
  ThrowNotes: {paymentId: string};
};

export const sprayScreens = <></>;
