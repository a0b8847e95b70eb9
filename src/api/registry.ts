import {useApiMutation, useApiQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

export function useRegistry(id: string) {
  return useApiQuery('/events/{id}/registry', {path: {id}});
}

export function usePublicRegistry(publicSlug: string) {
  return useApiQuery('/registries/{publicSlug}', {path: {publicSlug}});
}

/** `extraChanges` go with each update, such as the one that restores an archived fund. */
export function buildFundRequests(
  id: string,
  extraChanges: Schemas['FundChanges'],
): RecordRequests<Schemas['FundInput'], Schemas['Fund']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/funds', {path: {id}, body, idempotencyKey}),
    update: (api, fundId, changes) =>
      api.sendRequest('patch', '/events/{id}/funds/{fundId}', {
        path: {id, fundId},
        body: {...changes, ...extraChanges},
      }),
  };
}

/** `extraChanges` go with each update, such as the one that restores an archived item. */
export function buildItemRequests(
  id: string,
  extraChanges: Schemas['RegistryItemChanges'],
): RecordRequests<Schemas['RegistryItemInput'], Schemas['RegistryItem']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/registry-items', {path: {id}, body, idempotencyKey}),
    update: (api, itemId, changes) =>
      api.sendRequest('patch', '/events/{id}/registry-items/{itemId}', {
        path: {id, itemId},
        body: {...changes, ...extraChanges},
      }),
  };
}

export type RegistryEntry = Schemas['Fund'] | Schemas['RegistryItem'];

export function isFund(entry: RegistryEntry): entry is Schemas['Fund'] {
  return 'isFeatured' in entry;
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
