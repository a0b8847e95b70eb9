import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useSendCode} from '../../../api/auth';
import {isCodeRequired, useLinkReply} from '../../../api/inviteLinks';
import {hasPass} from '../../../api/passes';
import type {Schemas} from '../../../api/types';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {emptyContactValues, selectContact} from '../../../components/forms/FormContactField';
import {useSession} from '../../../context/services';
import type {PendingCode} from '../../../db/pendingCode';
import type {ScreenProps} from '../../../navigation/types';
import {areAllDeclined} from '../../Invitations/useReplyDraft';
import {fillAnswers} from '../../Questions/answers/answerValues';

/** The state of a reply through an invite link, including the code that the server may ask for. */
export function useLinkReplyForm(
  invitation: Schemas['SharedInvitation'],
  rsvp: Schemas['InviteLinkRsvp'],
) {
  const navigation = useNavigation<ScreenProps<'LinkReply'>['navigation']>();
  const user = useSession(state => state.session?.user);
  const reply = useLinkReply(invitation.token);
  const sendCode = useSendCode();
  const questions = rsvp === 'accepted' ? invitation.questions ?? [] : [];
  const {subEvents = []} = invitation.event;
  // A ticket decides the sub-events itself.
  const answerableSubEvents =
    rsvp === 'accepted' && subEvents.length > 1 && !invitation.needsTicket ? subEvents : [];
  const defaultReplies: Schemas['SubEventReplies'] = Object.fromEntries(
    answerableSubEvents.map(({id}) => [id, 'accepted']),
  );
  const form = useForm({
    defaultValues: {
      ...emptyContactValues,
      name: user?.displayName ?? '',
      partySize: 1,
      subEventReplies: defaultReplies,
      code: '',
      answers: fillAnswers(questions),
    },
  });
  const [ownContact, setOwnContact] = useState<Schemas['Contact'] | undefined>(
    user && (user.phone ? {phone: user.phone} : {email: user.email}),
  );
  const [lastCode, setLastCode] = useState<PendingCode & {reason: string}>();
  const contact = ownContact ?? selectContact(form.watch());
  // Correcting a mistyped contact also ends the need for its code.
  const isSameContact = JSON.stringify(lastCode?.contact) === JSON.stringify(contact);
  const pendingCode = isSameContact ? lastCode : undefined;

  function recordCodeSent(reason: string) {
    form.setValue('code', '');
    setLastCode({contact, reason, sentAt: Date.now()});
  }

  function openResult({token, state}: Schemas['InviteLinkReply']) {
    const signedInRoute = hasPass({state}) ? 'Pass' : 'Invitation';
    navigation.popToTop();
    navigation.navigate(user ? signedInRoute : 'SignedOutReply', {token});
  }

  const submitForm = createSubmitHandler(form, async values => {
    const {name, partySize, subEventReplies, code, answers} = values;
    try {
      const input = {
        ...contact,
        name,
        rsvp: areAllDeclined(subEventReplies) ? 'declined' : rsvp,
        partySize,
        subEventReplies: answerableSubEvents.length > 0 ? subEventReplies : undefined,
        code: pendingCode && code,
        answers: questions.length > 0 ? answers : undefined,
      };
      openResult(await reply.mutateAsync(input));
    } catch (error) {
      if (!isCodeRequired(error)) {
        throw error;
      }
      // The field appears even if this send is refused, because an earlier code may still be valid.
      recordCodeSent(error.message);
      await sendCode.mutateAsync(contact);
    }
  });

  return {
    form,
    submitForm,
    questions,
    answerableSubEvents,
    ownContact,
    clearOwnContact: () => setOwnContact(undefined),
    pendingCode,
    recordCodeSent,
  };
}
