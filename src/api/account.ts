import {useEffect} from 'react';
import {useCurrentUser, useDevice, useSession} from '../context/services';
import {removeBaskets} from '../db/baskets';
import {openOwnPaymentIds} from '../db/ownPaymentIds';
import {removePendingPayments} from '../db/pendingPayments';
import {openRememberedGiver} from '../db/rememberedGiver';
import {openSavedDiscount} from '../db/savedDiscount';
import {openSeenUpdates} from '../db/seenUpdates';
import {useApiMutation, useApiQuery} from './hooks';

/** Returns the signed-in user, and replaces the session's copy with the server's. */
export function useProfile() {
  const updateUser = useSession(state => state.updateUser);
  const {data: user} = useApiQuery('/me', {});
  useEffect(() => {
    if (user) {
      updateUser(user);
    }
  }, [user, updateUser]);
  return useCurrentUser();
}

export function useHelpLinks() {
  return useApiQuery('/help-links', {});
}

export function useDeleteAccount() {
  const endSession = useSession(state => state.endSession);
  const {storage, secureStorage} = useDevice();
  const userId = useCurrentUser().id;
  return useApiMutation(async api => {
    await api.sendRequest('delete', '/me', {});
    await endSession();
    await Promise.all([
      openOwnPaymentIds(secureStorage, userId).removeAll(),
      removeBaskets(storage, userId),
      removePendingPayments(storage, userId),
      openRememberedGiver(storage, userId).remove(),
      openSavedDiscount(secureStorage, userId).remove(),
      openSeenUpdates(storage, userId).removeAll(),
    ]);
  });
}
