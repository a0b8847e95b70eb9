import type {ScannerOrder} from '../../../db/OrderList';
import type {GuestScan} from '../../../db/scan';
import {i18n} from '../../../locales/i18n';
import {countUnits} from '../../../sync/collectionResult';
import {formatDateTime, formatRecentTime} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import {formatOrderNumber} from '../../Shop/orderLabels';
import type {ShownOrderResult} from '../result/resultAppearance';
import type {ResultText} from '../result/resultText';

export function formatBuyerName(order: ScannerOrder | undefined): string {
  return order ? order.name || formatOrderNumber(order) : i18n.t('scanner.orders.unlistedName');
}

/** Formats as "Order 1048 · Phone ends 0164". */
export function formatOrderDetails(order: ScannerOrder): string {
  return joinDetails(
    formatOrderNumber(order),
    order.phoneSuffix && i18n.t('scanner.search.phoneSuffix', {digits: order.phoneSuffix}),
  );
}

/** Formats as "Order 1048 · 3:18 PM · 3 items", or without the number when `order` is absent. */
export function formatOrderScan(
  {scannedAt, admittedCount}: GuestScan,
  order?: ScannerOrder,
): string {
  return joinDetails(
    order && formatOrderNumber(order),
    formatRecentTime(scannedAt),
    admittedCount ? i18n.t('scanner.orders.items', {count: admittedCount}) : undefined,
  );
}

export function formatLastSync(syncedAt: string | undefined): string {
  return syncedAt
    ? i18n.t('scanner.orders.lastSynced', {time: formatRecentTime(syncedAt)})
    : i18n.t('scanner.orders.neverSynced');
}

/** `lastSync` is given when the list can be out of date. */
export function describeOrderResult(result: ShownOrderResult, lastSync?: string): ResultText {
  const giveNothing = i18n.t('scanner.orders.giveNothing');
  switch (result.kind) {
    case 'handed_over':
      return describeHandOver(result.order);
    case 'collectable':
      return [i18n.t('scanner.orders.nowPaid'), i18n.t('scanner.orders.notRecorded')];
    case 'collected':
      return [i18n.t('scanner.orders.collected'), formatDateTime(result.firstScan.scannedAt)];
    case 'owing':
    case 'unlisted':
      return [i18n.t(`scanner.orders.${result.kind}`), lastSync ?? i18n.t('scanner.orders.wait')];
    case 'cancelled':
    case 'replaced':
    case 'gate_pass':
    case 'invalid':
      return [i18n.t(`scanner.orders.${result.kind}`), giveNothing];
    case 'closed':
      return [result.reason, giveNothing];
    case 'not_saved':
      return [i18n.t('scanner.result.notSaved'), giveNothing];
    case 'foreign_link':
      return [i18n.t('scanner.link.otherEvent'), i18n.t('scanner.link.otherEventDetail')];
  }
}

function describeHandOver(order: ScannerOrder | undefined): ResultText {
  return [
    order
      ? i18n.t('scanner.orders.handOverItems', {count: countUnits(order)})
      : i18n.t('scanner.orders.handOver'),
    i18n.t(order?.status === 'paid' ? 'scanner.orders.paid' : 'scanner.orders.unconfirmed'),
  ];
}
