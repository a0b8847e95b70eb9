import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/layout';
import {formatTable} from '../Guests/guestLabels';
import {SeatRing} from './SeatRing';
import {describeGroups, describeOccupancy, describeRoom, getTableState} from './tableLabels';

const dotSize = 10;

interface TableCardProps {
  table: Schemas['Table'];
  color: string;
  onPress: () => void;
}

export function TableCard({table, color, onPress}: TableCardProps) {
  const isOver = getTableState(table) === 'over';

  function renderSeat(seatIndex: number) {
    if (seatIndex >= table.seatedCount) {
      return <View style={[styles.dot, styles.freeDot]} />;
    }
    const backgroundColor = seatIndex < table.capacity ? color : colors.errorStrong;
    return <View style={[styles.dot, {backgroundColor}]} />;
  }

  return (
    <Card onPress={onPress} style={[styles.card, isOver && styles.overCard]}>
      <View style={styles.texts}>
        <Text weight="semibold" align="center" numberOfLines={2}>
          {formatTable(table.label)}
        </Text>
        <Text
          variant="caption"
          align="center"
          weight={isOver ? 'semibold' : 'regular'}
          color={isOver ? 'error' : 'textSecondary'}
          numberOfLines={1}>
          {isOver ? describeRoom(table) : describeGroups(table) || describeRoom(table)}
        </Text>
      </View>
      <SeatRing table={table} size={84} seatSize={dotSize} color={color} renderSeat={renderSeat}>
        <View style={[styles.top, isOver && styles.overTop]}>
          <Text
            variant="caption"
            weight="semibold"
            align="center"
            color={isOver ? 'error' : 'textPrimary'}
            allowFontScaling={false}>
            {describeOccupancy(table)}
          </Text>
        </View>
      </SeatRing>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The reversed column lets a screen reader start with the table's name.
  card: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  overCard: {borderColor: colors.errorStrong},
  texts: {alignSelf: 'stretch'},
  top: {
    width: 56,
    height: 56,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  overTop: {backgroundColor: colors.errorSubtle},
  dot: {width: dotSize, height: dotSize, borderRadius: radii.pill},
  freeDot: {borderWidth: 1, borderColor: colors.borderStrong},
});
