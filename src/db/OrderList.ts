import * as v from 'valibot';
import type {Schemas} from '../api/types';
import type {KeyValueStorage} from '../device/types';
import {buildRecordKey, deleteRecords, type RecordScope} from './checkInRecords';
import {ChunkedList, type Chunk} from './ChunkedList';
import {guestScanSchema} from './scan';
import {
  createOpenEnumSchema,
  encodeRecord,
  openRecord,
  readRecords,
  type RecordFormat,
} from './storedRecord';

export type ScannerOrder = Schemas['ScannerOrder'];

/** Where the next download continues. */
interface OrderCursor {
  afterVersion: number;
  afterGuestVersion?: number;
  /** The server's time at the last download that reached the last page. */
  syncedAt?: string;
  /** By product id. */
  imageUrls: Record<string, string>;
  isAsoEbi: boolean;
}

const orderSchema: v.GenericSchema<ScannerOrder> = v.object({
  id: v.string(),
  number: v.number(),
  codeVersion: v.number(),
  name: v.string(),
  phoneSuffix: v.optional(v.string()),
  guestId: v.optional(v.string()),
  status: createOpenEnumSchema<ScannerOrder['status']>(),
  lines: v.array(
    v.object({
      productId: v.string(),
      productName: v.string(),
      variantName: v.string(),
      quantity: v.number(),
    }),
  ),
  scans: v.array(guestScanSchema),
});

const chunkFormat: RecordFormat<Chunk<ScannerOrder>> = {
  version: 1,
  schema: v.object({index: v.number(), items: v.array(orderSchema)}),
};

const cursorFormat: RecordFormat<OrderCursor> = {
  version: 1,
  schema: v.object({
    afterVersion: v.number(),
    afterGuestVersion: v.optional(v.number()),
    syncedAt: v.optional(v.string()),
    imageUrls: v.record(v.string(), v.string()),
    isAsoEbi: v.boolean(),
  }),
};

const initialCursor: OrderCursor = {afterVersion: 0, imageUrls: {}, isAsoEbi: false};

/** The downloaded shop orders of one event. Reads are served from memory. */
export class OrderList {
  cursor = initialCursor;
  private orders = new ChunkedList<ScannerOrder>();

  constructor(private readonly storage: KeyValueStorage, private readonly scope: RecordScope) {}

  findOrder(orderId: string): ScannerOrder | undefined {
    return this.orders.findItem(orderId);
  }

  listOrders(): ScannerOrder[] {
    return this.orders.listItems();
  }

  /** Returns the guest's orders that are not cancelled, oldest first. */
  listPurchases(guestId: string): ScannerOrder[] {
    return this.listOrders()
      .filter(order => order.guestId === guestId && order.status !== 'cancelled')
      .sort((left, right) => left.number - right.number);
  }

  async loadList(): Promise<void> {
    const {storage, scope} = this;
    const cursorKey = buildRecordKey(scope, 'order-cursor');
    const cursor = await openRecord(storage, cursorKey, cursorFormat).read();
    const chunkPrefix = buildRecordKey(scope, 'orders');
    const {values: chunks, invalidKeys} = await readRecords(storage, chunkPrefix, chunkFormat);
    if (invalidKeys.length > 0) {
      throw new Error(`order list chunks are invalid: ${invalidKeys.join(', ')}`);
    }
    this.cursor = cursor ?? initialCursor;
    this.orders = new ChunkedList(chunks);
  }

  /** The cursor advances in the same write as the orders, so a failed write repeats the page. */
  async savePage(page: Schemas['ScannerOrderList']): Promise<void> {
    const {orders, scope} = this;
    page.orders.forEach(order => orders.putItem(order));
    const cursor = {
      afterVersion: page.version,
      afterGuestVersion: page.guestVersion,
      syncedAt: page.hasMore ? this.cursor.syncedAt : page.serverTime,
      imageUrls: page.imageUrls,
      isAsoEbi: page.isAsoEbi,
    };
    const entries = {[buildRecordKey(scope, 'order-cursor')]: encodeRecord(cursorFormat, cursor)};
    for (const chunk of orders.unsavedChunks) {
      entries[buildRecordKey(scope, 'orders', chunk.index)] = encodeRecord(chunkFormat, chunk);
    }
    await this.storage.setMany(entries);
    orders.unsavedChunks.clear();
    this.cursor = cursor;
  }

  async deleteList(): Promise<void> {
    this.cursor = initialCursor;
    this.orders = new ChunkedList();
    await deleteRecords(this.storage, this.scope, 'order-cursor');
    await deleteRecords(this.storage, this.scope, 'orders');
  }
}
