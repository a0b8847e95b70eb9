import {i18n} from '../../locales/i18n';
import type {ScannerCheckpoint} from '../../db/checkpoint';
import type {GuestScan, ScannerGuest} from '../../db/scan';
import {formatRecentTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

/** Formats as "Party of 2 · Table 7 · Dinner seat". A named table, such as "High table", keeps its name. */
export function formatGuestDetails(guest: ScannerGuest, {subEvent}: ScannerCheckpoint): string {
  const {status, partySize, tableLabel = '', ticketTierName} = guest;
  const table = /^\d/.test(tableLabel) ? i18n.t('scanner.table', {label: tableLabel}) : tableLabel;
  const party =
    status === 'invited'
      ? joinDetails(
          i18n.t('scanner.status.invited'),
          i18n.t('scanner.invitedParty', {count: partySize}),
        )
      : i18n.t('scanner.party', {count: partySize});
  return joinDetails(party, subEvent.hasTables && table, ticketTierName);
}

/** Formats as "3:18 PM · 2 people". */
export function formatScanDetails({scannedAt, admittedCount}: GuestScan): string {
  return joinDetails(
    formatRecentTime(scannedAt),
    admittedCount !== undefined && i18n.t('scanner.people', {count: admittedCount}),
  );
}
