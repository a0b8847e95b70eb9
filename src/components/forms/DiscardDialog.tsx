import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../overlays/ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({onDiscard, onClose}: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirmed={onDiscard}
      onClose={onClose}
    />
  );
}
