import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReply} from '../../api/invitations';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Stepper} from '../../components/inputs/Stepper';
import {Text} from '../../components/text/Text';
import {showErrorToast} from '../../components/overlays/Toast';
import {spacing} from '../../constants/layout';
import {useReplyAnswers} from '../Questions/answers/useReplyAnswers';
import {areAllDeclined} from './useReplyDraft';

interface ReplyFormProps {
  invitation: Schemas['Invitation'];
  /** The choices on the session cards. Empty unless the guest answers several sub-events. */
  replies: Schemas['SubEventReplies'];
  onReplied: () => void;
}

export function ReplyForm({invitation, replies, onReplied}: ReplyFormProps) {
  const {guest, token, partySizeLimit = guest.maxPartySize} = invitation;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reply = useReply(token);
  const [partySize, setPartySize] = useState(guest.partySize);
  const pendingRsvp = reply.isPending ? reply.variables.rsvp : undefined;
  const subEventReplies = Object.keys(replies).length > 0 ? replies : undefined;
  const isDeclining = areAllDeclined(replies);
  const canDecline =
    guest.rsvp !== 'declined' && !guest.ticketId && !invitation.checkedInSubEventIds;
  const sendDecline = () => sendReply({rsvp: 'declined'}).catch(showErrorToast);
  const replyAnswers = useReplyAnswers(invitation, answers =>
    sendReply({rsvp: 'accepted', partySize, subEventReplies, answers}),
  );

  async function sendReply(input: Schemas['ReplyInput']) {
    await reply.mutateAsync(input);
    onReplied();
    if (input.rsvp === 'accepted') {
      navigation.navigate('Pass', {token});
    }
  }

  return (
    <>
      {partySizeLimit > 1 && !isDeclining && (
        <View style={styles.row}>
          <View style={styles.question}>
            <Text weight="semibold" color="textOnDark">
              {t('invitations.partySizeQuestion')}
            </Text>
            <Text variant="caption" color="textOnDarkSecondary">
              {t('invitations.partySizeLimit', {count: partySizeLimit})}
            </Text>
          </View>
          <Stepper
            label={t('invitations.partySize')}
            value={partySize}
            min={1}
            max={partySizeLimit}
            onChange={setPartySize}
            isOnDark
          />
        </View>
      )}
      {partySizeLimit > 0 && !isDeclining && replyAnswers.content}
      <View style={styles.row}>
        {canDecline && !isDeclining && (
          <Button
            label={t(subEventReplies ? 'invitations.declineAll' : 'invitations.decline')}
            variant="onDark"
            requiresNetwork
            isLoading={pendingRsvp === 'declined'}
            onPress={sendDecline}
            style={styles.decline}
          />
        )}
        {partySizeLimit > 0 && (
          <Button
            label={t(subEventReplies ? 'invitations.sendReply' : 'invitations.accept')}
            icon={subEventReplies ? undefined : Check}
            requiresNetwork
            isLoading={pendingRsvp === (isDeclining ? 'declined' : 'accepted')}
            onPress={isDeclining ? sendDecline : replyAnswers.startAcceptance}
            style={styles.accept}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  question: {flex: 1},
  decline: {flexGrow: 1},
  accept: {flexGrow: 3},
});
