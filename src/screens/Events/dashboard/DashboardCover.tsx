import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IconButtonProps} from '../../../components/buttons/IconButton';
import {Cover} from '../../../components/covers/Cover';
import {CoverTitle} from '../../../components/covers/CoverTitle';
import {EventStatusChip} from '../../../components/indicators/EventStatusChip';
import {StatusChip} from '../../../components/indicators/StatusChip';
import {Divider} from '../../../components/layout/Divider';
import {Header} from '../../../components/layout/Header';
import {Text} from '../../../components/text/Text';
import {colors} from '../../../constants/colors';
import {spacing} from '../../../constants/layout';
import {i18n} from '../../../locales/i18n';
import {formatDateTime} from '../../../utils/dates';
import {describeDaysAndVenues, findCurrentSubEvent, formatDayRange} from '../../../utils/subEvents';
import {joinDetails} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';
import {countDaysUntilStart, isSetupPhase, type PartialDashboardState} from './phase';

const daysPerWeek = 7;
const daysPerMonth = 30;

interface DashboardCoverProps {
  state: PartialDashboardState;
  actions: IconButtonProps[];
}

export function DashboardCover({state, actions}: DashboardCoverProps) {
  const {event, phase} = state;
  const isSetup = isSetupPhase(phase);
  const countdown = findCountdown(state);
  return (
    <Cover
      branding={event}
      minHeight={isSetup ? 228 : 196}
      tileSize={208}
      isFullBleed
      top={<Header actions={actions} />}
      style={styles.cover}>
      <CoverTitle
        role="heading"
        variant={isSetup ? 'displayLarge' : 'displayMedium'}
        title={event.title}
      />
      <View style={styles.details}>
        <Text color="textOnDarkSecondary" numberOfLines={2} style={styles.caption}>
          {describeEvent(state)}
        </Text>
        {countdown ? (
          <StatusChip label={countdown} tone="accent" />
        ) : (
          <EventStatusChip status={event.status} />
        )}
      </View>
    </Cover>
  );
}

/** Overlays the top of the screen once the cover's own header has scrolled out of view. */
export function CollapsedHeader({state, actions}: DashboardCoverProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {title, status} = state.event;
  return (
    <View style={[styles.collapsedHeader, {paddingTop: insets.top}]}>
      <Header
        title={title}
        caption={findCountdown(state) ?? t(`events.statuses.${status}`)}
        actions={actions}
      />
      <Divider />
    </View>
  );
}

function findCountdown({event, phase}: PartialDashboardState): string | undefined {
  if (event.status !== 'published' || phase === 'noGuests') {
    return undefined;
  }
  const dayCount = Math.max(countDaysUntilStart(event), 0);
  if (dayCount < 2 * daysPerWeek) {
    return i18n.t('dashboard.countdown.days', {count: dayCount});
  }
  return dayCount < 2 * daysPerMonth
    ? i18n.t('dashboard.countdown.weeks', {total: Math.round(dayCount / daysPerWeek)})
    : i18n.t('dashboard.countdown.months', {total: Math.round(dayCount / daysPerMonth)});
}

function describeEvent({event, phase, dashboard}: PartialDashboardState): string {
  const {subEvents} = event;
  if (phase === 'ended' && dashboard?.guests.admittedPeople) {
    const last = subEvents?.at(-1) ?? event;
    return joinDetails(
      countDaysUntilStart(last) === -1
        ? i18n.t('dashboard.yesterday')
        : formatDayRange(event.startAt, last.startAt),
      i18n.t('dashboard.attended', toPluralValues(dashboard.guests.admittedPeople)),
    );
  }
  if (!subEvents) {
    return joinDetails(formatDateTime(event.startAt), event.venue);
  }
  const current = phase === 'eventDay' && findCurrentSubEvent(subEvents, Date.now());
  return current ? joinDetails(current.title, current.venue) : describeDaysAndVenues(subEvents);
}

const styles = StyleSheet.create({
  cover: {gap: spacing.xs, marginBottom: spacing.xs},
  details: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  caption: {flex: 1},
  collapsedHeader: {position: 'absolute', width: '100%', backgroundColor: colors.surface},
});
