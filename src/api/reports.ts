import {useIsFocused} from '@react-navigation/native';
import {useApiQuery} from './hooks';

const commandCenterIntervalMs = 2000;
const dashboardIntervalMs = 5000;

/** Polls while the screen is on top. TanStack Query also pauses the interval in the background. */
function usePolling(intervalMs: number) {
  return {enabled: useIsFocused(), refetchInterval: intervalMs};
}

export function useDashboard(id: string) {
  return useApiQuery('/events/{id}/dashboard', {path: {id}}, usePolling(dashboardIntervalMs));
}

export function useCommandCenter(id: string) {
  return useApiQuery(
    '/events/{id}/command-center',
    {path: {id}},
    usePolling(commandCenterIntervalMs),
  );
}

export function useAnalytics(id: string) {
  return useApiQuery('/events/{id}/analytics', {path: {id}});
}
