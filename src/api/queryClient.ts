import {QueryClient, type QueryPersister} from '@tanstack/react-query';
import {experimental_createQueryPersister} from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import {openCachedQuery, type CacheDevice, type CachedQuery} from '../db/queryCache';
import type {ApiError} from './errors';
import {findStoredDataSchema} from './storedQueries';
import type {QueryName} from './topics';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryKey: readonly [QueryName, ...unknown[]];
  }
}

/** Creates the cache of one user. Without `userId`, nothing is stored. */
export function createQueryClient(device: CacheDevice, userId: string | undefined): QueryClient {
  return new QueryClient({
    // With networkMode "always", a request fails while offline and is never paused or sent later.
    defaultOptions: {
      queries: {
        persister: userId ? createPersister(device, userId) : undefined,
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

/** Each stored query has its own record and schema, so each gets its own library persister. */
function createPersister(device: CacheDevice, userId: string): QueryPersister {
  return (queryFn, context, query) => {
    const {queryKey, queryHash} = query;
    const dataSchema = findStoredDataSchema(queryKey);
    if (!dataSchema) {
      return queryFn(context);
    }
    const record = openCachedQuery(device, userId, queryHash);
    const {persisterFn} = experimental_createQueryPersister<CachedQuery>({
      storage: {
        getItem: record.read,
        setItem: (_key, cached) => record.write(cached),
        removeItem: record.remove,
      },
      serialize: ({state}) => ({data: state.data, dataUpdatedAt: state.dataUpdatedAt}),
      deserialize: cached => {
        v.assert(dataSchema, cached.data); // The library deletes an entry that throws here.
        return {queryKey, queryHash, buster: '', state: {...query.state, ...cached}};
      },
      maxAge: Infinity,
      refetchOnRestore: 'always',
    });
    return persisterFn(queryFn, context, query);
  };
}
