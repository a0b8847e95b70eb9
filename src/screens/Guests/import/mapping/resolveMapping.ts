import type {Schemas} from '../../../../api/types';
import type {Mapping} from '../useImportDraft';
import type {ColumnTarget} from './columnTargets';

type Column = Schemas['ImportColumn'];

const nameFields: Schemas['ImportField'][] = ['name', 'first_name', 'last_name'];

interface ResolvedMapping {
  sheetNames: string[];
  /** The columns of the selected sheets. */
  columns: Column[];
  /** Unknown after a column has changed, until the server reads the file again. */
  rowCount?: number;
  problem?: 'needsSheet' | 'needsName';
  hasSeveralLists: boolean;
}

/** Applies the edits that the server has not seen to the sheets and columns of `preview`. */
export function resolveMapping(
  preview: Schemas['GuestImport'],
  edits: Mapping = {},
): ResolvedMapping {
  const sheets = preview.sheets.filter(
    sheet => edits.sheets?.includes(sheet.name) ?? sheet.isSelected,
  );
  const sheetNames = sheets.map(sheet => sheet.name);
  const isWorkbook = preview.sheets.length > 0;
  const columns = preview.columns
    .filter(column => !isWorkbook || column.sheetNames.some(name => sheetNames.includes(name)))
    .map(column => {
      const field = edits.columns?.[column.key];
      return field
        ? {
            ...column,
            field,
            subEventColumn: edits.subEventColumns?.[column.key],
            isUncertain: false,
          }
        : column;
    });
  const tables = isWorkbook
    ? sheetNames.map(name => columns.filter(column => column.sheetNames.includes(name)))
    : [columns];
  const rowCount = isWorkbook
    ? sheets.reduce((total, sheet) => total + sheet.rowCount, 0)
    : preview.rows.length;
  return {
    sheetNames,
    columns,
    rowCount: edits.columns ? undefined : rowCount,
    problem: findProblem(tables),
    hasSeveralLists: tables.some(table => table.filter(({field}) => field === 'name').length > 1),
  };
}

/** Returns `edits` with the column `key` going into `target`. */
export function mapColumn(edits: Mapping, key: string, target: ColumnTarget): Mapping {
  const subEventEntries = Object.entries(edits.subEventColumns ?? {}).filter(
    ([otherKey]) => otherKey !== key,
  );
  if (target.subEventColumn) {
    subEventEntries.push([key, target.subEventColumn]);
  }
  return {
    ...edits,
    columns: {...edits.columns, [key]: target.field},
    subEventColumns: subEventEntries.length > 0 ? Object.fromEntries(subEventEntries) : undefined,
  };
}

function findProblem(tables: Column[][]): ResolvedMapping['problem'] {
  if (tables.length === 0) {
    return 'needsSheet';
  }
  const hasNames = tables.every(table => table.some(({field}) => nameFields.includes(field)));
  return hasNames ? undefined : 'needsName';
}
