import {useRef} from 'react';
import type {Schemas} from '../../../api/types';

export interface AnswerValues {
  answers: Schemas['Answers'];
}

/**
 * Returns the function that selects the answers to send: those that differ from the form's initial
 * ones, or from an earlier attempt whose response may have been lost.
 */
export function useAnswerChanges(savedAnswers: Schemas['Answers'] = {}) {
  const earlierAnswers = useRef([savedAnswers]).current;
  return (answers: Schemas['Answers']): Schemas['Answers'] => {
    const changes = selectAnswerChanges(answers, earlierAnswers);
    earlierAnswers.push({...answers});
    return changes;
  };
}

/** Returns those of `answers` that differ from any of `earlierAnswers`, in which a missing one is blank. */
export function selectAnswerChanges(
  answers: Schemas['Answers'],
  earlierAnswers: Schemas['Answers'][],
): Schemas['Answers'] {
  return Object.fromEntries(
    Object.entries(answers).filter(([questionId, answer]) =>
      earlierAnswers.some(earlier => (earlier[questionId] ?? '') !== answer),
    ),
  );
}

/** Returns a form's default answers. Each question has one, so that an untouched form is not dirty. */
export function fillAnswers(
  questions: Schemas['Question'][],
  savedAnswers: Schemas['Answers'] = {},
): Schemas['Answers'] {
  return {...Object.fromEntries(questions.map(({id}) => [id, ''])), ...savedAnswers};
}
