import type {Schemas} from '../../api/types';
import type {Choice} from '../../components/overlays/ChoiceSheet';
import {i18n} from '../../locales/i18n';
import {formatKind} from './giftLabels';

const recordedKinds: Schemas['RecordedGiftKind'][] = ['general', 'spray'];

/** Returns what a gift can be recorded for. Each value is a RecordedGiftKind or the id of a fund. */
export function listPurposes({funds, giftStyle}: Schemas['GiftOptions']): Choice[] {
  return [
    ...recordedKinds.map(kind => ({value: kind, title: formatKind(kind, giftStyle)})),
    ...funds.map(({id, title, isArchived}) => ({
      value: id,
      title,
      caption: isArchived ? i18n.t('giftBook.record.archivedFund') : undefined,
    })),
  ];
}

/** The fund on the big screen is the one that the hall is giving to. */
export function getDefaultPurpose({funds, giftStyle}: Schemas['GiftOptions']): string {
  const leadFund = giftStyle === 'calm' ? funds.find(fund => !fund.isArchived) : undefined;
  return (funds.find(fund => fund.isFeatured) ?? leadFund)?.id ?? 'general';
}

/** Converts a value of listPurposes to the fields of a request. */
export function convertPurpose(
  value: string,
): Pick<Schemas['RecordedGiftInput'], 'kind' | 'fundId'> {
  const kind = recordedKinds.find(recordedKind => recordedKind === value);
  return kind ? {kind} : {fundId: value};
}
