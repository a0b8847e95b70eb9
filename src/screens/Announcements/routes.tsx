import {Stack} from '../../navigation/Stack';
import {AnnouncementScreen} from './AnnouncementScreen';

export const announcementScreens = (
  <Stack.Screen name="Announcement" component={AnnouncementScreen} />
);
