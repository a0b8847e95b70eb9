import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {formatNaira} from '../../utils/money';
import {joinDetails} from '../../utils/text';
import {toPluralValues} from '../Guests/guestLabels';

type ThankYou = Schemas['ThankYou'];

/** Returns "3 gifts", "Chest freezer" or "2 gifts · Chest freezer". */
export function describeGifts({giftCount, itemNames}: ThankYou): string {
  const hasCount = giftCount > 1 || !itemNames;
  return joinDetails(
    hasCount && i18n.t('thankYous.giftCount', toPluralValues(giftCount)),
    itemNames,
  );
}

/** Returns describeGifts after the total, which a giver of items does not have. */
export function describeTotal(thankYou: ThankYou): string {
  const {amountKobo} = thankYou;
  return joinDetails(amountKobo > 0 && formatNaira(amountKobo), describeGifts(thankYou));
}
