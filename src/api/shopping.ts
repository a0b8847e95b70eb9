import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import * as v from 'valibot';
import {useCurrentUser, useDevice, useErrorReporter} from '../context/services';
import {
  mergeSavedOrder,
  openSavedOrders,
  orderCopySchema,
  type OrderCopy,
  type SavedOrder,
} from '../db/savedOrders';
import {useApiMutation, useApiQuery} from './hooks';
import type {ReadResult, Schemas} from './types';

export function useShopCatalog(id: string, inviteToken?: string) {
  return useApiQuery('/events/{id}/shop-catalog', {path: {id}, query: {inviteToken}});
}

export function useCreateShopOrder() {
  return useApiMutation((api, body: Schemas['ShopOrderInput'], idempotencyKey) =>
    api.sendRequest('post', '/shop-orders', {body, idempotencyKey}),
  );
}

export function usePayBalance(token: string) {
  return useApiMutation((api, body: Schemas['BalancePaymentInput'], idempotencyKey) =>
    api.sendRequest('post', '/shop-orders/{token}/payments', {path: {token}, body, idempotencyKey}),
  );
}

export function useOrderByToken(token: string, isEnabled = true) {
  return useApiQuery('/shop-orders/{token}', {path: {token}}, {enabled: isEnabled});
}

/** Either secret opens an order. */
export type OrderKey = {token: string} | {paymentId: string};

/** A response, or the saved copy that stands in for it. */
export type BuyerOrder = OrderCopy &
  Partial<
    Pick<Schemas['BuyerOrder'], 'payments' | 'refunds' | 'allowsPartPayment' | 'restriction'>
  > & {
    order: Partial<Pick<Schemas['ShopOrder'], 'disputedKobo' | 'handBackKobo'>>;
  };

/** Reads an order and saves it in the keychain. Until the server answers, a newer saved copy stands in. */
export function useBuyerOrder(orderKey: OrderKey): ReadResult<BuyerOrder> & {isSaved: boolean} {
  const isToken = 'token' in orderKey;
  const key = isToken ? orderKey.token : orderKey.paymentId;
  const tokenQuery = useOrderByToken(key, isToken);
  const paymentQuery = useApiQuery(
    '/payments/{id}/shop-order',
    {path: {id: key}},
    {enabled: !isToken},
  );
  const query = isToken ? tokenQuery : paymentQuery;
  const {data, dataUpdatedAt} = query;
  const saved = useSavedOrders().find(({keys}) => keys.includes(key));
  const saveOrder = useSaveOrder();
  const isSavedNewer = saved !== undefined && (!data || saved.updatedAt > dataUpdatedAt);
  const isFresh = query.isSuccess && query.isFetchedAfterMount;

  useEffect(() => {
    if (isFresh && data && data.order.status !== 'pending') {
      const copy = v.parse(orderCopySchema, data);
      saveOrder({copy, keys: [data.order.token, key], updatedAt: dataUpdatedAt});
    }
  }, [isFresh, data, dataUpdatedAt, key, saveOrder]);

  return isSavedNewer
    ? {...query, data: saved.copy, dataUpdatedAt: saved.updatedAt, isSaved: true}
    : {...query, isSaved: saved !== undefined};
}

/** The orders that the user has opened on this phone, newest first. */
export function useSavedOrders(): SavedOrder[] {
  const record = useOrderRecord();
  const query = useQuery({
    queryKey: ['saved-orders'],
    queryFn: async () => (await record.read()) ?? [],
    staleTime: 'static',
  });
  return query.data ?? [];
}

function useSaveOrder(): (changed: SavedOrder) => void {
  const queryClient = useQueryClient();
  const reportError = useErrorReporter();
  const record = useOrderRecord();
  return useMutation({
    // Mutations of one scope run in series, so two orders cannot overwrite each other.
    scope: {id: 'saved-orders'},
    mutationFn: async (changed: SavedOrder) => {
      const savedOrders = mergeSavedOrder((await record.read()) ?? [], changed);
      await record.write(savedOrders);
      queryClient.setQueryData(['saved-orders'], savedOrders);
    },
    onError: error => reportError(error),
  }).mutate;
}

function useOrderRecord() {
  return openSavedOrders(useDevice().secureStorage, useCurrentUser().id);
}
