import {useDevice} from '../context/services';
import {buildCsvFile} from '../utils/csv';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

type Pledge = Schemas['Pledge'];

/** A treasurer's change stream has no topic for messages, so a reminder's outcome is polled. */
const reminderPollIntervalMs = 3000;
const maxSuggestionCount = 3;

export function usePledges(id: string, query: {search: string; status?: Schemas['PledgeStatus']}) {
  return usePagedQuery('/events/{id}/pledges', {path: {id}, query});
}

export function usePledgeSuggestions(id: string, search: string, enabled: boolean) {
  return usePagedQuery(
    '/events/{id}/pledges',
    {path: {id}, query: {search, status: 'open', limit: maxSuggestionCount}},
    {enabled},
  );
}

export function usePledgeTotals(id: string) {
  return useApiQuery('/events/{id}/pledge-totals', {path: {id}});
}

export function usePledge(id: string, pledgeId: string) {
  return useApiQuery(
    '/events/{id}/pledges/{pledgeId}',
    {path: {id, pledgeId}},
    {
      refetchInterval: ({state}) =>
        state.data?.lastReminder?.status === 'queued' && reminderPollIntervalMs,
    },
  );
}

export function buildPledgeRequests(
  id: string,
): Required<RecordRequests<Schemas['PledgeInput'], Pledge>> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/pledges', {path: {id}, body, idempotencyKey}),
    update: (api, pledgeId, changes) =>
      api.sendRequest('patch', '/events/{id}/pledges/{pledgeId}', {
        path: {id, pledgeId},
        // An empty string clears a field.
        body: Object.fromEntries(
          Object.entries(changes).map(([name, value]) => [name, value ?? '']),
        ),
      }),
  };
}

function buildPath({eventId, id}: Pledge) {
  return {id: eventId, pledgeId: id};
}

export function useUpdatePledge(pledge: Pledge) {
  return useApiMutation((api, body: Schemas['PledgeChanges']) =>
    api.sendRequest('patch', '/events/{id}/pledges/{pledgeId}', {path: buildPath(pledge), body}),
  );
}

export function useRemovePledge(pledge: Pledge) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/pledges/{pledgeId}', {path: buildPath(pledge)}),
  );
}

export function useReplacePledgeLink(pledge: Pledge) {
  return useApiMutation(api =>
    api.sendRequest('put', '/events/{id}/pledges/{pledgeId}/link', {path: buildPath(pledge)}),
  );
}

export function useRemindPledge(pledge: Pledge) {
  return useApiMutation((api, _: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/pledges/{pledgeId}/reminders', {
      path: buildPath(pledge),
      idempotencyKey,
    }),
  );
}

export function useRemindOpenPledges(id: string) {
  return useApiMutation((api, _: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/pledge-reminders', {path: {id}, idempotencyKey}),
  );
}

export function useSharePledgeList(id: string) {
  const {sharing} = useDevice();
  return useApiMutation(async api => {
    const text = await api.sendRequest('get', '/events/{id}/pledge-list', {path: {id}});
    await sharing.shareFile(buildCsvFile('pledges.csv', text));
  });
}
