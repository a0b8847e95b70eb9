import {useQueryClient} from '@tanstack/react-query';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useInvitationProgress} from '../../../api/announcements';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {Notice} from '../../../components/indicators/Notice';
import {ProgressBar} from '../../../components/indicators/Progress';
import {Text} from '../../../components/text/Text';
import {TextButton} from '../../../components/buttons/TextButton';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/layout';
import {formatCount} from '../../../utils/text';
import {SendInvitationsSheet} from './SendInvitationsSheet';

/** Shows a running send, and then its failures with Retry. It renders nothing when there is neither. */
export function InvitationProgress({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const progress = useInvitationProgress(eventId).data;
  const [isRetrying, setIsRetrying] = useState(false);
  const isSending = Boolean(progress?.queuedCount);
  const failedCount = progress?.failedCount ?? 0;
  useRefreshAfterSending(isSending);

  return (
    <>
      {progress && isSending && <SendingCard progress={progress} />}
      {(!isSending || progress?.isDelayed) && failedCount > 0 && (
        <Notice
          tone="warning"
          icon={MailWarning}
          title={t('announcements.progress.failed', {
            count: failedCount,
            total: formatCount(failedCount),
          })}
          trailing={
            <TextButton
              label={t('common.retry')}
              accessibilityLabel={t('announcements.progress.retry')}
              color="warning"
              onPress={() => setIsRetrying(true)}
            />
          }
        />
      )}
      {isRetrying && (
        <SendInvitationsSheet eventId={eventId} onlyFailed onClose={() => setIsRetrying(false)} />
      )}
    </>
  );
}

/** Reloads the screen when the last invitation has gone, so each guest shows its outcome. */
function useRefreshAfterSending(isSending: boolean) {
  const queryClient = useQueryClient();
  const wasSending = useRef(false);
  useEffect(() => {
    if (wasSending.current && !isSending) {
      queryClient.invalidateQueries();
    }
    wasSending.current = isSending;
  }, [isSending, queryClient]);
}

function SendingCard({progress}: {progress: Schemas['InvitationProgress']}) {
  const {t} = useTranslation();
  const total = progress.sentCount + progress.queuedCount;
  const label = t('announcements.progress.sending');
  return (
    <Card variant="brand" style={styles.card}>
      <View style={styles.labels}>
        <Text weight="semibold">{label}</Text>
        <Text color="textSecondary" isNumeric>
          {t('announcements.progress.count', {
            sent: formatCount(progress.sentCount),
            total: formatCount(total),
          })}
        </Text>
      </View>
      <ProgressBar
        label={label}
        value={progress.sentCount}
        total={total}
        trackColor={colors.primaryMuted}
      />
      {progress.isDelayed && (
        <Text variant="caption" color="textSecondary">
          {t('announcements.progress.delayed')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  labels: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});
