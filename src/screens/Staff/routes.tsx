import {Stack} from '../../navigation/Stack';
import {StaffScreen} from './StaffScreen';

export const staffScreens = <Stack.Screen name="Staff" getComponent={() => StaffScreen} />;
