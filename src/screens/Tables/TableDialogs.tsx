import {useTranslation} from 'react-i18next';
import {useRemoveTable, useUndoSeatingRun} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {formatTable} from '../Guests/guestLabels';

interface DialogProps {
  eventId: string;
  onClose: () => void;
}

export function RemoveTableDialog({
  eventId,
  table,
  onClose,
}: DialogProps & {table: Schemas['Table']}) {
  const {t} = useTranslation();
  const removeTable = useRemoveTable(eventId, table.id);
  return (
    <ConfirmDialog
      title={t('tables.edit.removeTitle', {table: formatTable(table.label)})}
      message={t('tables.edit.removeMessage')}
      confirmLabel={t('tables.edit.remove')}
      isDestructive
      sendWrite={removeTable.mutateAsync}
      onClose={onClose}
    />
  );
}

export function UndoSeatingDialog({eventId, runId, onClose}: DialogProps & {runId: string}) {
  const {t} = useTranslation();
  const undoRun = useUndoSeatingRun(eventId, runId);
  return (
    <ConfirmDialog
      title={t('tables.auto.undoTitle')}
      message={t('tables.auto.undoMessage')}
      confirmLabel={t('tables.auto.undoConfirm')}
      sendWrite={undoRun.mutateAsync}
      onClose={onClose}
    />
  );
}
