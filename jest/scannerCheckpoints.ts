import {randomUUID} from 'crypto';
import type {Schemas} from '../src/api/types';

type Checkpoint = Schemas['Checkpoint'];
type Audience = Pick<Checkpoint, 'isForEveryone' | 'groupNames' | 'tierIds'>;

const everyone: Audience = {isForEveryone: true, groupNames: [], tierIds: []};
export const forFamily = {isForEveryone: false, groupNames: ['Family'], tierIds: []};

export const friday = {
  ...forFamily,
  id: randomUUID(),
  title: 'Engagement',
  startAt: '2037-02-13T15:00:00Z',
  endAt: '2037-02-13T21:00:00Z',
  hasTables: false,
};

/** The original sub-event. */
export const saturday = {
  ...everyone,
  id: 'event-1',
  title: 'Reception',
  startAt: '2037-02-14T13:00:00Z',
  endAt: '2037-02-14T22:00:00Z',
  hasTables: true,
};

function buildEntry({id, title}: {id: string; title: string}): Checkpoint {
  return {...everyone, id, name: `${title} entry`, kind: 'entry', subEventId: id};
}

function buildSaturdayCheckpoint(
  name: string,
  kind: Checkpoint['kind'],
  audience = everyone,
): Checkpoint {
  return {...audience, id: randomUUID(), name, kind, subEventId: saturday.id};
}

export const fridayEntry = buildEntry(friday);
export const saturdayEntry = buildEntry(saturday);
export const food = buildSaturdayCheckpoint('Food', 'per_person');
export const souvenir = buildSaturdayCheckpoint('Souvenir', 'per_party');
export const lounge = buildSaturdayCheckpoint('Lounge', 're_entry', forFamily);

export const singleEntryRules = {subEvents: [saturday], checkpoints: [saturdayEntry]};

export const weddingRules = {
  subEvents: [friday, saturday],
  checkpoints: [fridayEntry, saturdayEntry, food, souvenir, lounge],
};

export const orderCheckpoint = {id: randomUUID(), name: 'Order collection'};

export const shopRules = {
  subEvents: [saturday],
  checkpoints: [saturdayEntry, souvenir],
  orderCheckpoint,
  hasOrders: true,
};
