import {useTranslation} from 'react-i18next';
import {useRemoveRound} from '../../api/rounds';
import type {Schemas} from '../../api/types';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';

interface RemoveRoundDialogProps {
  eventId: string;
  round: Schemas['Round'];
  onClose: () => void;
}

export function RemoveRoundDialog({eventId, round, onClose}: RemoveRoundDialogProps) {
  const {t} = useTranslation();
  const removeRound = useRemoveRound(eventId, round.id);
  return (
    <ConfirmDialog
      title={t('rounds.edit.removeTitle', {title: round.title})}
      message={t(
        round.startedAt ? 'rounds.edit.removeStartedMessage' : 'rounds.edit.removeMessage',
      )}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={() => removeRound.mutateAsync()}
      onClose={onClose}
    />
  );
}
