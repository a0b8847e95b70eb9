import {useDevice} from '../context/services';
import {buildCsvFile} from '../utils/csv';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

type Order = Schemas['ShopOrder'];

/** A treasurer's change stream has no topic for messages, so a reminder's outcome is polled. */
const reminderPollIntervalMs = 3000;

export function useShopTotals(id: string) {
  return useApiQuery('/events/{id}/shop-totals', {path: {id}});
}

export function useShopQuantities(id: string) {
  return useApiQuery('/events/{id}/shop-quantities', {path: {id}});
}

export function useShopOrders(
  id: string,
  query: {search?: string; filter?: Schemas['ShopOrderFilter']},
) {
  return usePagedQuery('/events/{id}/shop-orders', {path: {id}, query});
}

export function useShopOrder(id: string, orderId: string) {
  return useApiQuery(
    '/events/{id}/shop-orders/{orderId}',
    {path: {id, orderId}},
    {
      refetchInterval: ({state}) =>
        state.data?.lastReminder?.status === 'queued' && reminderPollIntervalMs,
    },
  );
}

export function buildOrderRequests(
  id: string,
): RecordRequests<Schemas['ManualShopOrderInput'], Order> {
  return {
    async create(api, body, idempotencyKey) {
      const request = {path: {id}, body, idempotencyKey};
      return (await api.sendRequest('post', '/events/{id}/shop-orders', request)).order;
    },
  };
}

function buildPath({eventId, id}: Order) {
  return {id: eventId, orderId: id};
}

export function buildOrderPaymentRequests(
  order: Order,
): RecordRequests<Schemas['RecordedPaymentInput'], Order> {
  return {
    async create(api, body, idempotencyKey) {
      const details = await api.sendRequest(
        'post',
        '/events/{id}/shop-orders/{orderId}/recorded-payments',
        {path: buildPath(order), body, idempotencyKey},
      );
      return details.order;
    },
  };
}

export function useVoidOrderPayment(order: Order, recordedPaymentId: string) {
  return useApiMutation((api, body: Schemas['OrderPaymentVoidInput']) =>
    api.sendRequest(
      'post',
      '/events/{id}/shop-orders/{orderId}/recorded-payments/{recordedPaymentId}/void',
      {path: {...buildPath(order), recordedPaymentId}, body},
    ),
  );
}

export function useCancelOrder(order: Order) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/shop-orders/{orderId}/cancel', {path: buildPath(order)}),
  );
}

/** Reads the preview on demand, so that a host never confirms a cached one. */
export function useFetchOrderRefundPreview(order: Order) {
  return useApiMutation((api, query: Schemas['ShopRefundInput']) =>
    api.sendRequest('get', '/events/{id}/shop-orders/{orderId}/refund-preview', {
      path: buildPath(order),
      query,
    }),
  );
}

export function useRefundOrder(order: Order) {
  return useApiMutation((api, body: Schemas['ShopRefundInput'], idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/shop-orders/{orderId}/refund', {
      path: buildPath(order),
      body,
      idempotencyKey,
    }),
  );
}

export function useRecordHandBack(order: Order) {
  return useApiMutation((api, amountKobo: number, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/shop-orders/{orderId}/hand-backs', {
      path: buildPath(order),
      body: {amountKobo},
      idempotencyKey,
    }),
  );
}

export function useSetOrderCollected(order: Order) {
  return useApiMutation((api, isCollected: boolean) =>
    api.sendRequest(
      isCollected ? 'put' : 'delete',
      '/events/{id}/shop-orders/{orderId}/collection',
      {path: buildPath(order)},
    ),
  );
}

export function useReplaceCollectionCode(order: Order) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/shop-orders/{orderId}/collection-code', {
      path: buildPath(order),
      idempotencyKey,
    }),
  );
}

export function useRemindOrder(order: Order) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/shop-orders/{orderId}/reminders', {
      path: buildPath(order),
      idempotencyKey,
    }),
  );
}

export function useShopReminderPreview(id: string) {
  return useApiQuery('/events/{id}/shop-reminders', {path: {id}}, {staleTime: 0});
}

export function useRemindOwingOrders(id: string) {
  return useApiMutation((api, _variables: void, idempotencyKey) =>
    api.sendRequest('post', '/events/{id}/shop-reminders', {path: {id}, idempotencyKey}),
  );
}

export function useShareOrderList(id: string) {
  const {sharing} = useDevice();
  return useApiMutation(async api => {
    const text = await api.sendRequest('get', '/events/{id}/shop-order-list', {path: {id}});
    await sharing.shareFile(buildCsvFile('orders.csv', text));
  });
}
