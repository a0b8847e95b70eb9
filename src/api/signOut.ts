import {useEffect} from 'react';
import {useApiClient, useDevice, useSession, useUshers} from '../context/services';
import {openPendingSignOuts} from '../db/pendingSignOuts';
import type {ItemStorage} from '../device/types';
import {RetryLoop} from '../sync/RetryLoop';
import {signOutUsher} from '../sync/usherSignOut';
import type {ApiClient} from './client';
import {useIsOnline} from './connectivity';
import {ApiError} from './errors';
import {useApiMutation} from './hooks';

/** Ends the session on this phone at once. useSignOutSender then tells the server. */
export function useSignOut() {
  const {secureStorage} = useDevice();
  const token = useSession(state => state.session?.token);
  const endSession = useSession(state => state.endSession);
  return useApiMutation(async () => {
    if (token) {
      await openPendingSignOuts(secureStorage).addToken(token).finally(endSession);
    }
  });
}

/** Revokes signed-out sessions when it mounts and on each reconnection. Mount it once per user. */
export function useSignOutSender(): void {
  const api = useApiClient();
  const {secureStorage} = useDevice();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const loop = new RetryLoop(() => revokeSessions(api, secureStorage));
    loop.runNow();
    return () => loop.stopLoop();
  }, [api, secureStorage, isOnline]);
}

/** Signs out the ushers who have left. It also runs offline, where it deletes their lists. */
export function useUsherSignOutSender(): void {
  const api = useApiClient();
  const device = useDevice();
  const isOnline = useIsOnline();
  const formerUshers = useUshers(state => state.formerUshers);
  const removeFormerUsher = useUshers(state => state.removeFormerUsher);

  useEffect(() => {
    const loops = formerUshers.map(
      usher =>
        new RetryLoop(async () => {
          await signOutUsher(api, device, usher);
          await removeFormerUsher(usher.user.id);
          return undefined;
        }),
    );
    loops.forEach(loop => loop.runNow());
    return () => loops.forEach(loop => loop.stopLoop());
  }, [api, device, formerUshers, isOnline, removeFormerUsher]);
}

async function revokeSessions(api: ApiClient, secureStorage: ItemStorage): Promise<undefined> {
  const pendingSignOuts = openPendingSignOuts(secureStorage);
  for (const token of await pendingSignOuts.listTokens()) {
    try {
      await api.sendRequest('post', '/auth/sign-out', {token});
    } catch (error) {
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) {
        throw error;
      }
    }
    await pendingSignOuts.removeToken(token);
  }
}
