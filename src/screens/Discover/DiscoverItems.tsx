import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Cover} from '../../components/covers/Cover';
import {CoverThumbnail} from '../../components/covers/CoverArt';
import {CoverChip} from '../../components/covers/CoverChip';
import {CoverTitle} from '../../components/covers/CoverTitle';
import {EventStatusChip} from '../../components/indicators/EventStatusChip';
import {ListRow} from '../../components/lists/ListRow';
import {Text} from '../../components/text/Text';
import {Touchable} from '../../components/buttons/Touchable';
import {eventTypeIcons} from '../../constants/eventTypes';
import {radii, spacing} from '../../constants/layout';
import {createEventTheme} from '../../constants/themes';
import {formatDate, formatTime, type Timestamp} from '../../utils/dates';
import {describeEventVenue, formatEventStart} from '../../utils/subEvents';
import {joinDetails} from '../../utils/text';
import {InvitationChip} from '../Invitations/InvitationState';
import {AttendButton} from './AttendButton';

export const featuredCoverHeight = 280;

export interface DiscoverItemProps {
  event: Schemas['DiscoveredEvent'];
  onPress: () => void;
}

function formatStart(startAt: Timestamp): string {
  return joinDetails(formatDate(startAt), formatTime(startAt));
}

function renderChip({attendance, status}: Schemas['DiscoveredEvent']) {
  if (attendance) {
    return <InvitationChip state={attendance.state} />;
  }
  return status === 'live' ? <EventStatusChip status={status} /> : null;
}

export function FeaturedEvent({event, onPress}: DiscoverItemProps) {
  const {t} = useTranslation();
  const chips = (
    <>
      <CoverChip
        themeColor={event.themeColor}
        icon={eventTypeIcons[event.type]}
        label={t(`events.types.${event.type}`)}
      />
      {renderChip(event)}
    </>
  );
  return (
    <View style={[styles.card, {backgroundColor: createEventTheme(event.themeColor).background}]}>
      <Touchable onPress={onPress}>
        <Cover
          branding={event}
          minHeight={featuredCoverHeight}
          top={chips}
          tileSize={350}
          style={styles.cover}>
          <Text weight="semibold" color="accent">
            {formatEventStart(event, formatStart)}
          </Text>
          <CoverTitle title={event.title} />
          <Text color="textOnDarkSecondary" numberOfLines={1}>
            {describeEventVenue(event) || t('events.venueNotAnnounced')}
          </Text>
        </Cover>
      </Touchable>
      <View style={styles.action}>
        <AttendButton event={event} />
      </View>
    </View>
  );
}

export function DiscoverRow({event, onPress}: DiscoverItemProps) {
  const chip = renderChip(event);
  return (
    <ListRow
      overline={formatEventStart(event, formatStart)}
      title={event.title}
      caption={describeEventVenue(event)}
      leading={<CoverThumbnail branding={event} size={72} />}
      trailing={chip}
      hasChevron={!chip}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.sm, borderRadius: radii.cover},
  cover: {borderBottomLeftRadius: 0, borderBottomRightRadius: 0},
  action: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
