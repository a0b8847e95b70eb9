import {useIsFocused} from '@react-navigation/native';
import {useApiMutation, useApiQuery} from './hooks';
import {fallbackPollIntervalMs} from './topics';
import type {Schemas} from './types';

const sprayPagePollIntervalMs = 5000;

export function useSprayConfig(id: string) {
  return useApiQuery(
    '/events/{id}/spray-config',
    {path: {id}},
    {refetchInterval: fallbackPollIntervalMs},
  );
}

export function useUpdateSprayConfig(id: string) {
  return useApiMutation((api, body: Schemas['SprayConfigChanges']) =>
    api.sendRequest('patch', '/events/{id}/spray-config', {path: {id}, body}),
  );
}

export function useReplaceSprayLink(id: string) {
  return useApiMutation((api, link: Schemas['SprayLink']) =>
    api.sendRequest('post', '/events/{id}/spray-config/replace-link', {path: {id}, body: {link}}),
  );
}

export function useSignTableCardsLink(id: string) {
  return useApiMutation(api =>
    api.sendRequest('post', '/events/{id}/spray-config/table-cards', {path: {id}}),
  );
}

/** Guests have no change stream, so the form polls to notice a pause and its end. */
export function useSprayPage(publicSlug: string) {
  return useApiQuery(
    '/spray-pages/{publicSlug}',
    {path: {publicSlug}},
    {refetchInterval: useIsFocused() && sprayPagePollIntervalMs},
  );
}

export function useStartSpray() {
  return useApiMutation((api, body: Schemas['SprayInput'], idempotencyKey) =>
    api.sendRequest('post', '/sprays', {body, idempotencyKey}),
  );
}

export function useNoteStack(id: string) {
  return useApiQuery('/payments/{id}/notes', {path: {id}});
}
