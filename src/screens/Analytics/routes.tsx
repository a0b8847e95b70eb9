import {Stack} from '../../navigation/Stack';
import {AnalyticsScreen} from './AnalyticsScreen';

export const analyticsScreens = (
  <Stack.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
);
