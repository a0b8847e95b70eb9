import {Stack} from '../../navigation/Stack';
import {InviteLinkScreen} from './reply/InviteLinkScreen';
import {LinkReplyScreen} from './reply/LinkReplyScreen';
import {SignedOutReplyScreen} from './reply/SignedOutReplyScreen';
import {ShareInvitationScreen} from './share/ShareInvitationScreen';

const replyScreens = (
  <>
    <Stack.Screen name="InviteLink" component={InviteLinkScreen} />
    <Stack.Screen name="LinkReply" component={LinkReplyScreen} />
  </>
);

export const inviteLinkScreens = (
  <>
    <Stack.Screen name="ShareInvitation" component={ShareInvitationScreen} />
    {replyScreens}
  </>
);

export const signedOutInviteLinkScreens = (
  <>
    {replyScreens}
    <Stack.Screen name="SignedOutReply" component={SignedOutReplyScreen} />
  </>
);
