export type VendorRoutes = {
  Vendors: {eventId: string};
};

export const vendorScreens = <></>;
