import Copy from 'lucide-react-native/icons/copy';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {TextButton} from '../../components/buttons/TextButton';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {convertToWat, formatDateTime} from '../../utils/dates';
import {formatWeekday} from '../../utils/subEvents';
import {formatTimeAfter} from './eventTimes';
import {useCopyAddress} from './useCopyAddress';

interface InvitedSessionCardProps {
  subEvent: Schemas['SubEventSummary'];
  /** A StatusChip beside the title. */
  chip?: ReactNode;
}

/** A sub-event on an event's dark theme. `children` follow its time and venue. */
export function InvitedSessionCard({
  subEvent,
  chip,
  children,
}: PropsWithChildren<InvitedSessionCardProps>) {
  const {t} = useTranslation();
  const {title, startAt, endAt, venue} = subEvent;
  const copyAddress = useCopyAddress(venue);
  return (
    <Card variant="onDark" style={styles.card}>
      <View style={styles.facts}>
        <View aria-hidden style={styles.day}>
          <Text variant="caption" weight="semibold" color="accent">
            {formatWeekday(startAt)}
          </Text>
          <Text variant="title" color="textOnDark">
            {convertToWat(startAt).getDate()}
          </Text>
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text
              role="heading"
              variant="bodyLarge"
              weight="semibold"
              color="textOnDark"
              style={styles.title}>
              {title}
            </Text>
            {chip}
          </View>
          <Text color="textOnDarkSecondary">
            {t('invitations.timeRange', {
              start: formatDateTime(startAt),
              end: formatTimeAfter(startAt, endAt),
            })}
          </Text>
          <Text color="textOnDarkSecondary">{venue || t('events.venueNotAnnounced')}</Text>
          {venue ? (
            <View style={styles.action}>
              <TextButton
                label={t('invitations.copyAddress')}
                accessibilityLabel={t('invitations.copyAddressOf', {title})}
                icon={Copy}
                color="accent"
                onPress={copyAddress}
              />
            </View>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingVertical: 14},
  facts: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  day: {
    minWidth: 46,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceOnDark,
  },
  texts: {flex: 1},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
  action: {alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md},
});
