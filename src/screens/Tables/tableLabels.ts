import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {joinDetails} from '../../utils/text';
import {getGuestChip} from '../Guests/guestLabels';

export type TableState = 'hasRoom' | 'full' | 'over';

/** Negative for an overfull table. */
export function countFreeSeats(table: Schemas['Table']): number {
  return table.capacity - table.seatedCount;
}

export function sumFreeSeats(tables: Schemas['Table'][]): number {
  return tables.reduce((sum, table) => sum + Math.max(countFreeSeats(table), 0), 0);
}

export function getTableState(table: Schemas['Table']): TableState {
  if (countFreeSeats(table) === 0) {
    return 'full';
  }
  return countFreeSeats(table) > 0 ? 'hasRoom' : 'over';
}

export function describeRoom(table: Schemas['Table']): string {
  const keys = {hasRoom: 'tables.free', full: 'tables.full', over: 'tables.over'} as const;
  return i18n.t(keys[getTableState(table)], {count: Math.abs(countFreeSeats(table))});
}

export function describeOccupancy({seatedCount, capacity}: Schemas['Table']): string {
  return i18n.t('tables.occupancy', {seatedCount, capacity});
}

/** Names the group that the table is kept for, or else who sits there. */
export function describeGroups(table: Schemas['Table']): string {
  const {groupName, seatedGroupNames} = table;
  if (groupName) {
    return groupName;
  }
  if (table.seatedCount === 0) {
    return i18n.t('tables.emptyTable');
  }
  return seatedGroupNames.length > 1
    ? i18n.t('tables.groups', {count: seatedGroupNames.length})
    : seatedGroupNames[0] ?? '';
}

export function hasGroup(table: Schemas['Table'], groupName: string): boolean {
  return groupName !== '' && [table.groupName, ...table.seatedGroupNames].includes(groupName);
}

export function describeParty(guest: Schemas['Guest']): string {
  if (guest.seatCount) {
    return joinDetails(i18n.t('guests.party', {partySize: guest.seatCount}), guest.groupName);
  }
  const isComingElsewhere =
    (guest.rsvp === 'accepted' || guest.rsvp === 'invited') && !guest.needsTicket;
  return i18n.t('tables.sheet.noSeat', {
    status: isComingElsewhere ? i18n.t('sessions.tables.absent') : getGuestChip(guest).label,
  });
}
