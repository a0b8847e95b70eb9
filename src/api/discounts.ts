import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

export type DiscountCode = Schemas['DiscountCode'];

type CodeInput = Schemas['DiscountCodeInput'];

export function useDiscountCodes(id: string) {
  return usePagedQuery('/events/{id}/discount-codes', {path: {id}});
}

export function buildCodeRequests(id: string): RecordRequests<CodeInput, DiscountCode> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/discount-codes', {path: {id}, body, idempotencyKey}),
    update: (api, codeId, changes, input) =>
      api.sendRequest('patch', '/events/{id}/discount-codes/{codeId}', {
        path: {id, codeId},
        body: {...changes, ...buildClearFlags(changes, input)},
      }),
  };
}

function buildClearFlags(changes: Partial<CodeInput>, input: CodeInput) {
  const isCleared = (...names: (keyof CodeInput)[]) =>
    names.some(name => name in changes) && names.every(name => input[name] === undefined);
  return {
    ...(isCleared('percentOff', 'amountOffKobo') && {clearDiscount: true}),
    ...(isCleared('maxUses') && {clearMaxUses: true}),
    ...(isCleared('expiresAt') && {clearExpiry: true}),
  };
}

export function useSetCodeArchived() {
  return useApiMutation((api, {code, isArchived}: {code: DiscountCode; isArchived: boolean}) =>
    api.sendRequest('patch', '/events/{id}/discount-codes/{codeId}', {
      path: {id: code.eventId, codeId: code.id},
      body: {isArchived},
    }),
  );
}

export function useRemoveCode(code: DiscountCode) {
  return useApiMutation(api =>
    api.sendRequest('delete', '/events/{id}/discount-codes/{codeId}', {
      path: {id: code.eventId, codeId: code.id},
    }),
  );
}

export function useDiscountLink(token: string) {
  return useApiQuery('/discount-links/{token}', {path: {token}});
}
