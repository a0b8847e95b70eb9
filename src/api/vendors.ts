import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

/** One page holds every vendor of an event, so the screen can group them. */
const maxVendorCount = 200;

export function useVendors(id: string, filter?: Schemas['VendorFilter']) {
  return usePagedQuery('/events/{id}/vendors', {
    path: {id},
    query: {filter, limit: maxVendorCount},
  });
}

export function useVendorTotals(id: string) {
  return useApiQuery('/events/{id}/vendors/totals', {path: {id}});
}

/** Updates the vendor `vendorId`, or adds one when there is none. */
export function useSaveVendor(id: string, vendorId?: string) {
  return useApiMutation((api, body: Schemas['VendorInput']) =>
    vendorId
      ? api.sendRequest('patch', '/events/{id}/vendors/{vendorId}', {path: {id, vendorId}, body})
      : api.sendRequest('post', '/events/{id}/vendors', {path: {id}, body}),
  );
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
