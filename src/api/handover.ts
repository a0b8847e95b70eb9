import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useHandover(id: string) {
  return useApiQuery('/events/{id}/handover', {path: {id}});
}

export function useOfferHandover(id: string) {
  return useApiMutation((api, body: Schemas['HandoverInput']) =>
    api.sendRequest('post', '/events/{id}/handover', {path: {id}, body}),
  );
}

/** Cancels the open offer for the host, and declines it for its recipient. */
export function useCancelHandover(id: string) {
  return useApiMutation(api => api.sendRequest('delete', '/events/{id}/handover', {path: {id}}));
}

export function useAcceptHandover(id: string) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/handover/accept', {path: {id}}),
  );
}

export function useReceivedOffers() {
  return usePagedQuery('/me/handover-offers', {});
}

export function useReceivedOffer(offerId: string) {
  return useApiQuery('/me/handover-offers/{offerId}', {path: {offerId}});
}
