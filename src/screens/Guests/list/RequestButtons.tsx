import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {IconButton} from '../../../components/buttons/IconButton';
import {spacing} from '../../../constants/layout';
import {useAnswerRequest} from '../useAnswerRequest';

export function RequestButtons({guest}: {guest: Schemas['Guest']}) {
  const {t} = useTranslation();
  const {answerRequest, pendingAnswer} = useAnswerRequest(guest);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={X}
        label={t('guests.requests.rejectGuest', {name: guest.name})}
        requiresNetwork
        isLoading={pendingAnswer === 'rejected'}
        isDisabled={pendingAnswer === 'accepted'}
        onPress={() => answerRequest('rejected')}
      />
      <IconButton
        icon={Check}
        label={t('guests.requests.approveGuest', {name: guest.name})}
        variant="primary"
        requiresNetwork
        isLoading={pendingAnswer === 'accepted'}
        isDisabled={pendingAnswer === 'rejected'}
        onPress={() => answerRequest('accepted')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
});
