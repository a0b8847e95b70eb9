import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useRef} from 'react';
import {useApiClient, useDevice, useErrorReporter} from '../context/services';
import type {ApiClient} from './client';
import type {ApiError} from './errors';
import {useRefetchOnFocus, writeAndRefetch} from './refetching';
import type {QueryPath} from './topics';
import type {RequestInput, ResponseBody} from './types';

type QueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'staleTime'>;

export function useApiQuery<P extends QueryPath>(
  path: P,
  input: RequestInput<'get', P>,
  options?: QueryOptions<ResponseBody<'get', P>>,
): UseQueryResult<ResponseBody<'get', P>> {
  const api = useApiClient();
  const query = useQuery<ResponseBody<'get', P>>({
    queryKey: [path, input],
    queryFn: ({signal}) => api.sendRequest('get', path, {...input, signal}),
    ...options,
  });
  useRefetchOnFocus(query);
  return query;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type ItemOf<P extends QueryPath> = ResponseBody<'get', P> extends Page<infer Item> ? Item : never;

/** A paged read whose `data` holds the items of every page loaded so far. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  /** Filters the loaded items on the phone, which also works offline. */
  isIncluded?: (item: Item) => boolean;
  enabled?: boolean;
  refetchInterval?: number | false;
}

/** Reads a list operation. The previous items stay visible while a changed `input` loads. */
export function usePagedQuery<P extends QueryPath>(
  path: P,
  input: RequestInput<'get', P>,
  {isIncluded = () => true, ...options}: PagedQueryOptions<ItemOf<P>> = {},
): PagedQuery<ItemOf<P>> {
  const api = useApiClient();
  const query = useInfiniteQuery({
    queryKey: [path, input, 'pages'],
    queryFn: async ({pageParam, signal}) => {
      const pageInput: typeof input = {
        ...input,
        query: {...(input.query as object), cursor: pageParam},
      };
      return (await api.sendRequest('get', path, {...pageInput, signal})) as Page<ItemOf<P>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items).filter(isIncluded),
    placeholderData: keepPreviousData,
    ...options,
  });
  useRefetchOnFocus(query);
  return query;
}

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, ApiError, Variables>;

/** The server refuses with these before it reads the idempotency key, so they resolve no earlier attempt. */
const earlyRefusalStatuses = [403, 429];

function isOutcomeKnown(error: ApiError | null): boolean {
  return (
    !error || (error.isClientError && !earlyRefusalStatuses.some(status => status === error.status))
  );
}

/**
 * Wraps a write. `mutate` shows a failure as a toast unless it is given `onError`;
 * `mutateAsync` leaves it to the caller.
 *
 * `idempotencyKey` stays the same while the same variables are retried after an unknown outcome,
 * so a request whose response was lost takes effect once.
 */
export function useApiMutation<Result, Variables = void>(
  sendWrite: (api: ApiClient, variables: Variables, idempotencyKey: string) => Promise<Result>,
): ApiMutation<Result, Variables> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const {crypto} = useDevice();
  const reportError = useErrorReporter();
  const unresolvedKeys = useRef(new Map<string, string>()).current;

  const mutation = useMutation({
    mutationFn: (variables: Variables) => {
      const idempotencyKey = unresolvedKeys.get(JSON.stringify(variables)) ?? crypto.createUuid();
      unresolvedKeys.set(JSON.stringify(variables), idempotencyKey);
      return writeAndRefetch(api, queryClient, writeApi =>
        sendWrite(writeApi, variables, idempotencyKey),
      );
    },
    onSettled: (_result, error, variables) => {
      if (isOutcomeKnown(error)) {
        unresolvedKeys.delete(JSON.stringify(variables));
      }
    },
  });
  // The promise settles even after the caller has unmounted, unlike the callbacks of `mutate`.
  const mutate: typeof mutation.mutate = (...[variables, options]) => {
    mutation.mutateAsync(variables as Variables, options).catch(error => {
      if (!options?.onError) {
        reportError(error);
      }
    });
  };
  return {...mutation, mutate};
}
