import {useEffect} from 'react';
import {useApiClient, useErrorReporter, useSession} from '../context/services';
import {probeServer, useIsAppActive, useIsOnline} from './connectivity';
import {openEventStream, type StreamListener} from './eventStream';

/**
 * Streams `path` while it is defined and the app is in the foreground.
 * A new `listener` object opens a new connection.
 */
export function useEventStream(path: string | undefined, listener: StreamListener): void {
  const api = useApiClient();
  const reportError = useErrorReporter();
  const sessionToken = useSession(state => state.session?.token);
  const endSession = useSession(state => state.endSession);
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  // A change of isOnline also replaces the connection, which may have died with the network.
  useEffect(() => {
    if (!path || !isAppActive || !sessionToken) {
      return;
    }
    return openEventStream(api.baseUrl + path, sessionToken, {
      handlers: listener.handlers,
      onError(error) {
        listener.onError(error);
        if (error.status === 401) {
          reportError(error);
          endSession();
        } else if (error.isConnectionError && isOnline) {
          // An idle screen sends no other request that would notice the lost route.
          probeServer(api);
        }
      },
    });
  }, [path, listener, isAppActive, isOnline, api, sessionToken, endSession, reportError]);
}
