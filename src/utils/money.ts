import {formatCount} from './text';

export const koboPerNaira = 100;
const currencyPrefixPattern = /^(₦|ngn|n|#) ?/;
/** Captures the whole part, the decimals and the thousands suffix. */
const amountPattern =
  /^(\d{1,10}|\d{1,3}(?:[, ]\d{3}){1,2}|\d(?:[, ]\d{3}){3})(?:\.(\d{1,2}))? ?(k)?$/;
/** Matches a separator that can be either a decimal or a thousands mark. */
const ambiguousPattern = /^\d+(\.\d{3}|,\d{1,2})$/;

export type ParsedAmount =
  | {kobo: number; error?: never}
  | {kobo?: never; error: 'ambiguous' | 'invalid'};

/** Formats `kobo` as "₦5,000", or "₦1,024.10" when there is a fraction. */
export function formatNaira(kobo: number): string {
  if (kobo < 0) {
    return `−${formatNaira(-kobo)}`;
  }
  const naira = `₦${formatCount(Math.floor(kobo / koboPerNaira))}`;
  const fraction = kobo % koboPerNaira;
  return fraction === 0 ? naira : `${naira}.${String(fraction).padStart(2, '0')}`;
}

/** Reads an amount as people type it, such as "N5,000" or "2.5k". */
export function parseNaira(input: string): ParsedAmount {
  const number = input.trim().replace(/\s+/g, ' ').toLowerCase().replace(currencyPrefixPattern, '');
  if (ambiguousPattern.test(number)) {
    return {error: 'ambiguous'};
  }
  const match = amountPattern.exec(number);
  if (!match) {
    return {error: 'invalid'};
  }
  const [, whole = '', decimals = '', thousandsSuffix] = match;
  const kobo = Number(whole.replace(/[, ]/g, '') + decimals.padEnd(2, '0'));
  return {kobo: thousandsSuffix ? kobo * 1000 : kobo};
}

/** Returns the kobo of an `input` that a form has already validated. */
export function requireKobo(input: string): number {
  const amount = parseNaira(input);
  if (amount.error) {
    throw new Error(`input "${input}" is not a valid amount`);
  }
  return amount.kobo;
}

/** Adds the naira sign and thousands separators while the user types, keeping unfinished decimals. */
export function formatAmountInput(input: string): string {
  const bareInput = input.replace(/[₦,]/g, '');
  const [, whole, decimals = ''] = /^(\d{1,10})(\.\d*)?$/.exec(bareInput) ?? [];
  return whole ? formatNaira(requireKobo(whole)) + decimals : bareInput;
}
