import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

/**
 * The host can replace the spray link while an invitation is open. This reads the link again when
 * another screen opens, and moves the screens that hold the replaced link to the current one.
 */
export function useCurrentSprayLink(publicSlug: string, refetchLinks: () => unknown): void {
  const navigation = useNavigation();
  const previousSlug = useRef(publicSlug);

  useEffect(() => navigation.addListener('blur', () => refetchLinks()), [navigation, refetchLinks]);

  useEffect(() => {
    if (publicSlug === previousSlug.current) {
      return;
    }
    for (const {key, params} of navigation.getState()?.routes ?? []) {
      if (params && 'publicSlug' in params && params.publicSlug === previousSlug.current) {
        navigation.dispatch({...CommonActions.setParams({publicSlug}), source: key});
      }
    }
    previousSlug.current = publicSlug;
  }, [navigation, publicSlug]);
}
