import {useIsFocused} from '@react-navigation/native';
import {useApiMutation, useApiQuery, usePagedQuery} from './hooks';
import type {RecordRequests} from './RecordSaver';
import type {Schemas} from './types';

const maxPageSize = 200;

/** Returns the event's questions, with the removed ones. It is empty until they have loaded. */
export function useQuestions(id: string): Schemas['Question'][] {
  const query = useApiQuery('/events/{id}/questions', {path: {id}, query: {limit: maxPageSize}});
  return query.data?.items ?? [];
}

export function useAnswerTotals(id: string) {
  return useApiQuery('/events/{id}/answer-totals', {path: {id}}, {enabled: useIsFocused()});
}

export function useAnswers(id: string, questionId: string, answer: string | undefined) {
  return usePagedQuery('/events/{id}/questions/{questionId}/answers', {
    path: {id, questionId},
    query: {answer},
  });
}

export function buildQuestionRequests(
  id: string,
): RecordRequests<Schemas['QuestionInput'], Schemas['Question']> {
  return {
    create: (api, body, idempotencyKey) =>
      api.sendRequest('post', '/events/{id}/questions', {path: {id}, body, idempotencyKey}),
    update: (api, questionId, body) =>
      api.sendRequest('patch', '/events/{id}/questions/{questionId}', {
        path: {id, questionId},
        body,
      }),
  };
}

export function useSetQuestionRemoved(id: string, questionId: string) {
  return useApiMutation((api, isRemoved: boolean) =>
    api.sendRequest('patch', '/events/{id}/questions/{questionId}', {
      path: {id, questionId},
      body: {isRemoved},
    }),
  );
}

export function useUpdateOwnAnswers(token: string) {
  return useApiMutation((api, answers: Schemas['Answers']) =>
    api.sendRequest('patch', '/invitations/{token}/answers', {path: {token}, body: {answers}}),
  );
}
