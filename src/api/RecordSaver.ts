import type {ApiClient} from './client';
import {i18n} from '../locales/i18n';
import {ApiError} from './errors';

/** The requests that save one kind of record. A form that only creates or only edits needs one. */
export interface RecordRequests<Input, Saved> {
  create?(api: ApiClient, body: Input, idempotencyKey: string): Promise<Saved & {id: string}>;
  /**
   * A field that was cleared is in `changes` as undefined. `input` has every field.
   * `earlierInputs` are the versions that the server may hold.
   */
  update?(
    api: ApiClient,
    recordId: string,
    changes: Partial<Input>,
    input: Input,
    earlierInputs: Input[],
  ): Promise<Saved>;
}

/** Returns the fields of `input` that differ from any of `earlierInputs`. */
export function selectChanges<Input extends object>(
  input: Input,
  earlierInputs: Input[],
): Partial<Input> {
  const changes: Partial<Input> = {};
  for (const name of Object.keys(input) as (keyof Input)[]) {
    if (
      earlierInputs.some(earlier => JSON.stringify(earlier[name]) !== JSON.stringify(input[name]))
    ) {
      changes[name] = input[name];
    }
  }
  return changes;
}

/** Saves the record of one open form, however often responses are lost and the user edits and retries. */
export class RecordSaver<Input extends object, Saved> {
  /** The inputs whose requests had an unknown outcome, so that the server may hold any of them. */
  private unconfirmedInputs: Input[] = [];
  /** The record that this form created, with the last input that the server confirmed. */
  private created?: {id: string; input: Input};

  constructor(private readonly idempotencyKey: string) {}

  /** Creates the record once. A later call updates it. */
  async createRecord(
    api: ApiClient,
    requests: RecordRequests<Input, Saved>,
    input: Input,
  ): Promise<Saved> {
    if (!this.created) {
      try {
        const saved = await this.trackRequest(input, this.sendCreate(api, requests, input));
        this.created = {id: saved.id, input};
        return saved;
      } catch (error) {
        if (!isKeyConflict(error)) {
          throw error;
        }
        this.created = await this.findCreatedRecord(api, requests);
      }
    }
    const saved = await this.updateRecord(
      api,
      requests,
      this.created.id,
      this.created.input,
      input,
    );
    this.created.input = input;
    return saved;
  }

  /** Sends the fields in which `input` differs from `savedInput`, so that it undoes no other person's edit. */
  async updateRecord(
    api: ApiClient,
    requests: RecordRequests<Input, Saved>,
    recordId: string,
    savedInput: Input,
    input: Input,
  ): Promise<Saved> {
    if (!requests.update) {
      throw createAlreadySavedError();
    }
    const earlierInputs = [savedInput, ...this.unconfirmedInputs];
    const changes = selectChanges(input, earlierInputs);
    return this.trackRequest(input, requests.update(api, recordId, changes, input, earlierInputs));
  }

  /** Every attempt has the same key, so an edited retry cannot create a second record. */
  private sendCreate(api: ApiClient, requests: RecordRequests<Input, Saved>, input: Input) {
    if (!requests.create) {
      throw new Error('requests.create is required for a form without a recordId');
    }
    return requests.create(api, input, this.idempotencyKey);
  }

  /** Repeats the unconfirmed inputs. The one that took effect returns its record, and the others conflict. */
  private async findCreatedRecord(api: ApiClient, requests: RecordRequests<Input, Saved>) {
    for (const input of this.unconfirmedInputs) {
      try {
        return {id: (await this.sendCreate(api, requests, input)).id, input};
      } catch (error) {
        if (!isKeyConflict(error)) {
          throw error;
        }
      }
    }
    throw createAlreadySavedError();
  }

  private async trackRequest<Result>(input: Input, request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      this.unconfirmedInputs = [];
      return result;
    } catch (error) {
      const isRefused = error instanceof ApiError && error.isClientError;
      if (!isRefused) {
        this.unconfirmedInputs.push(input);
      }
      throw error;
    }
  }
}

function isKeyConflict(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'idempotency_conflict';
}

function createAlreadySavedError(): ApiError {
  return new ApiError({code: 'already_saved', message: i18n.t('common.errors.alreadySaved')}, 409);
}
