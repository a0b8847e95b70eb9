import {useEffect} from 'react';
import {useApiClient, useErrorReporter, useSession} from '../context/services';
import {useIsAppActive, useIsOnline} from './connectivity';
import {openEventStream, type StreamListener} from './eventStream';

/**
 * Streams `path` while it is defined and the app is in the foreground.
 * A new `listener` object opens a new connection.
 */
export function useEventStream(path: string | undefined, listener: StreamListener): void {
  const {baseUrl} = useApiClient();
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
    return openEventStream(baseUrl + path, sessionToken, {
      handlers: listener.handlers,
      onError(error) {
        listener.onError(error);
        if (error.status === 401) {
          reportError(error);
          endSession();
        }
      },
    });
  }, [path, listener, isAppActive, isOnline, baseUrl, sessionToken, endSession, reportError]);
}
