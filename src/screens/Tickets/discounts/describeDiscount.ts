import type {Schemas} from '../../../api/types';
import {i18n} from '../../../locales/i18n';
import {formatNaira} from '../../../utils/money';

type DiscountTerms = Pick<Schemas['AppliedDiscount'], 'percentOff' | 'amountOffKobo'>;

export function describeDiscount({percentOff, amountOffKobo}: DiscountTerms): string {
  if (percentOff) {
    return i18n.t('discounts.terms.percent', {percent: percentOff});
  }
  return amountOffKobo
    ? i18n.t('discounts.terms.amount', {amount: formatNaira(amountOffKobo)})
    : i18n.t('discounts.terms.unlock');
}
