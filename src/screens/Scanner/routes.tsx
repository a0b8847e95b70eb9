export type ScannerRoutes = {
  Scanner: {eventId: string};
  Gates: {eventId: string};
};

export const scannerScreens = <></>;
