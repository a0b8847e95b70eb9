import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {ProgressRing} from '../../components/indicators/Progress';
import {colors} from '../../constants/colors';
import {getTableState} from './tableLabels';

const maxDrawnSeats = 16;

interface SeatRingProps {
  table: Schemas['Table'];
  size: number;
  seatSize: number;
  color: string;
  renderSeat: (seatIndex: number) => ReactNode;
}

/** Draws a table's seats around `children`, or a progress ring when they are too many. */
export function SeatRing({
  table,
  size,
  seatSize,
  color,
  renderSeat,
  children,
}: PropsWithChildren<SeatRingProps>) {
  const seatCount = Math.max(table.capacity, table.seatedCount);
  if (seatCount > maxDrawnSeats) {
    return (
      <ProgressRing
        size={size}
        value={table.seatedCount}
        total={table.capacity}
        color={getTableState(table) === 'over' ? colors.errorStrong : color}
        trackColor={colors.border}>
        {children}
      </ProgressRing>
    );
  }

  function getSeatPosition(seatIndex: number) {
    const radius = (size - seatSize) / 2;
    const angle = (2 * Math.PI * seatIndex) / seatCount;
    return {left: radius * (1 + Math.sin(angle)), top: radius * (1 - Math.cos(angle))};
  }

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      {Array.from({length: seatCount}, (_, seatIndex) => (
        <View key={seatIndex} aria-hidden style={[styles.seat, getSeatPosition(seatIndex)]}>
          {renderSeat(seatIndex)}
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  seat: {position: 'absolute'},
});
