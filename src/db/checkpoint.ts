import * as v from 'valibot';
import type {Schemas} from '../api/types';
import {createOpenEnumSchema} from './storedRecord';

export type CheckpointKind = Schemas['CheckpointKind'];
export type ScannerSubEvent = Schemas['ScannerSubEvent'];
export type ScannerCheckpoint = Schemas['Checkpoint'] & {subEvent: ScannerSubEvent};
/** Hands shop orders over. It belongs to no sub-event and scans no pass. */
export type OrderCheckpoint = Schemas['OrderCheckpoint'] & {kind: 'order_collection'};
export type SelectableCheckpoint = ScannerCheckpoint | OrderCheckpoint;
export type Audience = Pick<ScannerSubEvent, 'isForEveryone' | 'groupNames' | 'tierIds'>;

/** What a download says about where passes are scanned, and for whom. */
export type CheckpointRules = Pick<
  Schemas['ScannerList'],
  'subEvents' | 'checkpoints' | 'orderCheckpoint' | 'hasOrders'
>;

/** An event has at least one entry. */
export type CheckpointList = [ScannerCheckpoint, ...ScannerCheckpoint[]];

const supportedKinds: CheckpointKind[] = ['entry', 'per_person', 'per_party', 're_entry'];

const everyone: Audience = {isForEveryone: true, groupNames: [], tierIds: []};

const audienceSchema = v.object({
  isForEveryone: v.boolean(),
  groupNames: v.array(v.string()),
  tierIds: v.array(v.string()),
});

export const checkpointRulesSchema: v.GenericSchema<CheckpointRules> = v.object({
  subEvents: v.array(
    v.object({
      ...audienceSchema.entries,
      id: v.string(),
      title: v.string(),
      startAt: v.string(),
      endAt: v.string(),
      hasTables: v.boolean(),
    }),
  ),
  checkpoints: v.array(
    v.object({
      ...audienceSchema.entries,
      id: v.string(),
      name: v.string(),
      kind: createOpenEnumSchema<CheckpointKind>(),
      subEventId: v.string(),
    }),
  ),
  orderCheckpoint: v.optional(v.object({id: v.string(), name: v.string()})),
  hasOrders: v.optional(v.boolean()),
});

/**
 * Joins each checkpoint to its sub-event, and omits a kind that only a newer app can decide.
 * A list that was stored without `rules` has the original entry.
 */
export function buildCheckpoints(eventId: string, rules?: CheckpointRules): CheckpointList {
  const checkpoints = (rules?.checkpoints ?? []).flatMap(checkpoint => {
    const subEvent = rules?.subEvents.find(({id}) => id === checkpoint.subEventId);
    return subEvent && supportedKinds.includes(checkpoint.kind) ? [{...checkpoint, subEvent}] : [];
  });
  const [first = buildOriginalEntry(eventId), ...others] = checkpoints;
  return [first, ...others];
}

export function buildEntry(subEvent: ScannerSubEvent): ScannerCheckpoint {
  return {...everyone, id: subEvent.id, name: '', kind: 'entry', subEventId: subEvent.id, subEvent};
}

/** An only checkpoint is always selected, so its name and times are not needed. */
function buildOriginalEntry(eventId: string): ScannerCheckpoint {
  const epoch = new Date(0).toISOString();
  return buildEntry({
    ...everyone,
    id: eventId,
    title: '',
    startAt: epoch,
    endAt: epoch,
    hasTables: true,
  });
}
