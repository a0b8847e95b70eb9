import {useController} from 'react-hook-form';
import type {Schemas} from '../../../api/types';
import {TextField} from '../../../components/inputs/TextField';
import {ChoiceField} from './ChoiceField';

const maxAnswerLength = 200;

interface AnswerFieldsProps {
  /** The path of the answers in the enclosing FormProvider's form, and in its request. */
  name?: string;
  questions: Schemas['Question'][];
  /** Supported only for choice questions. */
  isOnDark?: boolean;
}

export function AnswerFields({name = 'answers', questions, isOnDark}: AnswerFieldsProps) {
  return questions.map(question => (
    <AnswerField
      key={question.id}
      name={`${name}.${question.id}`}
      question={question}
      isOnDark={isOnDark}
    />
  ));
}

interface AnswerFieldProps {
  name: string;
  question: Schemas['Question'];
  isOnDark?: boolean;
}

function AnswerField({name, question, isOnDark}: AnswerFieldProps) {
  const {field, fieldState} = useController<Record<string, string>>({name, defaultValue: ''});
  const props = {
    label: question.prompt,
    isOptional: !question.isRequired,
    value: field.value,
    error: fieldState.error?.message,
  };
  if (question.kind === 'choice') {
    return (
      <ChoiceField
        {...props}
        choices={question.choices}
        isOnDark={isOnDark}
        onChange={field.onChange}
      />
    );
  }
  return (
    <TextField
      {...props}
      ref={field.ref}
      maxLength={maxAnswerLength}
      onChangeText={field.onChange}
    />
  );
}
