import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildQuestionRequests} from '../../../api/questions';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {Toggle} from '../../../components/inputs/Toggle';
import {ListRow} from '../../../components/lists/ListRow';
import {ChoiceInputs} from './ChoiceInputs';

const kinds = ['choice', 'text'] as const;
const maxPromptLength = 120;

type QuestionValues = Pick<Schemas['Question'], 'prompt' | 'kind' | 'choices' | 'isRequired'>;

interface QuestionSheetProps {
  eventId: string;
  /** Without it, the sheet adds a question. */
  question?: Schemas['Question'];
  onRemove: (question: Schemas['Question']) => void;
  onClose: () => void;
}

export function QuestionSheet({eventId, question, onRemove, onClose}: QuestionSheetProps) {
  const {t} = useTranslation();
  const form = useForm<QuestionValues>({
    defaultValues: {
      prompt: question?.prompt ?? '',
      kind: question?.kind ?? 'choice',
      choices: question?.kind === 'choice' ? question.choices : ['', ''],
      isRequired: question?.isRequired ?? false,
    },
  });
  const saveQuestion = useSaveForm(form, {
    requests: buildQuestionRequests(eventId),
    recordId: question?.id,
    convertToInput: values => values,
  });
  const kind = useController({control: form.control, name: 'kind'}).field;
  const choices = useController({control: form.control, name: 'choices'});
  const isRequired = useController({control: form.control, name: 'isRequired'}).field;

  return (
    <FormSheet
      title={t(question ? 'questions.form.editTitle' : 'questions.form.addTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveQuestion}
      secondaryAction={
        question && {
          label: t('common.remove'),
          variant: 'danger',
          requiresNetwork: true,
          onPress: () => onRemove(question),
        }
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="prompt"
        label={t('questions.form.prompt')}
        placeholder={t('questions.form.promptPlaceholder')}
        hint={question && t('questions.form.editHint')}
        maxLength={maxPromptLength}
        autoFocus={!question}
      />
      <SegmentedControl
        options={kinds.map(value => ({value, label: t(`questions.form.kinds.${value}`)}))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'choice' && (
        <ChoiceInputs
          choices={choices.field.value}
          error={choices.fieldState.error?.message}
          onChange={choices.field.onChange}
        />
      )}
      <ListRow
        title={t('questions.required')}
        caption={t('questions.form.requiredCaption')}
        action={
          <Toggle
            label={t('questions.required')}
            value={isRequired.value}
            onChange={isRequired.onChange}
          />
        }
      />
    </FormSheet>
  );
}
