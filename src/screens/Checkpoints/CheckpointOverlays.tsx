import {useTranslation} from 'react-i18next';
import {useRemoveCheckpoint, type Checkpoint} from '../../api/checkpoints';
import type {Schemas} from '../../api/types';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {CheckpointSheet} from './CheckpointSheet';

export type CheckpointOverlay =
  | {name: 'form'; checkpoint?: Checkpoint}
  | {name: 'remove'; checkpoint: Checkpoint};

interface CheckpointOverlaysProps {
  event: Schemas['Event'];
  overlay: CheckpointOverlay;
  onChange: (overlay: CheckpointOverlay | undefined) => void;
}

export function CheckpointOverlays({event, overlay, onChange}: CheckpointOverlaysProps) {
  const onClose = () => onChange(undefined);
  if (overlay.name === 'remove') {
    return <RemovalDialog eventId={event.id} checkpoint={overlay.checkpoint} onClose={onClose} />;
  }
  return (
    <CheckpointSheet
      event={event}
      checkpoint={overlay.checkpoint}
      onRemove={checkpoint => onChange({name: 'remove', checkpoint})}
      onClose={onClose}
    />
  );
}

interface RemovalDialogProps {
  eventId: string;
  checkpoint: Checkpoint;
  onClose: () => void;
}

function RemovalDialog({eventId, checkpoint, onClose}: RemovalDialogProps) {
  const {t} = useTranslation();
  const removeCheckpoint = useRemoveCheckpoint(eventId, checkpoint.id);
  return (
    <ConfirmDialog
      title={t('checkpoints.removal.title', {name: checkpoint.name})}
      message={t('checkpoints.removal.message')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={() => removeCheckpoint.mutateAsync()}
      onClose={onClose}
    />
  );
}
