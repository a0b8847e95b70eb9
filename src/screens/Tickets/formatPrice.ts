import {i18n} from '../../locales/i18n';
import {formatNaira} from '../../utils/money';

export function formatPrice(kobo: number): string {
  return kobo === 0 ? i18n.t('tickets.free') : formatNaira(kobo);
}
