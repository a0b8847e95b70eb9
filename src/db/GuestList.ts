import * as v from 'valibot';
import type {Schemas} from '../api/types';
import {scannerGuestSchema, type ScannerGuest} from './scan';
import {
  buildRecordKey,
  deleteRecords,
  type CheckInDevice,
  type RecordScope,
} from './checkInRecords';
import {
  createOpenEnumSchema,
  encodeRecord,
  openRecord,
  readRecords,
  type RecordFormat,
} from './storedRecord';

/** Small enough that a delta of a few guests rewrites little. */
const chunkSize = 250;

interface Chunk {
  index: number;
  guests: ScannerGuest[];
}

/** Where the next download continues. */
interface ListCursor {
  afterVersion: number;
  /** Whether a download has ever reached the last page. */
  isComplete: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Why the event admits nobody. */
  restriction?: Schemas['Restriction'];
}

const chunkFormat: RecordFormat<Chunk> = {
  version: 1,
  schema: v.object({index: v.number(), guests: v.array(scannerGuestSchema)}),
};

const cursorFormat: RecordFormat<ListCursor> = {
  version: 1,
  schema: v.object({
    afterVersion: v.number(),
    isComplete: v.boolean(),
    clockOffsetMs: v.number(),
    restriction: v.optional(
      v.object({
        code: createOpenEnumSchema<Schemas['Restriction']['code']>(),
        reason: v.string(),
        isTemporary: v.boolean(),
      }),
    ),
  }),
};

const secretFormat: RecordFormat<string> = {version: 1, schema: v.string()};

const initialCursor: ListCursor = {afterVersion: 0, isComplete: false, clockOffsetMs: 0};

/** A smaller change of the clock offset is network jitter, and is not worth a storage write. */
const clockToleranceMs = 1000;

/** The downloaded guests of one event, and its secrets. Reads are served from memory. */
export class GuestList {
  eventSecret?: string;
  /** This user's own key for scan signatures. */
  signingKey?: string;
  cursor = initialCursor;
  private chunks: Chunk[] = [];
  private readonly locations = new Map<string, {chunk: Chunk; guestIndex: number}>();
  private readonly unsavedChunks = new Set<Chunk>();

  constructor(private readonly device: CheckInDevice, private readonly scope: RecordScope) {}

  findGuest(guestId: string): ScannerGuest | undefined {
    const location = this.locations.get(guestId);
    return location?.chunk.guests[location.guestIndex];
  }

  listGuests(): ScannerGuest[] {
    return this.chunks.flatMap(chunk => chunk.guests);
  }

  async loadList(): Promise<void> {
    const {storage} = this.device;
    const eventSecret = await this.openSecret('secret').read();
    const signingKey = await this.openSecret('signing-key').read();
    const cursor = await openRecord(
      storage,
      buildRecordKey(this.scope, 'cursor'),
      cursorFormat,
    ).read();
    const chunkPrefix = buildRecordKey(this.scope, 'guests');
    const {values: chunks, invalidKeys} = await readRecords(storage, chunkPrefix, chunkFormat);
    if (invalidKeys.length > 0) {
      throw new Error(`guest list chunks are invalid: ${invalidKeys.join(', ')}`);
    }

    this.eventSecret = eventSecret;
    this.signingKey = signingKey;
    this.cursor = cursor ?? initialCursor;
    this.chunks = chunks.sort((left, right) => left.index - right.index);
    for (const chunk of chunks) {
      chunk.guests.forEach((guest, guestIndex) =>
        this.locations.set(guest.id, {chunk, guestIndex}),
      );
    }
  }

  /** The cursor advances in the same write as the guests, so a failed write repeats the page. */
  async savePage(page: Schemas['ScannerList'], clockOffsetMs: number): Promise<void> {
    page.guests.forEach(guest => this.putGuest(guest));
    if (page.eventSecret !== this.eventSecret) {
      await this.openSecret('secret').write(page.eventSecret);
      this.eventSecret = page.eventSecret;
    }
    if (page.signingKey !== this.signingKey) {
      await this.openSecret('signing-key').write(page.signingKey);
      this.signingKey = page.signingKey;
    }
    const hasClockMoved = Math.abs(clockOffsetMs - this.cursor.clockOffsetMs) > clockToleranceMs;
    const cursor = {
      afterVersion: page.version,
      isComplete: this.cursor.isComplete || !page.hasMore,
      clockOffsetMs: hasClockMoved ? clockOffsetMs : this.cursor.clockOffsetMs,
      restriction: page.restriction,
    };
    const hasCursorChanged = JSON.stringify(cursor) !== JSON.stringify(this.cursor);
    if (this.unsavedChunks.size > 0 || hasCursorChanged) {
      await this.writeChanges(cursor);
    }
  }

  async deleteList(): Promise<void> {
    this.eventSecret = undefined;
    this.signingKey = undefined;
    this.cursor = initialCursor;
    this.chunks = [];
    this.locations.clear();
    this.unsavedChunks.clear();
    await this.openSecret('secret').remove();
    await this.openSecret('signing-key').remove();
    await deleteRecords(this.device.storage, this.scope, 'cursor');
    await deleteRecords(this.device.storage, this.scope, 'guests');
  }

  private putGuest(guest: ScannerGuest): void {
    const location = this.locations.get(guest.id) ?? this.allocateLocation();
    location.chunk.guests[location.guestIndex] = guest;
    this.locations.set(guest.id, location);
    this.unsavedChunks.add(location.chunk);
  }

  private allocateLocation() {
    let chunk = this.chunks.at(-1);
    if (!chunk || chunk.guests.length >= chunkSize) {
      chunk = {index: this.chunks.length, guests: []};
      this.chunks.push(chunk);
    }
    return {chunk, guestIndex: chunk.guests.length};
  }

  private async writeChanges(cursor: ListCursor): Promise<void> {
    const entries = {[buildRecordKey(this.scope, 'cursor')]: encodeRecord(cursorFormat, cursor)};
    for (const chunk of this.unsavedChunks) {
      entries[buildRecordKey(this.scope, 'guests', chunk.index)] = encodeRecord(chunkFormat, chunk);
    }
    await this.device.storage.setMany(entries);
    this.unsavedChunks.clear();
    this.cursor = cursor;
  }

  private openSecret(kind: 'secret' | 'signing-key') {
    return openRecord(this.device.secureStorage, buildRecordKey(this.scope, kind), secretFormat);
  }
}
