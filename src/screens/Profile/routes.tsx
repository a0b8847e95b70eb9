import {Stack} from '../../navigation/Stack';
import {BlockedHostsScreen} from './BlockedHostsScreen';
import {ContactCodeScreen} from './ContactCodeScreen';

export const profileScreens = (
  <>
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="BlockedHosts" component={BlockedHostsScreen} />
  </>
);
