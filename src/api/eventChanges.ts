import {useQueryClient} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useMemo} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {isAccessDenied, type StreamListener} from './eventStream';
import {createTopicRefetcher} from './refetching';
import type {ChangeListener} from './topics';
import type {Schemas} from './types';
import {useEventStream} from './useEventStream';

interface ChangeState {
  /** The event whose stream is delivering changes. */
  connectedEventId?: string;
  lastChange?: Schemas['EventChange'];
  lastScannerDelta?: Schemas['ScannerDelta'];
  /** Set once the server refuses a stream that it had accepted. */
  revokedEventId?: string;
}

const createChangeStore = () => createStore<ChangeState>(() => ({}));

export const EventChangesContext = createContext(createChangeStore());

/** Streams the changes of `eventId` and refetches its queries. Returns the context's value. */
export function useEventChanges(eventId: string | undefined): StoreApi<ChangeState> {
  const queryClient = useQueryClient();
  const subscription = useMemo(() => {
    const store = createChangeStore();
    const refetchTopics = createTopicRefetcher(queryClient, eventId ?? '');
    const listener: StreamListener = {
      handlers: {
        change(change: Schemas['EventChange']) {
          store.setState({
            connectedEventId: eventId,
            lastChange: change,
            revokedEventId: undefined,
          });
          refetchTopics(change.topics);
        },
        scanner(delta: Schemas['ScannerDelta']) {
          store.setState({lastScannerDelta: delta});
        },
      },
      onError(error) {
        store.setState({connectedEventId: undefined});
        if (isAccessDenied(error) && store.getState().lastChange) {
          store.setState({revokedEventId: eventId});
        }
      },
    };
    return {store, listener};
  }, [queryClient, eventId]);
  useEventStream(eventId && `/events/${eventId}/changes`, subscription.listener);
  return subscription.store;
}

/** Passes the stream to `listener` while it is that of `eventId`. */
export function useChangeListener(eventId: string, listener: ChangeListener): void {
  const store = useContext(EventChangesContext);
  useEffect(() => {
    listener.setStreamConnected(store.getState().connectedEventId === eventId);
    return store.subscribe(({connectedEventId, lastChange, lastScannerDelta}, previous) => {
      listener.setStreamConnected(connectedEventId === eventId);
      if (connectedEventId !== eventId) {
        return;
      }
      if (lastChange && lastChange !== previous.lastChange) {
        listener.handleChange(lastChange.topics);
      }
      if (lastScannerDelta && lastScannerDelta !== previous.lastScannerDelta) {
        listener.handleScannerDelta(lastScannerDelta);
      }
    });
  }, [store, eventId, listener]);
}

export function useIsStreamConnected(eventId: string): boolean {
  return useStore(useContext(EventChangesContext), state => state.connectedEventId === eventId);
}

/** Returns the open event's id once the user has lost their role at it. */
export function useRevokedEventId(): string | undefined {
  return useStore(useContext(EventChangesContext), state => state.revokedEventId);
}
