import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRequestAttendance} from '../../api/discover';
import {convertToApiError} from '../../api/errors';
import {hasPass} from '../../api/passes';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {showErrorToast, showSuccessToast} from '../../components/overlays/Toast';
import {AnswersSheet} from '../Questions/answers/AnswersSheet';

interface AttendButtonProps {
  event: Schemas['DiscoveredEvent'];
  /** A list does not know this, and learns it from the request's error. */
  isTicketRequired?: boolean;
}

/** The user's next step towards a public event. */
export function AttendButton({event, isTicketRequired}: AttendButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {attendance} = event;
  const openTickets = () => navigation.navigate('BuyTickets', {eventId: event.id});

  if (event.role !== 'visitor' && event.role !== 'guest') {
    return (
      <Button
        label={t(
          event.permissions.includes('manage_event') ? 'discover.manage' : 'discover.openDashboard',
        )}
        variant="onDark"
        onPress={() => navigation.navigate('EventDashboard', {eventId: event.id})}
      />
    );
  }
  if (attendance && hasPass(attendance)) {
    return (
      <Button
        label={t('invitations.showPass')}
        onPress={() => navigation.navigate('Pass', {token: attendance.token})}
      />
    );
  }
  if (attendance) {
    const isRequest = attendance.state === 'awaiting_approval' || attendance.state === 'rejected';
    return (
      <Button
        label={t(isRequest ? 'discover.viewRequest' : 'invitations.viewInvitation')}
        variant="onDark"
        onPress={() => navigation.navigate('Invitation', {token: attendance.token})}
      />
    );
  }
  if (isTicketRequired) {
    return <Button label={t('discover.getTickets')} onPress={openTickets} />;
  }
  if (event.isPastReplyBy && isTicketRequired === false) {
    return null;
  }
  return <RequestButton event={event} onTicketRequired={openTickets} />;
}

interface RequestButtonProps {
  event: Schemas['DiscoveredEvent'];
  onTicketRequired: () => void;
}

function RequestButton({event, onTicketRequired}: RequestButtonProps) {
  const {t} = useTranslation();
  const request = useRequestAttendance(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {questions = []} = event;

  async function sendRequest(answers?: Schemas['Answers']) {
    try {
      const guest = await request.mutateAsync({answers});
      showSuccessToast(t(guest.passCode ? 'discover.accepted' : 'discover.requested'));
    } catch (error) {
      if (convertToApiError(error).code !== 'ticket_required') {
        throw error;
      }
      onTicketRequired();
    }
  }

  return (
    <>
      <Button
        label={t('discover.request')}
        requiresNetwork
        isLoading={request.isPending}
        onPress={() =>
          questions.length > 0 ? setIsSheetOpen(true) : sendRequest().catch(showErrorToast)
        }
      />
      {isSheetOpen && (
        <AnswersSheet
          title={t('questions.own.replyTitle')}
          submitLabel={t('questions.own.sendRequest')}
          questions={questions}
          onSubmit={sendRequest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
