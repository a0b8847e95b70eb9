import type {ScannerCheckpoint} from '../../../db/checkpoint';
import {i18n} from '../../../locales/i18n';
import type {
  AdmittedResult,
  DuplicateResult,
  IneligibleResult,
  RevokedResult,
} from '../../../sync/scanResult';
import {formatRecentTime} from '../../../utils/dates';
import type {ShownResult} from './resultAppearance';

export type ResultText = [title: string, detail: string];

const maxNamedGroupCount = 3;

/** A `per_party` checkpoint with another name may give out anything, such as a parking voucher. */
const souvenirPattern = /souvenir/i;

/** `purchaseNote` replaces the detail of a green result. */
export function describeResult(
  result: ShownResult,
  checkpoint: ScannerCheckpoint,
  purchaseNote?: string,
): ResultText {
  const nobodyAdmitted = i18n.t('scanner.result.nobodyAdmitted', {context: checkpoint.kind});
  switch (result.kind) {
    case 'admitted': {
      const [title, detail] = describeAdmission(result, checkpoint);
      return [
        title,
        result.isNewerThanList ? i18n.t('scanner.result.unlisted') : purchaseNote ?? detail,
      ];
    }
    case 'duplicate':
      return describeDuplicate(result, checkpoint);
    case 'revoked':
      return [i18n.t('scanner.result.revoked'), describeRevocation(result)];
    case 'not_eligible':
      return [i18n.t(`scanner.status.${result.reason}`), describeIneligibility(result, checkpoint)];
    case 'closed':
      return [result.reason, nobodyAdmitted];
    case 'invalid':
      return [i18n.t('scanner.result.invalid'), nobodyAdmitted];
    case 'order_code':
      return [i18n.t('scanner.result.orderCode'), nobodyAdmitted];
    case 'not_saved':
      return [i18n.t('scanner.result.notSaved'), nobodyAdmitted];
    case 'foreign_link':
      return [i18n.t('scanner.link.otherEvent'), i18n.t('scanner.link.otherEventDetail')];
  }
}

function describeAdmission(result: AdmittedResult, {kind, name}: ScannerCheckpoint): ResultText {
  const {admittedCount} = result.scan;
  const count = admittedCount ?? 1;
  switch (kind) {
    case 'entry':
      return [i18n.t('scanner.result.admitted'), i18n.t('scanner.result.welcome', {count})];
    case 'per_person':
      return [
        admittedCount
          ? i18n.t('scanner.result.serve', {admittedCount})
          : i18n.t('scanner.result.serveParty'),
        i18n.t('scanner.result.onePerPerson', {name}),
      ];
    case 'per_party':
      return [
        i18n.t(souvenirPattern.test(name) ? 'scanner.result.giveSouvenir' : 'scanner.result.give'),
        i18n.t('scanner.result.onePerPass'),
      ];
    case 're_entry':
      return [
        i18n.t(result.hasEarlierScan ? 'scanner.result.returnVisit' : 'scanner.result.firstVisit'),
        i18n.t('scanner.result.admitTo', {count, name}),
      ];
  }
}

function describeDuplicate(result: DuplicateResult, {kind}: ScannerCheckpoint): ResultText {
  const {firstScan, admittedCount, remainingCount} = result;
  const partySize = admittedCount + remainingCount;
  return [
    remainingCount > 0
      ? i18n.t('scanner.result.partlyIn', {context: kind, count: admittedCount, partySize})
      : i18n.t('scanner.result.duplicate', {context: kind}),
    i18n.t('scanner.result.firstScanned', {time: formatRecentTime(firstScan.scannedAt)}),
  ];
}

function describeRevocation({guest, reason}: RevokedResult) {
  if (guest.isTransferred) {
    return i18n.t('scanner.result.reasons.transferred');
  }
  return i18n.t(`scanner.result.reasons.${guest.isReplaced ? 'replaced' : reason}`);
}

function describeIneligibility({reason}: IneligibleResult, checkpoint: ScannerCheckpoint): string {
  const {name, groupNames, tierIds, subEvent} = checkpoint;
  if (reason !== 'not_in_audience') {
    return i18n.t(`scanner.result.reasons.${reason}`, {title: subEvent.title});
  }
  return tierIds.length === 0 && groupNames.length <= maxNamedGroupCount
    ? i18n.t('scanner.result.reasons.onlyForGroups', {name, groups: groupNames.join(', ')})
    : i18n.t('scanner.result.reasons.not_in_audience', {name});
}
