import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {ItemStorage} from '../device/types';
import {
  createOpenEnumSchema,
  openRecord,
  type RecordFormat,
  type StoredRecord,
} from './storedRecord';

const subEventSchema = v.object({
  id: v.string(),
  title: v.string(),
  startAt: v.string(),
  endAt: v.string(),
  venue: v.string(),
  hasTables: v.boolean(),
});

/** The part of an invitation that a pass shows. It does not grow with the API's response. */
export const passSchema = v.object({
  id: v.string(),
  token: v.string(),
  state: createOpenEnumSchema<Schemas['InvitationState']>(),
  event: v.object({
    id: v.string(),
    title: v.string(),
    startAt: v.string(),
    endAt: v.optional(v.string()),
    venue: v.string(),
    subEvents: v.optional(v.array(subEventSchema)),
    themeColor: createOpenEnumSchema<Schemas['ThemeColor']>(),
    coverPattern: createOpenEnumSchema<Schemas['CoverPattern']>(),
    coverUrl: v.optional(v.string()),
  }),
  guest: v.object({
    name: v.string(),
    partySize: v.number(),
    tableLabel: v.string(),
    passCode: v.optional(v.string()),
    ticketTierName: v.optional(v.string()),
    subEventReplies: v.optional(v.record(v.string(), createOpenEnumSchema<Schemas['Rsvp']>())),
  }),
  checkedInSubEventIds: v.optional(v.array(v.string())),
});

export type Pass = v.InferOutput<typeof passSchema>;

export interface SavedPasses {
  passes: Pass[];
  updatedAt: number;
}

const passesFormat: RecordFormat<SavedPasses> = {
  version: 1,
  schema: v.object({passes: v.array(passSchema), updatedAt: v.number()}),
};

const tokensFormat: RecordFormat<string[]> = {version: 1, schema: v.array(v.string())};

export function openPasses(secureStorage: ItemStorage, userId: string): StoredRecord<SavedPasses> {
  return openRecord(secureStorage, `passes:${userId}`, passesFormat);
}

/**
 * The tokens of passes that a user opened by link. The server lists only the passes sent to
 * the user's own contacts, so the phone has to remember any other, such as a relative's.
 */
export function openPassTokens(secureStorage: ItemStorage, userId: string): StoredRecord<string[]> {
  return openRecord(secureStorage, `pass-tokens:${userId}`, tokensFormat);
}
