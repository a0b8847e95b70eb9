import {useIsFocused} from '@react-navigation/native';
import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {createBoardHandlers, type Board, type BoardListener} from './boardStream';
import {useIsAppActive} from './connectivity';
import type {ApiError} from './errors';
import {isAccessDenied, type StreamListener} from './eventStream';
import {useApiMutation, usePagedQuery} from './hooks';
import type {ReadResult} from './types';
import {useEventStream} from './useEventStream';

const persistIntervalMs = 10_000;

interface CachedBoard {
  board: Board;
  receivedAt: number;
}

/** The stream writes this query's data. A fetch only makes the persister restore it or store it. */
function buildCacheOptions(eventId: string) {
  return queryOptions({
    queryKey: ['/events/{id}/board', eventId],
    queryFn: ({client, queryKey}) => client.getQueryData<CachedBoard>(queryKey) ?? null,
  });
}

/**
 * Streams the board while the screen is focused and the app is in the foreground.
 * A new `listener` object opens a new connection.
 */
export function useBoard(eventId: string, listener: BoardListener): ReadResult<Board> {
  const queryClient = useQueryClient();
  const {data: cached, isPending: isRestoring} = useQuery(buildCacheOptions(eventId));
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [failure, setFailure] = useState<{error: ApiError; attemptNumber: number}>();
  const shouldStream = isFocused && isAppActive && !isRestoring;

  const streamListener = useMemo((): StreamListener => {
    const {queryKey} = buildCacheOptions(eventId);
    return {
      handlers: createBoardHandlers(listener, board => {
        queryClient.setQueryData(queryKey, {board, receivedAt: Date.now()});
        setFailure(undefined);
      }),
      onError(error) {
        setFailure({error, attemptNumber});
        if (isAccessDenied(error)) {
          queryClient.setQueryData(queryKey, null);
        }
      },
    };
  }, [attemptNumber, eventId, listener, queryClient]);
  useEventStream(shouldStream ? `/events/${eventId}/board` : undefined, streamListener);

  useEffect(() => {
    if (!shouldStream) {
      return;
    }
    const {queryKey} = buildCacheOptions(eventId);
    const persistBoard = () => queryClient.refetchQueries({queryKey});
    const persistTimer = setInterval(persistBoard, persistIntervalMs);
    return () => {
      clearInterval(persistTimer);
      persistBoard();
    };
  }, [shouldStream, eventId, queryClient]);

  return {
    data: cached?.board,
    dataUpdatedAt: cached?.receivedAt ?? 0,
    error: failure?.error ?? null,
    isFetching: failure !== undefined && failure.attemptNumber < attemptNumber,
    refetch: () => setAttemptNumber(attemptNumber + 1),
  };
}

/** One gift, or every gift under a leaderboard name. */
export type HidingTarget =
  | {type: 'gift'; giftId: string; displayName: string; message: string}
  | {type: 'name'; displayName: string};

export function useSetHidden(id: string) {
  return useApiMutation((api, {target, hidden}: {target: HidingTarget; hidden: boolean}) =>
    target.type === 'gift'
      ? api.sendRequest('patch', '/events/{id}/gifts/{giftId}', {
          path: {id, giftId: target.giftId},
          body: {hidden},
        })
      : api.sendRequest('put', '/events/{id}/hidden-names', {
          path: {id},
          body: {displayName: target.displayName, hidden},
        }),
  );
}

export function useHiddenNames(id: string) {
  return usePagedQuery('/events/{id}/hidden-names', {path: {id}});
}
