import {useTranslation} from 'react-i18next';
import {useUndoScan} from '../../../api/checkIns';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import type {Scan} from '../../../db/scan';

interface UndoScanDialogProps {
  eventId: string;
  scan: Scan;
  onClose: () => void;
}

export function UndoScanDialog({eventId, scan, onClose}: UndoScanDialogProps) {
  const {t} = useTranslation();
  const undoScan = useUndoScan(eventId);
  return (
    <ConfirmDialog
      title={t('scanner.gates.undoTitle', {name: scan.checkerName})}
      message={t('scanner.gates.undoMessage')}
      confirmLabel={t('scanner.undo')}
      isDestructive
      sendWrite={() => undoScan.mutateAsync(scan)}
      onClose={onClose}
    />
  );
}
