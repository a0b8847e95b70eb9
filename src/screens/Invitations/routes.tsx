import {Stack} from '../../navigation/Stack';
import {InvitationScreen} from './InvitationScreen';
import {InvitationsScreen} from './InvitationsScreen';
import {PassScreen} from './PassScreen';

export const invitationScreens = (
  <>
    <Stack.Screen name="Invitations" getComponent={() => InvitationsScreen} />
    <Stack.Screen name="Invitation" getComponent={() => InvitationScreen} />
    <Stack.Screen name="Pass" getComponent={() => PassScreen} />
  </>
);
