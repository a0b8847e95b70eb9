import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {useSharedInvitation} from '../../../api/inviteLinks';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {RestrictionNotice} from '../../../components/indicators/RestrictionNotice';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import type {ScreenProps} from '../../../navigation/types';
import {HostMessageCard} from '../../Invitations/HostMessageCard';
import {InvitationView} from '../../Invitations/InvitationView';

/** The invitation of an invite link. It needs no session. */
export function InviteLinkScreen({navigation, route}: ScreenProps<'InviteLink'>) {
  const {token} = route.params;
  const {t} = useTranslation();
  const query = useSharedInvitation(token);

  function renderInvitation(invitation: Schemas['SharedInvitation']) {
    const {event, hostName, needsApproval, restriction} = invitation;
    const isLinkStopped = restriction?.code === 'link_full' || restriction?.code === 'link_closed';
    const replyButtons = (
      <ButtonRow>
        <Button
          label={t('invitations.decline')}
          variant="onDark"
          onPress={() => navigation.navigate('LinkReply', {token, rsvp: 'declined'})}
        />
        <Button
          label={t(needsApproval ? 'inviteLinks.reply.askToCome' : 'invitations.accept')}
          icon={needsApproval ? undefined : Check}
          onPress={() => navigation.navigate('LinkReply', {token, rsvp: 'accepted'})}
        />
      </ButtonRow>
    );
    const reason = (
      <RestrictionNotice
        restriction={restriction}
        message={isLinkStopped ? t('inviteLinks.reply.stoppedNote') : undefined}
      />
    );
    return (
      <InvitationView
        event={event}
        hostName={hostName}
        greeting={restriction ? '' : t('inviteLinks.reply.greeting')}
        notices={<StaleDataBanner query={query} />}
        footer={restriction ? reason : replyButtons}>
        {!restriction && <HostMessageCard message={event.invitationMessage} />}
      </InvitationView>
    );
  }

  return <QueryScreen query={query}>{renderInvitation}</QueryScreen>;
}
