import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Button} from '../../components/buttons/Button';
import {Touchable} from '../../components/buttons/Touchable';
import {Icon} from '../../components/graphics/Icon';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {formatCount} from '../../utils/text';
import {useRetryButton} from './useRetryButton';

interface DeliverySummaryProps {
  eventId: string;
  batchId: string;
  /** Names the message on the screen that lists its guests. */
  title: string;
  counts: Schemas['MessageCounts'];
}

const statuses = ['sent', 'queued', 'failed', 'unreachable', 'stale'] as const;

/** The outcomes of one batch. It opens the list of guests, and offers Retry while any has failed. */
export function DeliverySummary({eventId, batchId, title, counts}: DeliverySummaryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const figures = statuses
    .map(status => ({status, count: counts[`${status}Count`]}))
    .filter(({status, count}) => count > 0 || (status !== 'queued' && status !== 'stale'));
  const description = figures
    .map(({status, count}) => `${formatCount(count)} ${t(`deliveries.counts.${status}`)}`)
    .join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('deliveries.seeWho', {counts: description})}
        style={styles.link}
        onPress={() => navigation.navigate('Deliveries', {eventId, batchId, title})}>
        <View style={styles.figures}>
          {figures.map(({status, count}) => (
            <View key={status}>
              <Text
                variant="bodyLarge"
                weight="bold"
                color={status === 'failed' && count > 0 ? 'error' : 'textPrimary'}
                isNumeric>
                {formatCount(count)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(`deliveries.counts.${status}`)}
              </Text>
            </View>
          ))}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Touchable>
      {counts.failedCount > 0 && !counts.isArchived && (
        // A list recycles its rows, and the key keeps a pending retry from moving to another batch.
        <RetryButton key={batchId} eventId={eventId} batchId={batchId} counts={counts} />
      )}
    </View>
  );
}

function RetryButton({eventId, batchId, counts}: Omit<DeliverySummaryProps, 'title'>) {
  const {t} = useTranslation();
  const retryButton = useRetryButton(eventId, batchId);
  const label = t('deliveries.retryFailed', {total: formatCount(counts.failedCount)});
  return <Button {...retryButton} label={label} variant="outline" size="small" />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm},
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  figures: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
});
