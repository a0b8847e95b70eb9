import EventSource, {type EventSourceEvent} from 'react-native-sse';
import {createConnectionError, createResponseError, type ApiError} from './errors';

const connectTimeoutMs = 15_000;
/** The server sends a heartbeat about every 10 s. */
const silenceTimeoutMs = 30_000;
const minReconnectDelayMs = 1000;
/** react-native-sse keeps the whole response in memory, so a connection is replaced at this length. */
const maxResponseLength = 500_000;

/** A function for each event name, which declares the type of its JSON payload. */
export type StreamHandlers = Record<string, (payload: never) => void>;

export interface StreamListener {
  handlers: StreamHandlers;
  onError(error: ApiError): void;
}

/** Follows server-sent events, and reconnects unless access is denied. Returns the function that closes it. */
export function openEventStream(
  url: string,
  sessionToken: string,
  {handlers, onError}: StreamListener,
): () => void {
  let source: EventSource<string>;
  let timer: ReturnType<typeof setTimeout>;
  let responseLength = 0;

  function connect() {
    responseLength = 0;
    source = new EventSource(url, {
      headers: {Authorization: `Bearer ${sessionToken}`},
      timeoutBeforeConnection: 0,
      pollingInterval: pickReconnectDelayMs(),
      lineEndingCharacter: '\n',
    });
    restartTimeout(connectTimeoutMs);
    source.addEventListener('error', handleErrorEvent);
    Object.entries(handlers).forEach(([name, handlePayload]) => addHandler(name, handlePayload));
    addHandler('heartbeat', () => {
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

  function addHandler(name: string, handlePayload: StreamHandlers[string]) {
    source.addEventListener(name, ({data}) => {
      restartTimeout(silenceTimeoutMs);
      if (data) {
        responseLength += data.length;
        handlePayload(JSON.parse(data) as never);
      }
    });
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
    onError(error);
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
