import {useState, type ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {createSubmitHandler} from '../../../components/forms/createSubmitHandler';
import {FormError} from '../../../components/forms/FormError';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useIsCompactWidth} from '../../../utils/useIsCompactWidth';
import {AnswerFields} from './AnswerFields';
import {AnswersSheet} from './AnswersSheet';
import {fillAnswers, useAnswerChanges, type AnswerValues} from './answerValues';

/** The characters of choices that fit two rows of pills. */
const maxInlineChoicesLength = 50;

interface ReplyAnswers {
  /** Belongs above the reply's buttons. */
  content: ReactNode;
  startAcceptance: () => void;
}

/**
 * Collects the answers of an acceptance in a screen's footer. One short choice is shown there, and
 * anything longer in a sheet. `sendAcceptance` receives no answers when there are no questions.
 */
export function useReplyAnswers(
  {questions = [], guest}: Schemas['Invitation'],
  sendAcceptance: (answers?: Schemas['Answers']) => Promise<unknown>,
): ReplyAnswers {
  const {t} = useTranslation();
  const isCompact = useIsCompactWidth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<AnswerValues>({
    defaultValues: {answers: fillAnswers(questions, guest.answers)},
  });
  const selectChanges = useAnswerChanges(guest.answers);

  if (questions.length === 0) {
    return {content: null, startAcceptance: () => sendAcceptance().catch(showErrorToast)};
  }
  if (!isCompact && questions.length === 1 && questions.every(isShortChoice)) {
    return {
      content: (
        <FormProvider {...form}>
          <AnswerFields questions={questions} isOnDark />
          <FormError control={form.control} />
        </FormProvider>
      ),
      startAcceptance: createSubmitHandler(form, ({answers}) =>
        sendAcceptance(selectChanges(answers)),
      ),
    };
  }
  return {
    content: isSheetOpen && (
      <AnswersSheet
        title={t('questions.own.replyTitle')}
        submitLabel={t('questions.own.send')}
        questions={questions}
        savedAnswers={guest.answers}
        onSubmit={sendAcceptance}
        onClose={() => setIsSheetOpen(false)}
      />
    ),
    startAcceptance: () => setIsSheetOpen(true),
  };
}

function isShortChoice({kind, choices}: Schemas['Question']): boolean {
  return kind === 'choice' && choices.join('').length <= maxInlineChoicesLength;
}
