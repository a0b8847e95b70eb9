import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useCurrentUser, useDevice} from '../context/services';
import {openSavedDiscount, type SavedDiscount} from '../db/savedDiscount';

const queryKey = ['saved-discount'] as const;

/** Reads the token of the discount code that the user has for `eventId`. */
export function useSavedDiscount(eventId: string): {token?: string; isPending: boolean} {
  const {secureStorage} = useDevice();
  const userId = useCurrentUser().id;
  const {data, isPending} = useQuery({
    queryKey,
    queryFn: async () => (await openSavedDiscount(secureStorage, userId).read()) ?? null,
    staleTime: 'static',
  });
  return {token: data?.eventId === eventId ? data.token : undefined, isPending};
}

/** Returns the function that replaces the saved code, or forgets it when given null. */
export function useSaveDiscount(): (discount: SavedDiscount | null) => void {
  const queryClient = useQueryClient();
  const {secureStorage} = useDevice();
  const userId = useCurrentUser().id;
  return useCallback(
    discount => {
      queryClient.setQueryData(queryKey, discount);
      const record = openSavedDiscount(secureStorage, userId);
      // A phone whose storage is full still has the code while the app is open.
      (discount ? record.write(discount) : record.remove()).catch(console.warn);
    },
    [queryClient, secureStorage, userId],
  );
}
