import {Stack} from '../../navigation/Stack';
import {InvitationScreen} from './InvitationScreen';
import {InvitationsScreen} from './InvitationsScreen';
import {PassScreen} from './PassScreen';

export type InvitationRoutes = {
  Invitations: undefined;
  Invitation: {token: string};
  Pass: {token: string};
};

export const invitationScreens = (
  <>
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="Invitation" component={InvitationScreen} />
    <Stack.Screen name="Pass" component={PassScreen} />
  </>
);
