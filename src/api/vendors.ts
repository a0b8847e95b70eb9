import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

/** One page holds every vendor of an event, so the screen can group and filter them. */
const maxVendorCount = 200;

export function useVendors(id: string, filter?: Schemas['VendorFilter']) {
  return usePagedQuery(
    '/events/{id}/vendors',
    {path: {id}, query: {limit: maxVendorCount}},
    {isIncluded: vendor => !filter || filter === (vendor.arrivedAt ? 'arrived' : 'expected')},
  );
}

export function useVendorTotals(id: string) {
  return useApiQuery('/events/{id}/vendors/totals', {path: {id}});
}

export function buildVendorRequests(
  id: string,
): RecordRequests<Schemas['VendorInput'], Schemas['Vendor']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/vendors', {path: {id}, body, idempotencyKey}),
    update: (api, vendorId, body) =>
      api.sendRequest('patch', '/events/{id}/vendors/{vendorId}', {path: {id, vendorId}, body}),
  };
}

export function useRemoveVendor(id: string, vendorId: string) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/vendors/{vendorId}', {path: {id, vendorId}}),
  );
}

export function useSetVendorArrival(id: string, vendorId: string) {
  return useApiMutation((api, hasArrived: boolean) =>
    api.sendRequest(hasArrived ? 'put' : 'delete', '/events/{id}/vendors/{vendorId}/arrival', {
      path: {id, vendorId},
    }),
  );
}
