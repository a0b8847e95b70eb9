import type {Schemas} from '../../../../api/types';
import {i18n} from '../../../../locales/i18n';
import {formatCount, formatPhone, joinDetails} from '../../../../utils/text';
import {formatTable, toPluralValues} from '../../guestLabels';
import type {ActionCounts, ImportRow} from './rowActions';

export function describeRow(row: ImportRow): string {
  return joinDetails(
    formatPhone(row.phone) || (!row.email && i18n.t('guests.import.review.noPhone')),
    row.email,
    i18n.t('guests.party', {partySize: row.maxPartySize}),
    row.groupName,
    formatTable(row.tableLabel),
    formatSubEventTitles(row.subEventTitles),
    row.note,
  );
}

export function formatSubEventTitles(titles?: string[]): string {
  return titles ? titles.join(', ') || i18n.t('sessions.none') : '';
}

export function describeLocation({sheetName, rowNumber}: ImportRow): string {
  return sheetName
    ? i18n.t('guests.import.sheetRow', {sheetName, rowNumber})
    : i18n.t('guests.import.row', {rowNumber});
}

export function formatDetail(field: Schemas['GuestDetailName'], value: string): string {
  switch (field) {
    case 'phone':
      return formatPhone(value);
    case 'maxPartySize':
      return i18n.t('guests.party', {partySize: value});
    case 'tableLabel':
      return formatTable(value);
    default:
      return value;
  }
}

export function describeRemainder({unchanged, skip, update}: ActionCounts): string {
  return joinDetails(
    unchanged > 0 && i18n.t('guests.import.review.unchanged', toPluralValues(unchanged)),
    skip > 0 && i18n.t('guests.import.review.skipped', {total: formatCount(skip)}),
    update > 0 && i18n.t('guests.import.review.passesStay'),
  );
}

export function getSubmitLabel({add, update}: ActionCounts): string {
  if (add > 0 && update > 0) {
    return i18n.t('guests.import.addAndUpdate', {
      added: formatCount(add),
      updated: formatCount(update),
    });
  }
  if (add + update === 0) {
    return i18n.t('guests.import.nothingToSave');
  }
  return i18n.t(`guests.import.${add > 0 ? 'add' : 'update'}`, toPluralValues(add + update));
}

export function describeResult({createdCount, updatedCount}: Schemas['GuestImport']): string {
  return (
    joinDetails(
      createdCount > 0 && i18n.t('guests.import.added', toPluralValues(createdCount)),
      updatedCount > 0 && i18n.t('guests.import.updated', toPluralValues(updatedCount)),
    ) || i18n.t('guests.import.upToDate')
  );
}
