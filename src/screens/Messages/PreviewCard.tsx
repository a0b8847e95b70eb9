import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReadResult, Schemas} from '../../api/types';
import {TextButton} from '../../components/buttons/TextButton';
import {Notice} from '../../components/indicators/Notice';
import {Card} from '../../components/layout/Card';
import {Skeleton} from '../../components/states/Skeleton';
import {Text} from '../../components/text/Text';
import {spacing} from '../../constants/layout';
import {i18n} from '../../locales/i18n';
import {formatCount} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';

type Preview = Schemas['AnnouncementPreview'];
type Channel = Schemas['AnnouncementChannel'];

interface PreviewCardProps {
  query: ReadResult<Preview>;
  channel: Channel;
  onSeeWho: (reach: Schemas['AudienceReach']) => void;
}

function listDetails(preview: Preview, channel: Channel): string[] {
  const counts = [
    ['byEmail', channel === 'sms' ? preview.emailCount : 0],
    ['withoutPhone', channel === 'whatsapp' ? preview.withoutPhoneCount : 0],
    ['unreachable', preview.unreachableCount],
    ['uninvited', preview.uninvitedCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([name, count]): string => i18n.t(`messages.preview.${name}`, toPluralValues(count)));
}

/** What a message would cost and whom it would miss, if it were sent now. */
export function PreviewCard({query, channel, onSeeWho}: PreviewCardProps) {
  const {t} = useTranslation();
  const preview = query.data;
  if (query.error) {
    return (
      <Notice
        tone="warning"
        icon={CloudAlert}
        title={t('messages.preview.failed')}
        message={query.error.message}
        trailing={<TextButton label={t('common.retry')} color="warning" onPress={query.refetch} />}
      />
    );
  }
  if (!preview) {
    return <Skeleton height={96} />;
  }

  const isSms = channel === 'sms';
  const details = listDetails(preview, channel);
  return (
    <Card variant="brand" style={styles.card}>
      <View style={styles.total}>
        <Text variant="headingSmall">
          {t(
            `messages.preview.totals.${channel}`,
            toPluralValues(isSms ? preview.smsCount : preview.reachedCount),
          )}
        </Text>
        {isSms && preview.smsCount > preview.remainingSmsCount ? (
          <Text variant="caption" weight="semibold" color="error">
            {t('messages.preview.remaining', {total: formatCount(preview.remainingSmsCount)})}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t(`messages.preview.${isSms ? 'dailyLimit' : 'noSms'}`, {
              total: formatCount(preview.dailySmsLimit),
            })}
          </Text>
        )}
      </View>
      <View style={styles.details}>
        <Text color="textSecondary" style={styles.lines}>
          {details.join('\n') || t('messages.guestCount', toPluralValues(preview.reachedCount))}
        </Text>
        <TextButton
          label={t('messages.preview.seeWho')}
          onPress={() => onSeeWho(preview.unreachableCount > 0 ? 'unreachable' : 'reached')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.xs},
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  details: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  lines: {flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.md},
});
