import {useIsFocused} from '@react-navigation/native';
import {useApiQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';

/** Nearly every change concerns a report, so one is refetched only while its screen is on top. */
function useLiveOptions(isEnabled = true) {
  return {enabled: useIsFocused() && isEnabled, refetchInterval: fallbackPollIntervalMs};
}

/** Without `subEventId`, the server reports on the current sub-event. */
function buildReportInput(id: string, subEventId?: string) {
  return {path: {id}, query: subEventId ? {subEventId} : undefined};
}

export function useDashboard(id: string, isEnabled = true) {
  return useApiQuery('/events/{id}/dashboard', {path: {id}}, useLiveOptions(isEnabled));
}

export function useCommandCenter(id: string, subEventId?: string) {
  return useApiQuery(
    '/events/{id}/command-center',
    buildReportInput(id, subEventId),
    useLiveOptions(),
  );
}

export function useAnalytics(id: string, subEventId?: string) {
  return useApiQuery('/events/{id}/analytics', buildReportInput(id, subEventId));
}
