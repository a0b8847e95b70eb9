import {useForm} from 'react-hook-form';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {AnswerFields} from './AnswerFields';
import {fillAnswers, useAnswerChanges, type AnswerValues} from './answerValues';

interface AnswersSheetProps {
  title: string;
  submitLabel: string;
  questions: Schemas['Question'][];
  savedAnswers?: Schemas['Answers'];
  /** Receives only the changed answers. */
  onSubmit: (answers: Schemas['Answers']) => Promise<unknown>;
  onClose: () => void;
}

export function AnswersSheet({
  questions,
  savedAnswers,
  onSubmit,
  ...sheetProps
}: AnswersSheetProps) {
  const form = useForm<AnswerValues>({
    defaultValues: {answers: fillAnswers(questions, savedAnswers)},
  });
  const selectChanges = useAnswerChanges(savedAnswers);
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={({answers}) => onSubmit(selectChanges(answers))}>
      <AnswerFields questions={questions} />
    </FormSheet>
  );
}
