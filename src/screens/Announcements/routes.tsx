import {Stack} from '../../navigation/Stack';
import {AnnouncementScreen} from './AnnouncementScreen';

export type AnnouncementRoutes = {
  Announcement: {eventId: string; suggestedMessage?: string};
};

export const announcementScreens = (
  <Stack.Screen name="Announcement" component={AnnouncementScreen} />
);
