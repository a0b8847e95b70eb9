import type {SubEventSummary} from '../../../../api/subEvents';
import type {Schemas} from '../../../../api/types';
import {i18n} from '../../../../locales/i18n';

type Field = Schemas['ImportField'];

/** What a column goes into: a field of the guest, or their sub-events. */
export type ColumnTarget = Pick<Schemas['ImportColumn'], 'field' | 'subEventColumn'>;

const commonFields: Field[] = ['name', 'phone', 'email', 'party_size', 'group', 'table'];
const otherFields: Field[] = [
  'note',
  'ignored',
  'title',
  'first_name',
  'middle_name',
  'last_name',
  'companions',
  'guest_id',
];
const captionedFields = ['party_size', 'note', 'companions', 'guest_id'] as const;

export function listTargets(subEvents: SubEventSummary[]): ColumnTarget[] {
  const subEventColumns =
    subEvents.length > 0 ? [...subEvents.map(({id}) => ({subEventId: id})), {}] : [];
  return [
    ...commonFields.map(field => ({field})),
    ...subEventColumns.map(subEventColumn => ({field: 'ignored' as const, subEventColumn})),
    ...otherFields.map(field => ({field})),
  ];
}

export function getTargetKey({field, subEventColumn}: ColumnTarget): string {
  return subEventColumn ? subEventColumn.subEventId ?? 'sub_events' : field;
}

export function getTargetLabel(
  {field, subEventColumn}: ColumnTarget,
  subEvents: SubEventSummary[],
): string {
  if (!subEventColumn) {
    return i18n.t(`guests.import.fields.${field}`);
  }
  const title = subEvents.find(({id}) => id === subEventColumn.subEventId)?.title;
  return title
    ? i18n.t('guests.import.sessionFields.one', {title})
    : i18n.t('guests.import.sessionFields.list');
}

export function findTargetCaption({field, subEventColumn}: ColumnTarget): string | undefined {
  if (subEventColumn) {
    return i18n.t(
      `guests.import.sessionFields.${subEventColumn.subEventId ? 'one' : 'list'}Caption`,
    );
  }
  const captionedField = captionedFields.find(candidate => candidate === field);
  return captionedField && i18n.t(`guests.import.fieldCaptions.${captionedField}`);
}
