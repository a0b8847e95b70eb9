import type {SelectableCheckpoint} from '../../../db/checkpoint';
import {i18n} from '../../../locales/i18n';
import type {CheckInStore} from '../../../sync/CheckInStore';
import {formatCount} from '../../../utils/text';

/** Formats as "286 of 312 checked in", "286 in" or "286 of 312 passes checked in". */
export function formatProgress(
  checkIns: CheckInStore,
  checkpoint: SelectableCheckpoint,
  variant: 'header' | 'short' | 'long',
): string {
  const counts = checkIns.counter.getCounts(checkpoint);
  const values = {
    count: counts.expectedCount,
    admittedCount: formatCount(counts.admittedCount),
    expectedCount: formatCount(counts.expectedCount),
  };
  return variant === 'header'
    ? i18n.t('scanner.progress.header', values)
    : i18n.t(`scanner.progress.${variant}.${checkpoint.kind}`, values);
}
