import {useNavigation} from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import {hasPass} from '../../api/passes';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ReplyForm} from './ReplyForm';
import type {ReplyDraft} from './useReplyDraft';

interface InvitationFooterProps {
  invitation: Schemas['Invitation'];
  draft: ReplyDraft;
}

export function InvitationFooter({invitation, draft}: InvitationFooterProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {event, state, token} = invitation;

  if (draft.isOpen) {
    return (
      <ReplyForm invitation={invitation} replies={draft.replies} onReplied={draft.closeForm} />
    );
  }
  if (state === 'awaiting_ticket') {
    return (
      <Button
        label={t('discover.getTickets')}
        icon={Ticket}
        onPress={() => navigation.navigate('BuyTickets', {eventId: event.id, inviteToken: token})}
      />
    );
  }
  if (!hasPass(invitation)) {
    return null;
  }
  return (
    <ButtonRow>
      {draft.canChange && (
        <Button
          label={t('invitations.changeReply')}
          variant="onDark"
          requiresNetwork
          onPress={draft.openForm}
        />
      )}
      <Button
        label={t('invitations.showPass')}
        onPress={() => navigation.navigate('Pass', {token})}
      />
    </ButtonRow>
  );
}
