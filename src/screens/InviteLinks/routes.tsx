import {Stack} from '../../navigation/Stack';
import {InviteLinkScreen} from './reply/InviteLinkScreen';
import {LinkReplyScreen} from './reply/LinkReplyScreen';
import {SignedOutReplyScreen} from './reply/SignedOutReplyScreen';
import {ShareInvitationScreen} from './share/ShareInvitationScreen';

const replyScreens = (
  <>
    <Stack.Screen name="InviteLink" getComponent={() => InviteLinkScreen} />
    <Stack.Screen name="LinkReply" getComponent={() => LinkReplyScreen} />
  </>
);

export const inviteLinkScreens = (
  <>
    <Stack.Screen name="ShareInvitation" getComponent={() => ShareInvitationScreen} />
    {replyScreens}
  </>
);

export const signedOutInviteLinkScreens = (
  <>
    {replyScreens}
    <Stack.Screen name="SignedOutReply" getComponent={() => SignedOutReplyScreen} />
  </>
);
