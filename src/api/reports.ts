import {useIsFocused} from '@react-navigation/native';
import {useIsStreamConnected} from './eventChanges';
import {useApiQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';

/** With the change stream, a poll only finds what time changes: the health and the current sub-event. */
const streamedPollIntervalMs = 60_000;

/** Nearly every change concerns a report, so one is refetched only while its screen is on top. */
function useLiveOptions(id: string, isEnabled = true) {
  const refetchInterval = useIsStreamConnected(id)
    ? streamedPollIntervalMs
    : fallbackPollIntervalMs;
  return {enabled: useIsFocused() && isEnabled, refetchInterval};
}

/** Without `subEventId`, the server reports on the current sub-event. */
function buildReportInput(id: string, subEventId?: string) {
  return {path: {id}, query: subEventId ? {subEventId} : undefined};
}

export function useDashboard(id: string, isEnabled = true) {
  return useApiQuery('/events/{id}/dashboard', {path: {id}}, useLiveOptions(id, isEnabled));
}

export function useCommandCenter(id: string, subEventId?: string) {
  return useApiQuery(
    '/events/{id}/command-center',
    buildReportInput(id, subEventId),
    useLiveOptions(id),
  );
}

export function useAnalytics(id: string, subEventId?: string) {
  return useApiQuery('/events/{id}/analytics', buildReportInput(id, subEventId));
}
