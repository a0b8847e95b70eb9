import * as v from 'valibot';
import {i18n} from '../locales/i18n';
import {openPasses, passSchema} from './passes';
import {openCachedQuery, type CacheDevice} from './queryCache';
import {queuedScanFormat} from './ScanQueue';
import {decodeRecord, encodeRecord} from './storedRecord';

type EntryUpgrade = (device: CacheDevice, key: string, encoded: string) => Promise<void>;

/** Format 1 stored a query under `query-cache:<userId>-<queryHash>`. */
const format1QueryKeyPattern = /^query-cache:(.+?)-(\[.*)$/;

const format1EventSchema = v.object({hostId: v.string(), status: v.string()});

const format1QuerySchema = v.pipe(
  v.string(),
  v.parseJson({reviver: completeEvent}),
  v.object({state: v.object({data: v.unknown(), dataUpdatedAt: v.number()})}),
);

const upgrades: [keyPattern: RegExp, upgradeEntry: EntryUpgrade][] = [
  [format1QueryKeyPattern, moveQuery],
  [/^pass-tokens:/, moveToKeychain],
  [/^check-in:.+:queue:/, rewriteQueuedScan],
];

/**
 * Moves the entries whose location has changed since format 1, for every user of the phone, so that
 * no pass code or personal link stays in plain storage. Run it before any record is read.
 */
export async function upgradeStorage(device: CacheDevice): Promise<void> {
  const keys = await device.storage.getAllKeys();
  for (const [keyPattern, upgradeEntry] of upgrades) {
    const upgradeKey = async (key: string) =>
      upgradeEntry(device, key, (await device.storage.getItem(key)) ?? '');
    // An entry whose write fails stays in place, and the next start upgrades it.
    await Promise.allSettled(keys.filter(key => keyPattern.test(key)).map(upgradeKey));
  }
}

async function moveQuery(device: CacheDevice, key: string, encoded: string) {
  const [, userId = '', queryHash = ''] = format1QueryKeyPattern.exec(key) ?? [];
  const query = v.safeParse(format1QuerySchema, encoded);
  if (query.success) {
    const {data, dataUpdatedAt} = query.output.state;
    if (queryHash === '["passes"]') {
      await savePasses(device, userId, data, dataUpdatedAt);
    } else {
      await openCachedQuery(device, userId, queryHash).write({data, dataUpdatedAt});
    }
  }
  await device.storage.removeItem(key);
}

/**
 * A JSON reviver that gives a format 1 event the fields that have since become required. Without
 * them it would be discarded, and a checker who upgrades offline could not reach the scanner.
 */
function completeEvent(_key: string, value: unknown): unknown {
  if (!v.is(format1EventSchema, value)) {
    return value;
  }
  const canScan = value.status === 'published' || value.status === 'live';
  const restriction = {
    code: `event_${value.status}`,
    reason: i18n.t('common.refreshEvent'),
    isTemporary: value.status === 'draft',
  };
  return {...value, allowedActions: canScan ? ['scan'] : [], restriction};
}

async function savePasses(device: CacheDevice, userId: string, data: unknown, updatedAt: number) {
  const passes = v.safeParse(v.array(passSchema), data);
  if (passes.success) {
    await openPasses(device.secureStorage, userId).write({passes: passes.output, updatedAt});
  }
}

async function moveToKeychain({storage, secureStorage}: CacheDevice, key: string, encoded: string) {
  await secureStorage.setItem(key, encoded);
  await storage.removeItem(key);
}

async function rewriteQueuedScan({storage}: CacheDevice, key: string, encoded: string) {
  const scan = decodeRecord(queuedScanFormat, encoded);
  const rewritten = scan && encodeRecord(queuedScanFormat, scan);
  if (rewritten && rewritten !== encoded) {
    await storage.setItem(key, rewritten);
  }
}
