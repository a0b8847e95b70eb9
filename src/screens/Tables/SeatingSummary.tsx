import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {TextButton} from '../../components/buttons/TextButton';
import {Icon} from '../../components/graphics/Icon';
import {Card} from '../../components/layout/Card';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/layout';
import {formatCount} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';

interface SeatingSummaryProps {
  eventId: string;
  plan: Schemas['SeatingPlan'];
  onUndo: (runId: string) => void;
}

export function SeatingSummary({eventId, plan, onUndo}: SeatingSummaryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {seatedCount, unseatedCount, undoableRun} = plan;
  if (seatedCount + unseatedCount === 0) {
    return null;
  }
  const caption = t('tables.unseated.progress', {
    seated: formatCount(seatedCount),
    total: formatCount(seatedCount + unseatedCount),
  });
  return (
    <Card variant="brand" hasRows>
      {unseatedCount > 0 ? (
        <ListRow
          title={t('tables.unseated.count', {total: formatCount(unseatedCount)})}
          caption={caption}
          leading={<Icon icon={UsersRound} color="textBrand" />}
          hasChevron
          onPress={() => navigation.navigate('UnseatedGuests', {eventId})}
        />
      ) : (
        <ListRow
          title={t('tables.unseated.noneTitle')}
          caption={caption}
          leading={<Icon icon={Check} color="success" />}
        />
      )}
      {undoableRun && (
        <View style={styles.run}>
          <Text variant="caption" color="textSecondary" aria-live="polite" style={styles.runText}>
            {t('tables.auto.seated', toPluralValues(undoableRun.seatedCount))}
          </Text>
          <TextButton label={t('tables.auto.undo')} onPress={() => onUndo(undoableRun.id)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  run: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.primaryMuted,
  },
  runText: {flex: 1},
});
