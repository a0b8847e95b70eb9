import type {KeyValueStorage} from '../device/types';
import {openRecord, type StoredRecord} from './storedRecord';

/**
 * The tokens of passes that a user opened by link. The server lists only the passes sent to
 * the user's own contacts, so the phone has to remember any other, such as a relative's.
 */
export function openPassTokens(storage: KeyValueStorage, userId: string): StoredRecord<string[]> {
  return openRecord(storage, `pass-tokens:${userId}`);
}
