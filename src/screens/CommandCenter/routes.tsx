export type CommandCenterRoutes = {
  CommandCenter: {eventId: string};
};

export const commandCenterScreens = <></>;
