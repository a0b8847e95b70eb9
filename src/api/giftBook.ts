import {useRef} from 'react';
import {useDevice} from '../context/services';
import {i18n} from '../locales/i18n';
import {ApiError} from './errors';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import {RecordSaver, type RecordRequests} from './RecordSaver';
import type {RequestInput, Schemas} from './types';

type Gift = Schemas['Gift'];
type RecordedGiftInput = Schemas['RecordedGiftInput'];
type CreateRequests<Input, Saved> = Required<Pick<RecordRequests<Input, Saved>, 'create'>>;

export type GiftCriteria = NonNullable<RequestInput<'get', '/events/{id}/gifts'>['query']>;

export function useGifts(id: string, criteria: GiftCriteria) {
  return usePagedQuery('/events/{id}/gifts', {path: {id}, query: criteria});
}

export function useGiftTotals(id: string) {
  return useApiQuery('/events/{id}/gift-totals', {path: {id}});
}

export function useGiftOptions(id: string) {
  return useApiQuery('/events/{id}/gift-options', {path: {id}});
}

export function useGiverSuggestions(id: string, search: string) {
  return usePagedQuery('/events/{id}/giver-suggestions', {path: {id}, query: {search}});
}

export function buildRecordedGiftRequests(id: string): CreateRequests<RecordedGiftInput, Gift> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/recorded-gifts', {path: {id}, body, idempotencyKey}),
  };
}

/**
 * Records one gift or pledge after another. Every attempt has the same idempotency key until one is confirmed,
 * so a lost response records once, and two equal envelopes record twice.
 *
 * When an edited retry finds that an earlier attempt took effect, `onRecorded` receives that gift
 * and the mutation fails, because only the user knows whether the edit is a correction or another gift.
 */
export function useRecorder<Input extends object, Saved>(
  {create}: CreateRequests<Input, Saved>,
  onRecorded: (saved: NoInfer<Saved>) => void,
) {
  const {crypto} = useDevice();
  const saverRef = useRef<RecordSaver<Input, Saved>>(undefined);
  const requests: RecordRequests<Input, Saved> = {
    async create(api, body, idempotencyKey) {
      const saved = await create(api, body, idempotencyKey);
      saverRef.current = undefined;
      onRecorded(saved);
      return saved;
    },
    async update() {
      const message = i18n.t('giftBook.record.alreadySaved');
      throw new ApiError({code: 'already_saved', message}, 409);
    },
  };
  return useApiMutation((api, input: Input) => {
    saverRef.current ??= new RecordSaver(crypto.createUuid());
    return saverRef.current.createRecord(api, requests, input);
  });
}

export function useVoidGift(gift: Gift) {
  return useApiMutation((api, reason: string) =>
    api.sendRequest('post', '/events/{id}/recorded-gifts/{giftId}/void', {
      path: {id: gift.eventId, giftId: gift.id},
      body: {reason},
    }),
  );
}
