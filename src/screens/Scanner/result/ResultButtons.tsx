import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import type {SelectableCheckpoint} from '../../../db/checkpoint';
import {checkpointIcons} from '../../Checkpoints/checkpointIcons';
import type {PanelProps} from '../panelProps';

interface CheckpointButtonProps extends PanelProps {
  checkpoint: SelectableCheckpoint;
}

export function UndoButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Button
      label={t('scanner.undo')}
      icon={Undo2}
      variant="onDark"
      size="small"
      onPress={onPress}
    />
  );
}

/** Renders nothing for a user who can undo only their own scans. */
export function UndoAllButton({
  checkpoint,
  scannedId,
  permissions,
  onOpen,
}: CheckpointButtonProps & {scannedId: string}) {
  const {t} = useTranslation();
  if (!permissions.includes('manage_guests')) {
    return null;
  }
  return (
    <IconButton
      icon={Undo2}
      label={t('scanner.undoCheckIn.label', {context: checkpoint.kind})}
      variant="onDark"
      onPress={() => onOpen({name: 'undo', scannedId})}
    />
  );
}

export function SwitchCheckpointButton({checkpoint, onChooseCheckpoint}: CheckpointButtonProps) {
  const {t} = useTranslation();
  return (
    <Button
      label={t('scanner.checkpoints.switch', {name: checkpoint.name})}
      icon={checkpointIcons[checkpoint.kind]}
      variant="onDark"
      onPress={() => onChooseCheckpoint(checkpoint.id)}
    />
  );
}
