import {useIsFocused} from '@react-navigation/native';
import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useApiClient, useSession} from '../context/services';
import type {ReadResult} from './types';
import {isAccessDenied, openBoardStream, type Board, type BoardListener} from './boardStream';
import {useIsAppActive, useIsOnline} from './connectivity';
import type {ApiError} from './errors';
import {useApiMutation} from './hooks';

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
  const {baseUrl} = useApiClient();
  const queryClient = useQueryClient();
  const sessionToken = useSession(state => state.session?.token);
  const endSession = useSession(state => state.endSession);
  const {data: cached, isPending: isRestoring} = useQuery(buildCacheOptions(eventId));
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [attemptNumber, setAttemptNumber] = useState(0);
  const [failure, setFailure] = useState<{error: ApiError; attemptNumber: number}>();
  const shouldStream = isFocused && isAppActive && !isRestoring;

  // A change of isOnline also replaces the connection, which may have died with the network.
  useEffect(() => {
    if (!shouldStream || !sessionToken) {
      return;
    }
    const {queryKey} = buildCacheOptions(eventId);
    const persistBoard = () => queryClient.refetchQueries({queryKey});
    const persistTimer = setInterval(persistBoard, persistIntervalMs);
    const closeStream = openBoardStream({
      ...listener,
      url: `${baseUrl}/events/${eventId}/board`,
      sessionToken,
      onBoard(board) {
        queryClient.setQueryData(queryKey, {board, receivedAt: Date.now()});
        setFailure(undefined);
      },
      onError(error) {
        setFailure({error, attemptNumber});
        if (isAccessDenied(error)) {
          queryClient.setQueryData(queryKey, null);
        }
        if (error.status === 401) {
          endSession();
        }
      },
    });
    return () => {
      closeStream();
      clearInterval(persistTimer);
      persistBoard();
    };
  }, [
    shouldStream,
    isOnline,
    attemptNumber,
    eventId,
    listener,
    baseUrl,
    sessionToken,
    endSession,
    queryClient,
  ]);

  return {
    data: cached?.board,
    dataUpdatedAt: cached?.receivedAt ?? 0,
    error: failure?.error ?? null,
    isFetching: failure !== undefined && failure.attemptNumber < attemptNumber,
    refetch: () => setAttemptNumber(attemptNumber + 1),
  };
}

export function useSetGiftHidden(id: string) {
  return useApiMutation((api, {giftId, hidden}: {giftId: string; hidden: boolean}) =>
    api.sendRequest('patch', '/events/{id}/gifts/{giftId}', {path: {id, giftId}, body: {hidden}}),
  );
}
