import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {Cover} from '../../../components/covers/Cover';
import {CoverTitle} from '../../../components/covers/CoverTitle';
import {EventStatusChip} from '../../../components/indicators/EventStatusChip';
import {Header} from '../../../components/layout/Header';
import type {IconButtonProps} from '../../../components/buttons/IconButton';
import {Text} from '../../../components/text/Text';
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
      <CoverTitle role="heading" variant="displayLarge" title={event.title} />
      <View style={styles.details}>
        <Text color="textOnDarkSecondary" numberOfLines={2} style={styles.caption}>
          {joinDetails(formatDateTime(event.startAt), event.venue)}
        </Text>
        <EventStatusChip status={event.status} />
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  cover: {marginBottom: spacing.xs},
  details: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  caption: {flex: 1},
});
