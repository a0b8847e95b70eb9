import type {ScannerCheckpoint, ScannerSubEvent, SelectableCheckpoint} from '../db/checkpoint';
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
  getCheckpoint(): SelectableCheckpoint {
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

  /** Chooses without storing. The returned function restores the earlier choice, unless a later one was made. */
  chooseTemporarily(checkpointId: string): () => void {
    const previous = this.choice;
    const temporary = {...previous, checkpointId, chosenAtMs: this.list.getServerTimeMs()};
    this.choice = temporary;
    return () => {
      if (this.choice === temporary) {
        this.choice = previous;
      }
    };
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

  private hasSubEventStartedSince(timeMs: number): boolean {
    const startTimesMs = this.list.listSubEvents().map(({startAt}) => Date.parse(startAt));
    return startTimesMs.some(startMs => timeMs < startMs && startMs <= this.list.getServerTimeMs());
  }

  private findChosenCheckpoint(): SelectableCheckpoint | undefined {
    const {choice, list} = this;
    const checkpoint = choice && list.findCheckpoint(choice.checkpointId);
    if (!choice || !checkpoint) {
      return undefined;
    }
    // Collection goes on for weeks, and the same phone is often needed at the gate on the day.
    if (checkpoint.kind === 'order_collection') {
      return this.hasSubEventStartedSince(choice.chosenAtMs) ? undefined : checkpoint;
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
