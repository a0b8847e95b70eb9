import {useNavigationState} from '@react-navigation/native';

/** Returns the token of the personal link that led to this screen, however many screens lie between. */
export function useInviteToken(): string | undefined {
  return useNavigationState(({routes}) => {
    const params = routes.filter(({name}) => name === 'Invitation').pop()?.params;
    return params && 'token' in params ? String(params.token) : undefined;
  });
}
