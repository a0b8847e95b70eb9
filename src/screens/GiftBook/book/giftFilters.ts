import type {GiftCriteria} from '../../../api/giftBook';
import type {Schemas} from '../../../api/types';
import type strings from '../../../locales/en/giftBook.json';
import {i18n} from '../../../locales/i18n';
import {convertPurpose, listPurposes} from '../purposes';

export type FilterGroup = keyof typeof strings.filters.groups;

/** At most one filter of a group is active. */
export interface GiftFilter {
  id: string;
  group: FilterGroup;
  label: string;
  criteria: GiftCriteria;
}

const methods: Schemas['GiftMethod'][] = [
  'cash',
  'transfer',
  'cheque',
  'item',
  'checkout',
  'bank_transfer',
];

function createFilter(group: FilterGroup, label: string, criteria: GiftCriteria): GiftFilter {
  return {id: JSON.stringify(criteria), group, label, criteria};
}

export function listFilters(options: Schemas['GiftOptions']): GiftFilter[] {
  return [
    ...methods.map(method =>
      createFilter('method', i18n.t(`giftBook.methods.${method}`), {method}),
    ),
    ...listPurposes(options).map(({title, value}) =>
      createFilter('purpose', title, convertPurpose(value)),
    ),
    createFilter('purpose', i18n.t('giftBook.kinds.registry'), {kind: 'registry'}),
    ...options.rounds.map(({id, title}) => createFilter('round', title, {roundId: id})),
    createFilter('thanked', i18n.t('giftBook.filters.thanked'), {thanked: true}),
    createFilter('thanked', i18n.t('giftBook.filters.notThanked'), {thanked: false}),
    createFilter('hidden', i18n.t('giftBook.filters.hidden'), {hidden: true}),
    createFilter('hidden', i18n.t('giftBook.filters.notHidden'), {hidden: false}),
  ];
}

export function isFilterActive(activeFilters: GiftFilter[], filter: GiftFilter): boolean {
  return activeFilters.some(({id}) => id === filter.id);
}

export function toggleFilter(activeFilters: GiftFilter[], filter: GiftFilter): GiftFilter[] {
  const otherFilters = activeFilters.filter(({group}) => group !== filter.group);
  return isFilterActive(activeFilters, filter) ? otherFilters : [...otherFilters, filter];
}

export function mergeCriteria(activeFilters: GiftFilter[]): GiftCriteria {
  return Object.assign({}, ...activeFilters.map(filter => filter.criteria));
}
