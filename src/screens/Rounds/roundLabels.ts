import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {formatNaira} from '../../utils/money';
import {formatCount} from '../../utils/text';

export function formatGiftCount({giftCount}: Schemas['RoundTotal']): string {
  return i18n.t('rounds.giftCount', {count: giftCount, formattedCount: formatCount(giftCount)});
}

export function formatNet({netKobo}: Schemas['RoundTotal']): string {
  return i18n.t('rounds.net', {amount: formatNaira(netKobo)});
}
