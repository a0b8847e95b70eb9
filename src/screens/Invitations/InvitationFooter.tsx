import {useNavigation} from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasPass} from '../../api/passes';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {ReplyForm} from './ReplyForm';

export function InvitationFooter({invitation}: {invitation: Schemas['Invitation']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isChangingReply, setIsChangingReply] = useState(false);
  const {event, guest, state, token} = invitation;
  const canChangeReply = state === 'going' && (!guest.ticketId || guest.maxPartySize > 1);

  if (state === 'declined' && event.isPastReplyBy) {
    return null;
  }
  if (state === 'invited' || state === 'declined' || (canChangeReply && isChangingReply)) {
    return <ReplyForm invitation={invitation} onReplied={() => setIsChangingReply(false)} />;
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
      {canChangeReply && (
        <Button
          label={t('invitations.changeReply')}
          variant="onDark"
          requiresNetwork
          onPress={() => setIsChangingReply(true)}
        />
      )}
      <Button
        label={t('invitations.showPass')}
        onPress={() => navigation.navigate('Pass', {token})}
      />
    </ButtonRow>
  );
}
