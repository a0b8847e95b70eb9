import type {Schemas} from '../../../api/types';
import {formatNaira, requireKobo} from '../../../utils/money';

type CodeInput = Schemas['DiscountCodeInput'];

export const discountKinds = ['percent', 'amount', 'unlock'] as const;

export interface CodeValues {
  code: string;
  kind: (typeof discountKinds)[number];
  percentOff: string;
  amountOffKobo: string;
  tierIds: string[];
  maxUses: string;
  /** An RFC 3339 time, or empty for no expiry. */
  expiresAt: string;
}

const maxSuggestedPrefixLength = 12;
const randomSuffixLength = 6;

/** Returns the values of a stored or suggested code, or else those of a blank form. */
export function convertToCodeValues(input?: CodeInput): CodeValues {
  return {
    code: input?.code ?? '',
    kind: getDiscountKind(input),
    percentOff: String(input?.percentOff ?? ''),
    amountOffKobo: input?.amountOffKobo ? formatNaira(input.amountOffKobo) : '',
    tierIds: input?.tierIds ?? [],
    maxUses: String(input?.maxUses ?? ''),
    expiresAt: input?.expiresAt ?? '',
  };
}

function getDiscountKind(input?: CodeInput): CodeValues['kind'] {
  if (!input || input.percentOff) {
    return 'percent';
  }
  return input.amountOffKobo ? 'amount' : 'unlock';
}

/** Leaves out the ids of tiers that were deleted, which the server refuses. */
export function convertToCodeInput(values: CodeValues, tiers: Schemas['TicketTier'][]): CodeInput {
  return {
    code: values.code,
    percentOff: values.kind === 'percent' ? Number(values.percentOff) : undefined,
    amountOffKobo: values.kind === 'amount' ? requireKobo(values.amountOffKobo) : undefined,
    tierIds: values.tierIds.filter(tierId => tiers.some(({id}) => id === tierId)),
    maxUses: values.maxUses.trim() ? Number(values.maxUses) : undefined,
    expiresAt: values.expiresAt || undefined,
  };
}

/** Returns a code like SPONSOR-3F9A1C, because the name of a hidden tier alone is easy to guess. */
export function suggestUnlockCode(
  tier: Pick<Schemas['TicketTier'], 'id' | 'name'>,
  randomUuid: string,
): CodeInput {
  const letters = tier.name.normalize('NFD').replace(/[^a-z\d]/gi, '');
  const parts = [letters.slice(0, maxSuggestedPrefixLength), randomUuid.slice(-randomSuffixLength)];
  return {code: parts.filter(Boolean).join('-').toUpperCase(), tierIds: [tier.id]};
}
