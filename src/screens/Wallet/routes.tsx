export type WalletRoutes = {
  Wallet: {eventId: string};
  CancelEvent: {eventId: string};
};

export const walletScreens = <></>;
