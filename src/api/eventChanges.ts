import {useQueryClient} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useMemo} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';
import {isAccessDenied, type StreamListener} from './eventStream';
import {createTopicRefetcher} from './refetching';
import type {Topic} from './topics';
import type {Schemas} from './types';
import {useEventStream} from './useEventStream';

interface ChangeState {
  lastChange?: Schemas['EventChange'];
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
          store.setState({lastChange: change, revokedEventId: undefined});
          refetchTopics(change.topics);
        },
      },
      onError(error) {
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

/** Calls `onChange` with each change of the open event, for data that no query holds. */
export function useChangeListener(onChange: (topics: Topic[]) => void): void {
  const store = useContext(EventChangesContext);
  useEffect(
    () => store.subscribe(({lastChange}) => onChange(lastChange?.topics ?? [])),
    [store, onChange],
  );
}

/** Returns the open event's id once the user has lost their role at it. */
export function useRevokedEventId(): string | undefined {
  return useStore(useContext(EventChangesContext), state => state.revokedEventId);
}
