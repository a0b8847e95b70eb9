import {Stack} from '../../navigation/Stack';
import {StaffScreen} from './StaffScreen';

export type StaffRoutes = {
  Staff: {eventId: string};
};

export const staffScreens = <Stack.Screen name="Staff" component={StaffScreen} />;
