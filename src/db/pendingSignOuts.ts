import * as v from 'valibot';
import type {ItemStorage} from '../device/types';
import {openRecord, type RecordFormat} from './storedRecord';

const tokensFormat: RecordFormat<string[]> = {version: 1, schema: v.array(v.string())};

/** The tokens of sessions that ended on this phone, and that the server has yet to revoke. */
export function openPendingSignOuts(secureStorage: ItemStorage) {
  const record = openRecord(secureStorage, 'pending-sign-outs', tokensFormat);
  const listTokens = async () => (await record.read()) ?? [];
  return {
    listTokens,
    addToken: async (token: string) => record.write([...(await listTokens()), token]),
    removeToken: async (token: string) =>
      record.write((await listTokens()).filter(storedToken => storedToken !== token)),
  };
}
