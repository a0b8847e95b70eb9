export type AnnouncementRoutes = {
  Announcement: {eventId: string; suggestedMessage?: string};
};

export const announcementScreens = <></>;
