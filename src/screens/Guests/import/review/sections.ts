import {foldForSearch} from '../../../../sync/guestSearch';
import {isUnchanged, type ImportRow} from './rowActions';

export const collapsedRowCount = 3;

const searchNames = new WeakMap<ImportRow, string>();

const sectionNames = [
  'invalid',
  'possibleDuplicate',
  'updated',
  'added',
  'removed',
  'repeated',
] as const;

export type SectionName = (typeof sectionNames)[number];

export interface Section {
  name: SectionName;
  rows: ImportRow[];
}

const sectionByStatus: Record<ImportRow['status'], SectionName> = {
  invalid: 'invalid',
  possible_duplicate: 'possibleDuplicate',
  updated: 'updated',
  valid: 'added',
  duplicate: 'repeated',
};

export function getSectionName(row: ImportRow): SectionName {
  return row.match?.isRemoved ? 'removed' : sectionByStatus[row.status];
}

/** Groups the rows that differ from the guest list. Decisions come first, and so do warnings. */
export function groupRows(rows: ImportRow[]): Section[] {
  const changedRows = rows.filter(row => !isUnchanged(row));
  const orderedRows = [
    ...changedRows.filter(row => row.message !== ''),
    ...changedRows.filter(row => row.message === ''),
  ];
  return sectionNames
    .map(name => ({name, rows: orderedRows.filter(row => getSectionName(row) === name)}))
    .filter(section => section.rows.length > 0);
}

/** Returns what a tick means in a section. It is undefined where rows have no tick. */
export function getTickAction(name: SectionName): 'add' | 'update' | undefined {
  if (name === 'updated') {
    return 'update';
  }
  return name === 'added' || name === 'removed' ? 'add' : undefined;
}

/** Flattens the sections for a virtualized list. Only an expanded section is searched. */
export function listItems(
  sections: Section[],
  expandedSection: Section | undefined,
  search: string,
): (Section | ImportRow)[] {
  if (!expandedSection) {
    return sections.flatMap(section => [section, ...section.rows.slice(0, collapsedRowCount)]);
  }
  const words = foldForSearch(search).split(' ').filter(Boolean);
  const rows = expandedSection.rows.filter(row =>
    words.every(word => getSearchName(row).includes(word)),
  );
  return [{...expandedSection, rows}, ...rows];
}

function getSearchName(row: ImportRow): string {
  const searchName = searchNames.get(row) ?? foldForSearch(row.name);
  searchNames.set(row, searchName);
  return searchName;
}
