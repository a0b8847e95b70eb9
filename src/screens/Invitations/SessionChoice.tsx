import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {ChoicePill} from '../../components/inputs/ChoicePill';
import {spacing} from '../../constants/layout';

interface SessionChoiceProps {
  title: string;
  value: Schemas['Rsvp'];
  canAccept?: boolean;
  isOnDark?: boolean;
  onChange: (reply: Schemas['Rsvp']) => void;
}

/** A guest's choice between declining and accepting one sub-event. */
export function SessionChoice({
  title,
  value,
  canAccept = true,
  isOnDark,
  onChange,
}: SessionChoiceProps) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={title} style={styles.pills}>
      <ChoicePill
        label={t('invitations.decline')}
        accessibilityLabel={t('invitations.declineSession', {title})}
        isSelected={value === 'declined'}
        isOnDark={isOnDark}
        onPress={() => onChange('declined')}
        style={styles.pill}
      />
      <ChoicePill
        label={t('invitations.accept')}
        accessibilityLabel={t('invitations.acceptSession', {title})}
        isSelected={value === 'accepted'}
        isDisabled={!canAccept}
        isOnDark={isOnDark}
        onPress={() => onChange('accepted')}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', gap: spacing.sm},
  pill: {flex: 1},
});
