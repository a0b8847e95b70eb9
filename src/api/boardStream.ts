import EventSource, {type EventSourceEvent} from 'react-native-sse';
import {createConnectionError, createResponseError, type ApiError} from './errors';
import type {Schemas} from './types';

export type Board = Schemas['BoardSnapshot'];

const connectTimeoutMs = 15_000;
/** The server sends a heartbeat about every 10 s. */
const silenceTimeoutMs = 30_000;
const minReconnectDelayMs = 1000;
/** react-native-sse keeps the whole response in memory, so a connection is replaced at this length. */
const maxResponseLength = 500_000;
const maxGiftCount = 100;

interface StreamEvents {
  snapshot: Board;
  update: Schemas['BoardUpdate'];
  notes: Schemas['BoardNotes'];
  heartbeat: unknown;
}

export interface BoardListener {
  onSnapshot?(): void;
  /** `gifts` are newest first. */
  onNewGifts?(gifts: Schemas['BoardGift'][]): void;
  onNotes?(notes: Schemas['BoardNotes']): void;
}

interface BoardStreamOptions extends BoardListener {
  url: string;
  sessionToken: string;
  /** Receives the whole board each time that the server confirms or changes it. */
  onBoard(board: Board): void;
  onError(error: ApiError): void;
}

/** Follows a board, and reconnects unless access is denied. Returns the function that closes it. */
export function openBoardStream(options: BoardStreamOptions): () => void {
  let source: EventSource<keyof StreamEvents>;
  let timer: ReturnType<typeof setTimeout>;
  let board: Board;
  let responseLength = 0;

  function connect() {
    responseLength = 0;
    source = new EventSource(options.url, {
      headers: {Authorization: `Bearer ${options.sessionToken}`},
      timeoutBeforeConnection: 0,
      pollingInterval: pickReconnectDelayMs(),
      lineEndingCharacter: '\n',
    });
    restartTimeout(connectTimeoutMs);
    source.addEventListener('error', handleErrorEvent);
    addHandler('snapshot', snapshot => {
      setBoard(snapshot);
      options.onSnapshot?.();
    });
    addHandler('update', update => {
      const gifts = [...update.gifts, ...board.gifts].slice(0, maxGiftCount);
      setBoard({...board, ...update, gifts});
      options.onNewGifts?.(update.gifts);
    });
    addHandler('notes', notes => options.onNotes?.(notes));
    addHandler('heartbeat', () => {
      setBoard(board);
      if (responseLength > maxResponseLength) {
        disconnect();
        connect();
      }
    });
  }

  function disconnect() {
    clearTimeout(timer);
    source.removeAllEventListeners();
    source.close();
  }

  function addHandler<Name extends keyof StreamEvents>(
    name: Name,
    handlePayload: (payload: StreamEvents[Name]) => void,
  ) {
    source.addEventListener<keyof StreamEvents>(name, ({data}) => {
      restartTimeout(silenceTimeoutMs);
      if (data) {
        responseLength += data.length;
        handlePayload(JSON.parse(data));
      }
    });
  }

  function setBoard(currentBoard: Board) {
    board = currentBoard;
    options.onBoard(board);
  }

  function restartTimeout(timeoutMs: number) {
    clearTimeout(timer);
    timer = setTimeout(() => handleFailure(createConnectionError('timeout')), timeoutMs);
  }

  function handleErrorEvent(event: EventSourceEvent<'error'>) {
    if (event.type !== 'error') {
      handleFailure(createConnectionError('unreachable'));
    } else if (event.xhrState === XMLHttpRequest.DONE) {
      // The library schedules a retry after this listener returns, and only a later close cancels it.
      clearTimeout(timer);
      timer = setTimeout(() => handleFailure(parseError(event.message, event.xhrStatus)), 0);
    }
  }

  function handleFailure(error: ApiError) {
    disconnect();
    if (!isAccessDenied(error)) {
      timer = setTimeout(connect, pickReconnectDelayMs());
    }
    options.onError(error);
  }

  connect();
  return disconnect;
}

export function isAccessDenied({status}: ApiError): boolean {
  return status === 401 || status === 403 || status === 404;
}

/** The delay is random so that a hall does not reconnect at one instant. */
function pickReconnectDelayMs(): number {
  return minReconnectDelayMs * (1 + 2 * Math.random());
}

function parseError(responseText: string, status: number): ApiError {
  try {
    return createResponseError(status, JSON.parse(responseText));
  } catch {
    return createResponseError(status, undefined);
  }
}
