import {MutationCache, QueryClient} from '@tanstack/react-query';
import {experimental_createQueryPersister} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../device/types';
import type {ApiError} from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {isPersisted?: boolean};
  }
}

const cacheKeyPrefix = 'query-cache';
/** Cached reads include passes, so a release that increments it must migrate them. */
const cacheVersion = '1';

/** Creates the cache of one user. Each query is stored under a key of its own. */
export function createQueryClient(
  storage: KeyValueStorage,
  userId: string | undefined,
): QueryClient {
  const {persisterFn} = experimental_createQueryPersister({
    storage,
    prefix: `${cacheKeyPrefix}:${userId}`,
    buster: cacheVersion,
    maxAge: Infinity, // A pass must open at the gate however long ago it was stored.
    refetchOnRestore: 'always',
    filters: {predicate: query => query.meta?.isPersisted !== false},
  });
  const queryClient: QueryClient = new QueryClient({
    // With networkMode "always", a request fails while offline and is never paused or sent later.
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: {networkMode: 'always'},
    },
    // Any write can change any read, so no mutation lists the queries that it affects.
    mutationCache: new MutationCache({
      onSettled: () => {
        queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}

export async function deleteCachedQueries(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(cacheKeyPrefix)));
}
