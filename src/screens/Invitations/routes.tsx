import {Stack} from '../../navigation/Stack';
import {InvitationScreen} from './InvitationScreen';
import {InvitationsScreen} from './InvitationsScreen';
import {PassScreen} from './PassScreen';

export const invitationScreens = (
  <>
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="Invitation" component={InvitationScreen} />
    <Stack.Screen name="Pass" component={PassScreen} />
  </>
);
