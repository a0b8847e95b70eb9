import {Stack} from '../../navigation/Stack';
import {BlockedHostsScreen} from './BlockedHostsScreen';
import {ContactCodeScreen} from './ContactCodeScreen';

export const profileScreens = (
  <>
    <Stack.Screen name="ContactCode" getComponent={() => ContactCodeScreen} />
    <Stack.Screen name="BlockedHosts" getComponent={() => BlockedHostsScreen} />
  </>
);
