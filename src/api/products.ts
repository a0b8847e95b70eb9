import {ApiError} from './errors';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import {selectChanges, type RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

/** `id` is absent for a variant that the form added. */
export type VariantDraft = Schemas['VariantInput'] & {id?: string};

export type ProductDraft = Omit<Schemas['ProductInput'], 'variants'> & {variants: VariantDraft[]};

export function useShopSettings(id: string) {
  return useApiQuery('/events/{id}/shop', {path: {id}});
}

/** The first page holds every product. */
export function useProducts(id: string) {
  return usePagedQuery('/events/{id}/products', {path: {id}});
}

export function buildShopSettingsRequests(): RecordRequests<
  Schemas['ShopSettingsChanges'],
  Schemas['ShopSettings']
> {
  return {
    update: (api, id, changes) =>
      api.sendRequest('patch', '/events/{id}/shop', {
        path: {id},
        body: {...changes, ...buildDeadlineReset(changes)},
      }),
  };
}

export function buildProductRequests(id: string): RecordRequests<ProductDraft, Schemas['Product']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/products', {path: {id}, body, idempotencyKey}),
    async update(api, productId, changes, input, earlierInputs) {
      const variants = listVariantChanges(
        input.variants,
        earlierInputs.flatMap(earlier => earlier.variants),
      );
      try {
        return await api.sendRequest('patch', '/events/{id}/products/{productId}', {
          path: {id, productId},
          body: {...changes, ...buildDeadlineReset(changes), variants},
        });
      } catch (error) {
        throw reindexVariantError(error, variants, input.variants);
      }
    },
  };
}

export function useRemoveProduct({eventId, id}: Schemas['Product']) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/products/{productId}', {
      path: {id: eventId, productId: id},
    }),
  );
}

export function useRestoreProduct({eventId, id}: Schemas['Product']) {
  return useApiMutation(api =>
    api.sendRequest('patch', '/events/{id}/products/{productId}', {
      path: {id: eventId, productId: id},
      body: {isArchived: false},
    }),
  );
}

function buildDeadlineReset(changes: {orderDeadline?: string}) {
  return 'orderDeadline' in changes && !changes.orderDeadline ? {clearOrderDeadline: true} : {};
}

/** The API identifies a variant by its id, or by its name when the request has no id for it. */
function isSameVariant(first: Schemas['VariantChanges'], second: Schemas['VariantChanges']) {
  return first.id || second.id
    ? first.id === second.id
    : first.name?.toLowerCase() === second.name?.toLowerCase();
}

/**
 * Lists only what differs from `earlierVariants`, the versions that the server may hold,
 * so that a save undoes no other person's edit.
 */
export function listVariantChanges(
  variants: VariantDraft[],
  earlierVariants: VariantDraft[],
): Schemas['VariantChanges'][] {
  const edits = variants.flatMap<Schemas['VariantChanges']>(variant => {
    if (!variant.id) {
      return [variant];
    }
    const changes = selectChanges(
      variant,
      earlierVariants.filter(({id}) => id === variant.id),
    );
    return Object.keys(changes).length > 0 ? [{id: variant.id, ...changes}] : [];
  });
  const removals = earlierVariants
    .filter(
      (earlier, index) =>
        earlierVariants.findIndex(other => isSameVariant(other, earlier)) === index,
    )
    .filter(earlier => !variants.some(variant => isSameVariant(variant, earlier)))
    .map(({id, name}) => (id ? {id, isRemoved: true} : {name, isRemoved: true}));
  return [...edits, ...removals];
}

/** Converts the N of an error's `variants.N` fields from an index of `sentChanges` to one of `variants`. */
function reindexVariantError(
  error: unknown,
  sentChanges: Schemas['VariantChanges'][],
  variants: VariantDraft[],
): unknown {
  if (!(error instanceof ApiError) || !error.isClientError) {
    return error;
  }
  const formIndexes = sentChanges.map(sent =>
    variants.findIndex(variant => isSameVariant(variant, sent)),
  );
  const fields = Object.fromEntries(
    Object.entries(error.fields).map(([name, message]) => [
      name.replace(/^variants\.(\d+)/, (_match, index) => `variants.${formIndexes[Number(index)]}`),
      message,
    ]),
  );
  return new ApiError({code: error.code, message: error.message, fields}, error.status);
}
