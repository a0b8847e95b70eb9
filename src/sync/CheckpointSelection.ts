import type {ScannerCheckpoint, ScannerSubEvent} from '../db/checkpoint';
import type {CheckpointChoice} from '../db/checkpointChoice';
import type {GuestList} from '../db/GuestList';
import type {StoredRecord} from '../db/storedRecord';
import {computeDistanceMs, findCurrentSubEvent} from '../utils/subEvents';

/** How long a choice lasts when it was made before or after its sub-event. */
export const offScheduleTimeoutMs = 2 * 60 * 60 * 1000;

/** Which checkpoint this device scans for. */
export class CheckpointSelection {
  private choice?: CheckpointChoice;

  constructor(
    private readonly list: GuestList,
    private readonly record: StoredRecord<CheckpointChoice>,
  ) {}

  async loadChoice(): Promise<void> {
    this.choice = await this.record.read().catch(() => undefined);
  }

  /** Returns the chosen checkpoint while that choice lasts, and otherwise the current entry. */
  getCheckpoint(): ScannerCheckpoint {
    return this.findChosenCheckpoint() ?? this.getCurrentEntry();
  }

  /** Returns the entry of the sub-event that is in progress, or else nearest, at `timeMs`. */
  getCurrentEntry(timeMs = this.list.getServerTimeMs()): ScannerCheckpoint {
    const {checkpoints} = this.list;
    const subEvent = findCurrentSubEvent(this.list.listSubEvents(), timeMs);
    return checkpoints.find(({id}) => id === subEvent?.id) ?? checkpoints[0];
  }

  /** Whether `subEvent` is in progress at `timeMs`, or is the nearest while none is. */
  isOnSchedule(subEvent: ScannerSubEvent, timeMs = this.list.getServerTimeMs()): boolean {
    return (
      computeDistanceMs(subEvent, timeMs) === 0 ||
      this.getCurrentEntry(timeMs).subEventId === subEvent.id
    );
  }

  chooseCheckpoint(checkpointId: string): void {
    this.saveChoice(checkpointId, this.choice?.presetId);
  }

  /** Makes a preselected checkpoint the choice. It does not renew an existing one. */
  keepCheckpoint(checkpointId: string): void {
    if (this.choice?.checkpointId !== checkpointId) {
      this.chooseCheckpoint(checkpointId);
    }
  }

  /** Applies each `presetId` once, so that a restart with the same route keeps a later choice. */
  applyPreset(presetId: string): void {
    if (this.choice?.presetId !== presetId) {
      this.saveChoice(presetId, presetId);
    }
  }

  async deleteChoice(): Promise<void> {
    this.choice = undefined;
    await this.record.remove();
  }

  private findChosenCheckpoint(): ScannerCheckpoint | undefined {
    const {choice, list} = this;
    const checkpoint = list.checkpoints.find(({id}) => id === choice?.checkpointId);
    if (!choice || !checkpoint) {
      return undefined;
    }
    const isRecentOverride =
      !this.isOnSchedule(checkpoint.subEvent, choice.chosenAtMs) &&
      list.getServerTimeMs() - choice.chosenAtMs < offScheduleTimeoutMs;
    return this.isOnSchedule(checkpoint.subEvent) || isRecentOverride ? checkpoint : undefined;
  }

  private saveChoice(checkpointId: string, presetId: string | undefined): void {
    this.choice = {checkpointId, chosenAtMs: this.list.getServerTimeMs(), presetId};
    // The choice applies without the stored copy, which only restores it after a restart.
    this.record.write(this.choice).catch(() => {});
  }
}
