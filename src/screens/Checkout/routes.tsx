export type CheckoutRoutes = {
  Checkout: {paymentId: string; checkoutUrl?: string};
};

export const checkoutScreens = <></>;
