import {useSession} from '../context/services';
import {useApiMutation, useApiQuery} from './hooks';

export function useHelpLinks() {
  return useApiQuery('/help-links', {});
}

export function useDeleteAccount() {
  const endSession = useSession(state => state.endSession);
  return useApiMutation(api => api.sendRequest('delete', '/me', {}).then(endSession));
}
