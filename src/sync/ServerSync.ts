import {createStore} from 'zustand/vanilla';
import type {ApiClient} from '../api/client';
import {ApiError} from '../api/errors';
import {fallbackPollIntervalMs, type ChangeListener, type Topic} from '../api/topics';
import type {Schemas} from '../api/types';
import type {CheckInStore} from './CheckInStore';
import {RetryLoop} from './RetryLoop';
import {fetchListPage, fetchOrderPage, uploadBatch} from './serverRequests';

/** How often an open scanner with nothing to upload tells the host that it is still in contact. */
export const reportIntervalMs = 60_000;
/** While the change stream delivers the list's changes, a download only corrects the clock. */
const streamedDownloadIntervalMs = 5 * 60_000;

export interface SyncState {
  /** Why the last download failed. */
  downloadError?: unknown;
  /** Why the last download of shop orders failed. */
  orderDownloadError?: unknown;
  /** Why the last upload failed. */
  uploadError?: unknown;
  /** Whether the server says that this user may no longer scan for the event. */
  isAccessRevoked: boolean;
}

/** Uploads a gate's queue at any time, and downloads its lists while the scanner is open. */
export class ServerSync implements ChangeListener {
  readonly store = createStore<SyncState>(() => ({isAccessRevoked: false}));
  private readonly uploadLoop = new RetryLoop(() => this.uploadScans());
  private readonly downloadLoop = new RetryLoop(() => this.downloadChanges());
  private readonly orderLoop = new RetryLoop(() => this.downloadOrders());
  private unsubscribeFromScans?: () => void;
  private isScannerOpen = false;
  private isStreamConnected = false;
  /** Whether the server's last report says that the scanner is closed. */
  private isClosureReported = false;

  constructor(private readonly api: ApiClient, private readonly checkIns: CheckInStore) {}

  startSync(): void {
    this.unsubscribeFromScans ??= this.checkIns.subscribeToScans(() => {
      if (this.checkIns.queue.countPasses() > 0) {
        this.uploadLoop.runNow();
      }
    });
    this.syncNow();
  }

  stopSync(): void {
    this.unsubscribeFromScans?.();
    this.unsubscribeFromScans = undefined;
    this.uploadLoop.stopLoop();
    this.downloadLoop.stopLoop();
    this.orderLoop.stopLoop();
  }

  setScannerOpen(isScannerOpen: boolean): void {
    this.isScannerOpen = isScannerOpen;
    this.downloadLoop.stopLoop();
    this.orderLoop.stopLoop();
    this.syncNow();
  }

  /** Skips the current delays, as after a reconnection. */
  syncNow(): void {
    if (!this.isStarted) {
      return;
    }
    if (this.isScannerOpen || !this.isClosureReported || this.checkIns.queue.countPasses() > 0) {
      this.uploadLoop.runNow();
    }
    this.downloadNow();
  }

  /** Changed guests arrive as deltas. A new connection names `event` too, so the list catches up. */
  handleChange(topics: Topic[]): void {
    if (topics.includes('event')) {
      this.downloadNow();
    } else if (topics.includes('collection')) {
      this.downloadOrdersNow();
    }
  }

  async handleScannerDelta(delta: Schemas['ScannerDelta']): Promise<void> {
    if (!this.isStarted || !this.isScannerOpen) {
      return;
    }
    // The server matches orders to guests by phone.
    const canMatchOrders = delta.guests.some(({id, phoneSuffix}) => {
      const knownGuest = this.checkIns.list.findGuest(id);
      return !knownGuest || knownGuest.phoneSuffix !== phoneSuffix;
    });
    // A download in flight can be older than the delta, and would overwrite it.
    const isSaved =
      !this.downloadLoop.isRunning && (await this.checkIns.saveListDelta(delta).catch(() => false));
    if (!isSaved) {
      this.downloadNow();
    } else if (canMatchOrders) {
      this.downloadOrdersNow();
    }
  }

  setStreamConnected(isConnected: boolean): void {
    const hasDisconnected = this.isStreamConnected && !isConnected;
    this.isStreamConnected = isConnected;
    if (hasDisconnected) {
      this.downloadNow();
    }
  }

  retryDownload(): void {
    this.store.setState({downloadError: undefined});
    this.syncNow();
  }

  /** Does nothing for an event without shop orders. */
  downloadOrdersNow(): void {
    if (this.isStarted && this.isScannerOpen && this.checkIns.list.hasOrders) {
      this.orderLoop.runNow();
    }
  }

  /** Whether the server refuses this user's uploads, so that no connection would drain the queue. */
  get isUploadRefused(): boolean {
    return isRefusal(this.store.getState().uploadError);
  }

  private get isStarted(): boolean {
    return this.unsubscribeFromScans !== undefined;
  }

  private downloadNow(): void {
    if (this.isStarted && this.isScannerOpen) {
      this.downloadLoop.runNow();
    }
  }

  private async uploadScans(): Promise<number | undefined> {
    try {
      await this.checkIns.loadQueue();
      const {isScannerOpen} = this;
      this.isClosureReported = false;
      const {isCheckerRemoved} = await uploadBatch(this.api, this.checkIns, isScannerOpen);
      this.isClosureReported = !isScannerOpen;
      this.store.setState({uploadError: undefined});
      if (isCheckerRemoved) {
        await this.revokeAccess();
      }
    } catch (error) {
      this.store.setState({uploadError: error});
      return this.handleFailure(error);
    }
    if (this.checkIns.queue.countPasses() > 0) {
      return 0;
    }
    return this.isScannerOpen ? reportIntervalMs : undefined;
  }

  private async downloadChanges(): Promise<number | undefined> {
    try {
      await this.checkIns.loadGuests();
      const {page, clockOffsetMs} = await fetchListPage(this.api, this.checkIns);
      // A response that arrives after sign-out must not restore the deleted list.
      if (this.isStarted) {
        await this.checkIns.saveListPage(page, clockOffsetMs);
      }
      this.store.setState({downloadError: undefined, isAccessRevoked: false});
      this.downloadOrdersNow();
      const intervalMs = this.isStreamConnected
        ? streamedDownloadIntervalMs
        : fallbackPollIntervalMs;
      return page.hasMore ? 0 : intervalMs;
    } catch (error) {
      this.store.setState({downloadError: error});
      return this.handleFailure(error);
    }
  }

  /** Runs after each download of the guests, so it needs no interval of its own. */
  private async downloadOrders(): Promise<number | undefined> {
    try {
      const page = await fetchOrderPage(this.api, this.checkIns);
      await this.checkIns.saveOrderPage(page);
      this.store.setState({orderDownloadError: undefined});
      return page.hasMore ? 0 : undefined;
    } catch (error) {
      this.store.setState({orderDownloadError: error});
      return this.handleFailure(error);
    }
  }

  /** Ends the loop when the server refuses this user. Rethrows any other error, for a retry. */
  private async handleFailure(error: unknown): Promise<undefined> {
    if (!isRefusal(error)) {
      throw error;
    }
    await this.revokeAccess();
  }

  private async revokeAccess(): Promise<void> {
    this.store.setState({isAccessRevoked: true});
    await this.checkIns.deleteGuestData();
  }
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
