export type BoardRoutes = {
  Board: {eventId: string};
  BigScreen: {eventId: string};
};

export const boardScreens = <></>;
