import {Stack} from '../../navigation/Stack';
import {ShareInvitationScreen} from './share/ShareInvitationScreen';

export const inviteLinkScreens = (
  <Stack.Screen name="ShareInvitation" component={ShareInvitationScreen} />
);
