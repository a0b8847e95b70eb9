import {useTranslation} from 'react-i18next';
import {useUpdateGuest} from '../../../api/guests';
import {useQuestions} from '../../../api/questions';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {AnswerRow} from '../answers/AnswerRow';
import {AnswersSheet} from '../answers/AnswersSheet';

/** Returns the asked questions, and the removed ones that `guest` answered. None is required of a host. */
export function useGuestQuestions(guest: Schemas['Guest']): Schemas['Question'][] {
  return useQuestions(guest.eventId)
    .filter(question => !question.isRemoved || guest.answers?.[question.id])
    .map(question => ({...question, isRequired: false}));
}

export function GuestAnswersCard({guest}: {guest: Schemas['Guest']}) {
  const answered = useQuestions(guest.eventId).filter(question => guest.answers?.[question.id]);
  if (answered.length === 0) {
    return null;
  }
  return (
    <Card variant="muted" hasRows>
      <DividedRows>
        {answered.map(({id, prompt}) => (
          <AnswerRow key={id} label={prompt} answer={guest.answers?.[id]} />
        ))}
      </DividedRows>
    </Card>
  );
}

export function GuestAnswersSheet({
  guest,
  onClose,
}: {
  guest: Schemas['Guest'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const questions = useGuestQuestions(guest);
  const updateGuest = useUpdateGuest(guest.eventId, guest.id);
  return (
    <AnswersSheet
      title={guest.name}
      submitLabel={t('common.save')}
      questions={questions}
      savedAnswers={guest.answers}
      onSubmit={answers => updateGuest.mutateAsync({answers})}
      onClose={onClose}
    />
  );
}
