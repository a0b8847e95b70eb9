import {useTranslation} from 'react-i18next';
import {useSetQuestionRemoved} from '../../../api/questions';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';

interface RemoveQuestionDialogProps {
  eventId: string;
  question: Schemas['Question'];
  onClose: () => void;
}

export function RemoveQuestionDialog({eventId, question, onClose}: RemoveQuestionDialogProps) {
  const {t} = useTranslation();
  const setRemoved = useSetQuestionRemoved(eventId, question.id);
  return (
    <ConfirmDialog
      title={t('questions.removal.title')}
      message={t('questions.removal.message', {prompt: question.prompt})}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={() => setRemoved.mutateAsync(true)}
      onClose={onClose}
    />
  );
}
