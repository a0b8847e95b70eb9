import type {Schemas} from '../../api/types';
import {Stack} from '../../navigation/Stack';
import {BlockedHostsScreen} from './BlockedHostsScreen';
import {ContactCodeScreen} from './ContactCodeScreen';

export type ProfileRoutes = {
  ContactCode: {contact: Schemas['Contact']};
  BlockedHosts: undefined;
};

export const profileScreens = (
  <>
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="BlockedHosts" component={BlockedHostsScreen} />
  </>
);
