import type {Schemas} from '../../api/types';
import {i18n} from '../../locales/i18n';

export type FundFigures = Pick<
  Schemas['Fund'],
  'raisedKobo' | 'directKobo' | 'pledgedKobo' | 'receivedKobo'
>;

export interface FundPart {
  name: 'paid' | 'direct' | 'pledged';
  label: string;
  kobo: number;
}

/** Returns the amount that counts towards the goal for this viewer, or undefined while amounts are hidden. */
export function getReceivedKobo({receivedKobo, raisedKobo}: FundFigures): number | undefined {
  return receivedKobo ?? raisedKobo;
}

/** Returns a fund's three amounts, or none when this viewer may not see them. */
export function listFundParts({raisedKobo, directKobo, pledgedKobo}: FundFigures): FundPart[] {
  if (raisedKobo === undefined || directKobo === undefined || pledgedKobo === undefined) {
    return [];
  }
  return [
    {name: 'paid', label: i18n.t('registry.fund.parts.paid'), kobo: raisedKobo},
    {name: 'direct', label: i18n.t('registry.fund.parts.direct'), kobo: directKobo},
    {name: 'pledged', label: i18n.t('registry.fund.parts.pledged'), kobo: pledgedKobo},
  ];
}
