import * as v from 'valibot';
import type {Schemas} from '../api/types';
import {
  buildCheckpoints,
  checkpointRulesSchema,
  type CheckpointList,
  type CheckpointRules,
  type OrderCheckpoint,
  type ScannerSubEvent,
  type SelectableCheckpoint,
} from './checkpoint';
import {ChunkedList} from './ChunkedList';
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

interface GuestChunk {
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
  rules?: CheckpointRules;
}

const chunkFormat: RecordFormat<GuestChunk> = {
  version: 1,
  schema: v.object({index: v.number(), guests: v.array(scannerGuestSchema)}),
};

const cursorFormat: RecordFormat<ListCursor> = {
  version: 2,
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
    rules: v.optional(checkpointRulesSchema),
  }),
  migrations: {
    // These guests have no group, tier or sub-events. They stay usable until downloaded again.
    2: value => ({...v.parse(v.looseObject({}), value), afterVersion: 0}),
  },
};

const secretFormat: RecordFormat<string> = {version: 1, schema: v.string()};

const initialCursor: ListCursor = {afterVersion: 0, isComplete: false, clockOffsetMs: 0};

/** A smaller change of the clock offset is network jitter, and is not worth a storage write. */
const clockToleranceMs = 1000;

/** The downloaded guests, checkpoints and secrets of one event. Reads are served from memory. */
export class GuestList {
  eventSecret?: string;
  /** This user's own key for scan signatures. */
  signingKey?: string;
  cursor = initialCursor;
  /** By sub-event, each with its entry first. The objects are replaced only when a rule changes. */
  checkpoints: CheckpointList;
  /** Absent until the event has a shop order, and for an usher who was not added for it. */
  orderCheckpoint?: OrderCheckpoint;
  private guests = new ChunkedList<ScannerGuest>();

  constructor(private readonly device: CheckInDevice, private readonly scope: RecordScope) {
    this.checkpoints = buildCheckpoints(scope.eventId);
  }

  /** Returns the device's time, corrected by its offset from the server. */
  getServerTimeMs(): number {
    return Date.now() + this.cursor.clockOffsetMs;
  }

  listSubEvents(): ScannerSubEvent[] {
    return this.cursor.rules?.subEvents ?? [];
  }

  get hasSeveralCheckpoints(): boolean {
    return this.checkpoints.length > 1 || this.orderCheckpoint !== undefined;
  }

  /** Whether this user has shop orders to download. */
  get hasOrders(): boolean {
    return this.cursor.rules?.hasOrders ?? false;
  }

  findCheckpoint(checkpointId: string): SelectableCheckpoint | undefined {
    const {checkpoints, orderCheckpoint} = this;
    return [...checkpoints, orderCheckpoint].find(checkpoint => checkpoint?.id === checkpointId);
  }

  findGuest(guestId: string): ScannerGuest | undefined {
    return this.guests.findItem(guestId);
  }

  listGuests(): ScannerGuest[] {
    return this.guests.listItems();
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
    this.setCursor(cursor ?? initialCursor);
    this.guests = new ChunkedList(chunks.map(({index, guests}) => ({index, items: guests})));
  }

  /** The cursor advances in the same write as the guests, so a failed write repeats the page. */
  async savePage(page: Schemas['ScannerList'], clockOffsetMs: number): Promise<void> {
    page.guests.forEach(guest => this.guests.putItem(guest));
    if (page.eventSecret !== this.eventSecret) {
      await this.openSecret('secret').write(page.eventSecret);
      this.eventSecret = page.eventSecret;
    }
    if (page.signingKey !== this.signingKey) {
      await this.openSecret('signing-key').write(page.signingKey);
      this.signingKey = page.signingKey;
    }
    const hasClockMoved = Math.abs(clockOffsetMs - this.cursor.clockOffsetMs) > clockToleranceMs;
    const {subEvents, checkpoints, orderCheckpoint, hasOrders} = page;
    const cursor = {
      afterVersion: page.version,
      isComplete: this.cursor.isComplete || !page.hasMore,
      clockOffsetMs: hasClockMoved ? clockOffsetMs : this.cursor.clockOffsetMs,
      restriction: page.restriction,
      // New rules would refuse the guests whose new group or tier is on a later page.
      rules: page.hasMore
        ? this.cursor.rules
        : {subEvents, checkpoints, orderCheckpoint, hasOrders},
    };
    const hasCursorChanged = JSON.stringify(cursor) !== JSON.stringify(this.cursor);
    if (this.guests.unsavedChunks.size > 0 || hasCursorChanged) {
      await this.writeChanges(cursor);
    }
  }

  /** Resolves to false, and saves nothing, when the list lacks changes from before `delta`. */
  async saveDelta(delta: Schemas['ScannerDelta']): Promise<boolean> {
    if (!this.cursor.isComplete || this.cursor.afterVersion < delta.afterVersion) {
      return false;
    }
    if (this.cursor.afterVersion < delta.version) {
      delta.guests.forEach(guest => this.guests.putItem(guest));
      await this.writeChanges({...this.cursor, afterVersion: delta.version});
    }
    return true;
  }

  async deleteList(): Promise<void> {
    this.eventSecret = undefined;
    this.signingKey = undefined;
    this.setCursor(initialCursor);
    this.guests = new ChunkedList();
    await this.openSecret('secret').remove();
    await this.openSecret('signing-key').remove();
    await deleteRecords(this.device.storage, this.scope, 'cursor');
    await deleteRecords(this.device.storage, this.scope, 'guests');
  }

  private async writeChanges(cursor: ListCursor): Promise<void> {
    const entries = {[buildRecordKey(this.scope, 'cursor')]: encodeRecord(cursorFormat, cursor)};
    for (const {index, items} of this.guests.unsavedChunks) {
      const chunkKey = buildRecordKey(this.scope, 'guests', index);
      entries[chunkKey] = encodeRecord(chunkFormat, {index, guests: items});
    }
    await this.device.storage.setMany(entries);
    this.guests.unsavedChunks.clear();
    this.setCursor(cursor);
  }

  private setCursor(cursor: ListCursor): void {
    if (JSON.stringify(cursor.rules) !== JSON.stringify(this.cursor.rules)) {
      const orderCheckpoint = cursor.rules?.orderCheckpoint;
      this.checkpoints = buildCheckpoints(this.scope.eventId, cursor.rules);
      this.orderCheckpoint = orderCheckpoint && {...orderCheckpoint, kind: 'order_collection'};
    }
    this.cursor = cursor;
  }

  private openSecret(kind: 'secret' | 'signing-key') {
    return openRecord(this.device.secureStorage, buildRecordKey(this.scope, kind), secretFormat);
  }
}
