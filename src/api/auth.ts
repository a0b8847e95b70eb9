import {useSession} from '../context/services';
import {useApiMutation} from './hooks';
import type {Schemas} from './types';

export function useSendCode() {
  return useApiMutation((api, body: Schemas['Contact']) =>
    api.sendRequest('post', '/auth/code', {body}),
  );
}

export function useSignIn() {
  const startSession = useSession(state => state.startSession);
  return useApiMutation(async (api, body: Schemas['CodeVerification']) =>
    startSession(await api.sendRequest('post', '/auth/verify', {body})),
  );
}

export function useUpdateProfile() {
  const updateUser = useSession(state => state.updateUser);
  return useApiMutation(async (api, body: Schemas['ProfileChanges']) =>
    updateUser(await api.sendRequest('patch', '/me', {body})),
  );
}

export function useAddContact() {
  const updateUser = useSession(state => state.updateUser);
  return useApiMutation(async (api, body: Schemas['CodeVerification']) =>
    updateUser(await api.sendRequest('post', '/me/contacts', {body})),
  );
}

export function useVerifyFreshCode() {
  return useApiMutation((api, body: Schemas['CodeVerification']) =>
    api.sendRequest('post', '/me/verification', {body}),
  );
}
