import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {CoverArt} from '../../components/covers/CoverArt';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {Perforation} from '../../components/graphics/Perforation';
import {QrCode} from '../../components/graphics/QrCode';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme, type Branding} from '../../constants/themes';
import {useDevice} from '../../context/services';
import {formatDateTime, formatTime} from '../../utils/dates';
import {
  describeEventVenue,
  formatEventStart,
  narrowToAttended,
  type EventTimes,
} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {usePassDisplay} from './usePassDisplay';

const maxQrSize = 231;
/** Keeps the code and its quiet zone inside the card on a narrow phone. */
const qrWidthRatio = 0.6;

interface PassCardProps {
  event: Branding & EventTimes & Pick<Schemas['Event'], 'title'>;
  guest: {
    name: string;
    partySize: number;
    passCode: string;
    ticketTierName?: string;
    tableLabel?: string;
    subEventReplies?: Schemas['SubEventReplies'];
  };
  /** A StatusChip beside the name. */
  chip?: ReactNode;
}

/** A QR pass. Its notches have the colour of the event theme's `background`, on which it belongs. */
export function PassCard({event, guest, chip}: PassCardProps) {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const attended = narrowToAttended(event, guest.subEventReplies);
  const listedSubEvents = attended.subEvents?.length === 1 ? undefined : attended.subEvents;
  usePassDisplay();
  return (
    <View style={styles.card}>
      <PassCover event={{...event, ...attended}} />
      <View style={styles.body}>
        <QrCode
          value={guest.passCode}
          size={Math.min(maxQrSize, width * qrWidthRatio)}
          label={t('invitations.pass.qrLabel', {name: guest.name})}
        />
        <Text color="textSecondary" align="center">
          {t('invitations.pass.hint')}
        </Text>
        <Perforation notchColor={createEventTheme(event.themeColor).background} />
        <View style={styles.row}>
          <Text variant="headingSmall" style={styles.name}>
            {guest.name}
          </Text>
          {chip}
        </View>
        <View style={styles.row}>
          <PassField
            label={t('invitations.pass.admits')}
            value={t('invitations.personCount', {count: guest.partySize})}
          />
          <PassField label={t('invitations.pass.ticket')} value={guest.ticketTierName} />
          {!listedSubEvents && (
            <>
              <PassField label={t('invitations.pass.table')} value={guest.tableLabel} />
              <PassField
                label={t('invitations.pass.starts')}
                value={formatTime(attended.startAt)}
              />
            </>
          )}
        </View>
        {listedSubEvents?.map(subEvent => (
          <PassSession key={subEvent.id} subEvent={subEvent} tableLabel={guest.tableLabel} />
        ))}
      </View>
    </View>
  );
}

function PassCover({event}: Pick<PassCardProps, 'event'>) {
  const {t} = useTranslation();
  const {Gradient} = useDevice();
  const {subEvents = []} = event;
  const details =
    subEvents.length > 1
      ? joinDetails(
          formatEventStart(event),
          t('invitations.pass.sessionCount', {total: subEvents.length}),
        )
      : joinDetails(subEvents[0]?.title, formatEventStart(event), describeEventVenue(event));
  return (
    <View style={styles.cover}>
      <View style={styles.art}>
        <CoverArt branding={event} tileSize={176} />
        <Gradient colors={[`${event.themeColor}00`, event.themeColor]} locations={[0.5, 1]} />
      </View>
      <View style={[styles.titles, {backgroundColor: event.themeColor}]}>
        {/* More lines would push the QR code off a small screen. */}
        <CoverTitle title={event.title} numberOfLines={2} />
        <Text color="textOnDark" numberOfLines={2}>
          {details}
        </Text>
      </View>
    </View>
  );
}

interface PassSessionProps {
  subEvent: Schemas['SubEventSummary'];
  tableLabel?: string;
}

function PassSession({subEvent, tableLabel}: PassSessionProps) {
  const {t} = useTranslation();
  const {title, startAt, venue, hasTables} = subEvent;
  return (
    <View style={styles.session}>
      <View style={styles.sessionTexts}>
        <Text variant="bodyLarge" weight="semibold">
          {title}
        </Text>
        <Text color="textSecondary">{formatDateTime(startAt)}</Text>
        {venue ? <Text color="textSecondary">{venue}</Text> : null}
      </View>
      {hasTables && (
        <View style={styles.sessionTable}>
          <PassField label={t('invitations.pass.table')} value={tableLabel} />
        </View>
      )}
    </View>
  );
}

function PassField({label, value}: {label: string; value?: string}) {
  if (!value) {
    return null;
  }
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyLarge" weight="semibold">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {width: '100%', maxWidth: 400, alignSelf: 'center'},
  cover: {borderTopLeftRadius: radii.cover, borderTopRightRadius: radii.cover, overflow: 'hidden'},
  art: {height: 92},
  titles: {paddingHorizontal: spacing.xl, paddingBottom: spacing.lg},
  body: {
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.cover,
    borderBottomRightRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.md,
  },
  session: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  sessionTexts: {flex: 1},
  sessionTable: {maxWidth: '40%'},
  name: {flexShrink: 1},
  field: {maxWidth: '100%', gap: 2},
});
