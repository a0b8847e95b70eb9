import {useIsFocused} from '@react-navigation/native';
import {useApiQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';

/** Nearly every change concerns a report, so one is refetched only while its screen is on top. */
function useLiveOptions(isEnabled = true) {
  return {enabled: useIsFocused() && isEnabled, refetchInterval: fallbackPollIntervalMs};
}

export function useDashboard(id: string, isEnabled = true) {
  return useApiQuery('/events/{id}/dashboard', {path: {id}}, useLiveOptions(isEnabled));
}

export function useCommandCenter(id: string) {
  return useApiQuery('/events/{id}/command-center', {path: {id}}, useLiveOptions());
}

export function useAnalytics(id: string) {
  return useApiQuery('/events/{id}/analytics', {path: {id}});
}
