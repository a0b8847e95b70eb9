import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Avatar} from '../../components/graphics/Avatar';
import {Text} from '../../components/text/Text';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';
import type {EventTheme} from '../../constants/themes';
import {SeatRing} from './SeatRing';
import {describeOccupancy, describeRoom, getTableState} from './tableLabels';

const seatSize = 32;

interface TableDiagramProps {
  table: Schemas['Table'];
  guests: Schemas['Guest'][];
  theme: EventTheme;
}

export function TableDiagram({table, guests, theme}: TableDiagramProps) {
  const people = guests.flatMap(({name, seatCount = 0}) =>
    Array.from({length: seatCount}, (_, index) => ({name, text: index ? `+${index}` : undefined})),
  );
  const backgroundColor = getTableState(table) === 'over' ? colors.error : theme.background;

  function renderSeat(seatIndex: number) {
    if (seatIndex >= table.seatedCount) {
      return <View style={[styles.seat, styles.freeSeat]} />;
    }
    const person = people[seatIndex];
    return person ? (
      <Avatar {...person} size={seatSize} />
    ) : (
      <View style={[styles.seat, styles.loadingSeat]} />
    );
  }

  return (
    <View style={styles.diagram}>
      <SeatRing
        table={table}
        size={196}
        seatSize={seatSize}
        color={theme.base}
        renderSeat={renderSeat}>
        <View style={[styles.top, {backgroundColor}]}>
          <Text variant="headingSmall" color="textOnDark" align="center" allowFontScaling={false}>
            {describeOccupancy(table)}
          </Text>
          <Text color="textOnDark" align="center" allowFontScaling={false}>
            {describeRoom(table)}
          </Text>
        </View>
      </SeatRing>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {alignItems: 'center'},
  top: {width: 116, height: 116, justifyContent: 'center', borderRadius: radii.pill},
  seat: {width: seatSize, height: seatSize, borderRadius: radii.pill},
  freeSeat: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.borderStrong},
  loadingSeat: {backgroundColor: colors.skeleton},
});
