import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {Schemas} from './types';

export function useRegistry(id: string) {
  return useApiQuery('/events/{id}/registry', {path: {id}});
}

export function usePublicRegistry(publicSlug: string) {
  return useApiQuery('/registries/{publicSlug}', {path: {publicSlug}});
}

export function useRegistryGifts(id: string) {
  return usePagedQuery('/events/{id}/registry/gifts', {path: {id}});
}

/** Updates and restores the fund `fundId`, or creates a fund when there is none. */
export function useSaveFund(id: string, fundId?: string) {
  return useApiMutation((api, body: Schemas['FundInput']) =>
    fundId
      ? api.sendRequest('patch', '/events/{id}/funds/{fundId}', {
          path: {id, fundId},
          body: {...body, isArchived: false},
        })
      : api.sendRequest('post', '/events/{id}/funds', {path: {id}, body}),
  );
}

/** Updates and restores the item `itemId`, or creates an item when there is none. */
export function useSaveItem(id: string, itemId?: string) {
  return useApiMutation((api, body: Schemas['RegistryItemInput']) =>
    itemId
      ? api.sendRequest('patch', '/events/{id}/registry-items/{itemId}', {
          path: {id, itemId},
          body: {...body, isArchived: false},
        })
      : api.sendRequest('post', '/events/{id}/registry-items', {path: {id}, body}),
  );
}

export type RegistryEntry = Schemas['Fund'] | Schemas['RegistryItem'];

export function isFund(entry: RegistryEntry): entry is Schemas['Fund'] {
  return 'goalKobo' in entry;
}

export function getEntryName(entry: RegistryEntry): string {
  return isFund(entry) ? entry.title : entry.name;
}

export function useRemoveEntry(entry: RegistryEntry) {
  const id = entry.eventId;
  return useApiMutation(api =>
    isFund(entry)
      ? api.sendRequest('delete', '/events/{id}/funds/{fundId}', {path: {id, fundId: entry.id}})
      : api.sendRequest('delete', '/events/{id}/registry-items/{itemId}', {
          path: {id, itemId: entry.id},
        }),
  );
}

export function useCreateContribution() {
  return useApiMutation((api, body: Schemas['ContributionInput'], idempotencyKey) =>
    api.sendRequest('post', '/contributions', {body, idempotencyKey}),
  );
}

export function useCreatePurchase() {
  return useApiMutation((api, body: Schemas['RegistryPurchaseInput'], idempotencyKey) =>
    api.sendRequest('post', '/registry-purchases', {body, idempotencyKey}),
  );
}
