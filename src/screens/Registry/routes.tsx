export type RegistryRoutes = {
  Registry: {eventId: string};
  GuestRegistry: {publicSlug: string};
};

export const registryScreens = <></>;
