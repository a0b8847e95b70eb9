import {i18n} from '../../locales/i18n';
import {formatCalendarDate, formatTime} from '../../utils/dates';

export function describeDeadline(deadline: string): string {
  const date = formatCalendarDate(deadline);
  return Date.parse(deadline) > Date.now()
    ? i18n.t('shopping.orderBy', {date, time: formatTime(deadline)})
    : i18n.t('shopping.closedOn', {date});
}

/** `address` is empty when the host has given only the times. */
export function formatCollectionTitle(address: string): string {
  return address ? i18n.t('shopping.collectAt', {address}) : i18n.t('shopping.collection');
}
