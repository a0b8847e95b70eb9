import {NavigationContext} from '@react-navigation/native';
import type {Query, QueryClient, RefetchOptions} from '@tanstack/react-query';
import {useContext, useEffect} from 'react';
import * as v from 'valibot';
import type {ApiClient} from './client';
import {dependsOnTopics, type Topic} from './topics';

interface RefetchableQuery {
  /** False for a disabled query. */
  isStale: boolean;
  refetch(options: RefetchOptions): unknown;
}

/** Refetches when the user returns to the screen. TanStack Query does so for the app's foreground. */
export function useRefetchOnFocus({isStale, refetch}: RefetchableQuery): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isStale) {
      return navigation?.addListener('focus', () => refetch({cancelRefetch: false}));
    }
  }, [navigation, isStale, refetch]);
}

/**
 * Runs `sendWrite`, and then refetches the queries of the topics that the server says it changed.
 * Every query is refetched when no topic is known: after a failure, or a write to the account.
 */
export async function writeAndRefetch<Result>(
  api: ApiClient,
  queryClient: QueryClient,
  sendWrite: (api: ApiClient) => Promise<Result>,
): Promise<Result> {
  const topics = new Set<Topic>();
  const onTopicChanged = (topic: Topic) => topics.add(topic);
  try {
    return await sendWrite({
      ...api,
      sendRequest: (method, path, input) =>
        api.sendRequest(method, path, {...input, onTopicChanged}),
    });
  } catch (error) {
    topics.clear();
    throw error;
  } finally {
    queryClient.invalidateQueries({
      predicate: query => topics.size === 0 || dependsOnTopics(query, topics),
    });
  }
}

/**
 * Returns a function that refetches one event's queries of the given topics. It runs one round at a
 * time and cancels no request, so a burst of changes cannot keep a slow network from answering.
 */
export function createTopicRefetcher(queryClient: QueryClient, eventId: string) {
  const inputSchema = v.object({path: v.object({id: v.literal(eventId)})});
  const pendingTopics = new Set<Topic>();
  const predicate = (query: Query) =>
    v.is(inputSchema, query.queryKey[1]) && dependsOnTopics(query, pendingTopics);
  let isRefetching = false;

  return async function refetchTopics(topics: Topic[]): Promise<void> {
    topics.forEach(topic => pendingTopics.add(topic));
    if (isRefetching) {
      return;
    }
    isRefetching = true;
    while (pendingTopics.size > 0) {
      // A request in flight may have been answered before the change, so it is awaited and repeated.
      await queryClient.refetchQueries(
        {predicate, fetchStatus: 'fetching'},
        {cancelRefetch: false},
      );
      const round = queryClient.invalidateQueries({predicate});
      pendingTopics.clear();
      await round;
    }
    isRefetching = false;
  };
}
