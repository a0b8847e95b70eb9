import {useApiMutation, useApiQuery} from './hooks';
import type {Schemas} from './types';

const refreshIntervalMs = 15_000;

export function useSprayConfig(id: string) {
  return useApiQuery(
    '/events/{id}/spray-config',
    {path: {id}},
    {refetchInterval: refreshIntervalMs},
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

/** Polls while gifting is closed, so the form appears when the host resumes it. */
export function useSprayPage(publicSlug: string) {
  return useApiQuery(
    '/spray-pages/{publicSlug}',
    {path: {publicSlug}},
    {refetchInterval: query => query.state.data?.isOpen === false && refreshIntervalMs},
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
