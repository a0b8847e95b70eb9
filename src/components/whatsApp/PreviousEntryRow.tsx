import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {TextButton} from '../buttons/TextButton';
import {Icon} from '../graphics/Icon';
import {Text} from '../text/Text';
import {spacing} from '../../constants/layout';

interface PreviousEntryRowProps {
  entry: {name: string; status: Schemas['QueueEntryStatus']};
  /** What the row says unless `entry` was skipped. */
  sentText: string;
  isDisabled: boolean;
  onUndo: () => void;
}

export function PreviousEntryRow({entry, sentText, isDisabled, onUndo}: PreviousEntryRowProps) {
  const {t} = useTranslation();
  const {name} = entry;
  const isSent = entry.status === 'sent';
  return (
    <View style={styles.row}>
      <Icon
        icon={isSent ? Check : SkipForward}
        color={isSent ? 'success' : 'textSecondary'}
        size={16}
      />
      <Text color="textSecondary" style={styles.text}>
        {isSent ? sentText : t('messages.queue.previous.skipped', {name})}
      </Text>
      <TextButton
        label={t('messages.queue.undo')}
        accessibilityLabel={t('messages.queue.undoFor', {name})}
        isDisabled={isDisabled}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the button's 44-point target from widening the gaps around it.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: {flex: 1, paddingVertical: spacing.sm},
});
