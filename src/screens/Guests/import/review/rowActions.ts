import type {Schemas} from '../../../../api/types';

export type ImportRow = Schemas['ImportRow'];
export type RowAction = Schemas['ImportAction'];
/** The host's ticks and decisions, by row key. */
export type RowActions = ReadonlyMap<string, RowAction>;

/** Returns what saving does with `row`. It is undefined for an undecided possible duplicate. */
export function resolveAction(row: ImportRow, actions: RowActions): RowAction | undefined {
  const chosenAction = actions.get(row.key);
  switch (row.status) {
    case 'valid':
      return chosenAction === 'skip' ? 'skip' : 'add';
    case 'updated':
      return chosenAction === 'skip' ? 'skip' : 'update';
    case 'possible_duplicate':
      return chosenAction;
    default:
      return 'skip';
  }
}

export function isUnchanged(row: ImportRow): boolean {
  return row.status === 'duplicate' && row.match !== undefined;
}

export type ActionCounts = Record<RowAction | 'unchanged', number>;

export function countActions(rows: ImportRow[], actions: RowActions): ActionCounts {
  const counts = {add: 0, update: 0, skip: 0, unchanged: 0};
  for (const row of rows) {
    counts[isUnchanged(row) ? 'unchanged' : resolveAction(row, actions) ?? 'skip'] += 1;
  }
  return counts;
}

/** Drops each decision about a match that the new preview no longer proposes. */
export function retainActions(
  actions: RowActions,
  previousRows: ImportRow[],
  nextRows: ImportRow[],
): RowActions {
  const previousMatches = new Map(previousRows.map(row => [row.key, row.match]));
  const retained = new Map(actions);
  for (const {key, match} of nextRows) {
    const isDecided = actions.has(key) && actions.get(key) !== 'skip';
    if (isDecided && JSON.stringify(match) !== JSON.stringify(previousMatches.get(key))) {
      retained.delete(key);
    }
  }
  return retained;
}
