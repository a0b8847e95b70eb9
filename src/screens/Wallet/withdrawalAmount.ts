import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';
import {formatNaira, parseNaira} from '../../utils/money';

const roundAmountsKobo = [
  1_000_00, 5_000_00, 10_000_00, 50_000_00, 100_000_00, 500_000_00, 1_000_000_00, 5_000_000_00,
];

/** Returns the `count` largest round amounts below the balance. */
export function suggestAmounts(availableKobo: number, count: number): number[] {
  return roundAmountsKobo.filter(kobo => kobo < availableKobo).slice(-count);
}

/** Returns the kobo of an amount that can be withdrawn, or why it cannot. Empty input has neither. */
export function validateWithdrawal(
  input: string,
  wallet: Schemas['Wallet'],
): {kobo?: number; error?: string} {
  if (input === '') {
    return {};
  }
  const {kobo, error} = parseNaira(input);
  if (error) {
    return {error: i18n.t(`common.amountErrors.${error}`)};
  }
  if (kobo < wallet.minPayoutKobo) {
    return {
      error: i18n.t('wallet.withdraw.belowMinimum', {amount: formatNaira(wallet.minPayoutKobo)}),
    };
  }
  if (kobo > wallet.availableKobo) {
    return {
      error: i18n.t('wallet.withdraw.aboveAvailable', {amount: formatNaira(wallet.availableKobo)}),
    };
  }
  if (kobo > wallet.maxPayoutKobo) {
    return {
      error: i18n.t('wallet.withdraw.aboveMaximum', {amount: formatNaira(wallet.maxPayoutKobo)}),
    };
  }
  return {kobo};
}
