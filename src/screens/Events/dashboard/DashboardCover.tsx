import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Cover} from '../../../components/covers/Cover';
import {EventStatusChip} from '../../../components/EventStatusChip';
import {Header} from '../../../components/Header';
import type {IconButtonProps} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {spacing} from '../../../constants/layout';
import {formatDateTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

export function DashboardCover({
  event,
  actions,
}: {
  event: Schemas['Event'];
  actions: IconButtonProps[];
}) {
  return (
    <Cover
      branding={event}
      minHeight={228}
      tileSize={208}
      isFullBleed
      top={<Header actions={actions} />}
      style={styles.cover}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="displayLarge"
          color="textOnDark"
          numberOfLines={2}
          style={styles.title}>
          {event.title}
        </Text>
        <EventStatusChip status={event.status} />
      </View>
      <Text color="textOnDarkSecondary" numberOfLines={2}>
        {joinDetails(formatDateTime(event.startAt), event.venue)}
      </Text>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: {marginBottom: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
});
