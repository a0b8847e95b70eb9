import {Stack} from '../../navigation/Stack';
import {AnalyticsScreen} from './AnalyticsScreen';

export type AnalyticsRoutes = {
  Analytics: {eventId: string};
};

export const analyticsScreens = <Stack.Screen name="Analytics" component={AnalyticsScreen} />;
