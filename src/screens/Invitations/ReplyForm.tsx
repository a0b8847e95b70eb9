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

interface ReplyFormProps {
  invitation: Schemas['Invitation'];
  onReplied: () => void;
}

export function ReplyForm({invitation, onReplied}: ReplyFormProps) {
  const {guest, token, partySizeLimit = guest.maxPartySize} = invitation;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reply = useReply(token);
  const [partySize, setPartySize] = useState(guest.partySize);
  const pendingRsvp = reply.isPending ? reply.variables.rsvp : undefined;
  const replyAnswers = useReplyAnswers(invitation, answers =>
    sendReply({rsvp: 'accepted', partySize, answers}),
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
      {partySizeLimit > 1 && (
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
      {partySizeLimit > 0 && replyAnswers.content}
      <View style={styles.row}>
        {guest.rsvp !== 'declined' && !guest.ticketId && (
          <Button
            label={t('invitations.decline')}
            variant="onDark"
            requiresNetwork
            isLoading={pendingRsvp === 'declined'}
            onPress={() => sendReply({rsvp: 'declined'}).catch(showErrorToast)}
            style={styles.decline}
          />
        )}
        {partySizeLimit > 0 && (
          <Button
            label={t('invitations.accept')}
            icon={Check}
            requiresNetwork
            isLoading={pendingRsvp === 'accepted'}
            onPress={replyAnswers.startAcceptance}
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
