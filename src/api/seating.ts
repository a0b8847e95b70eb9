import {useIsFocused} from '@react-navigation/native';
import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

/** Every check-in changes its topic, so it is refetched only while its screen is on top. */
export function useSeatingPlan(id: string) {
  return useApiQuery('/events/{id}/seating', {path: {id}}, {enabled: useIsFocused()});
}

export function buildNewTablesRequests(
  id: string,
): RecordRequests<Schemas['TablesInput'], Schemas['TablePage']> {
  return {
    create: async (api, body, idempotencyKey) => ({
      ...(await api.sendRequest('post', '/events/{id}/tables', {path: {id}, body, idempotencyKey})),
      id: idempotencyKey,
    }),
  };
}

export function buildTableRequests(
  id: string,
): RecordRequests<Schemas['TableChanges'], Schemas['Table']> {
  return {
    update: (api, tableId, body) =>
      api.sendRequest('patch', '/events/{id}/tables/{tableId}', {path: {id, tableId}, body}),
  };
}

export function useRemoveTable(id: string, tableId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/tables/{tableId}', {path: {id, tableId}}),
  );
}

/** Without `tableId`, the guest is unseated. */
export function useMoveGuest(id: string) {
  return useApiMutation(async (api, {guestId, tableId}: {guestId: string; tableId?: string}) => {
    const guestIds = [guestId];
    if (tableId) {
      await api.sendRequest('post', '/events/{id}/tables/{tableId}/guests', {
        path: {id, tableId},
        body: {guestIds},
      });
    } else {
      await api.sendRequest('post', '/events/{id}/guests/assign-table', {
        path: {id},
        body: {guestIds, tableLabel: ''},
      });
    }
  });
}

export function useSeatAutomatically(id: string) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/tables/auto-assign', {path: {id}, idempotencyKey}),
  );
}

export function useUndoSeatingRun(id: string, runId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/seating/runs/{runId}', {path: {id, runId}}),
  );
}

export function useSignGuestListLink(id: string) {
  return useApiMutation((api, body: Schemas['PrintedListInput']) =>
    api.sendRequest('post', '/events/{id}/seating/print-link', {path: {id}, body}),
  );
}
