import {useTranslation} from 'react-i18next';
import {useChangeEventStatus, type StatusAction} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../../components/overlays/Toast';

interface StatusDialogProps {
  eventId: string;
  action: StatusAction;
  giftStyle?: Schemas['GiftStyle'];
  onClose: () => void;
}

export function StatusDialog({eventId, action, giftStyle = 'festive', onClose}: StatusDialogProps) {
  const {t} = useTranslation();
  const changeStatus = useChangeEventStatus();
  return (
    <ConfirmDialog
      title={t(`events.statusActions.${action}.title`)}
      message={
        action === 'end'
          ? t('events.statusActions.end.message', {context: giftStyle})
          : t(`events.statusActions.${action}.message`)
      }
      confirmLabel={t(`events.statusActions.${action}.label`)}
      isDestructive={action === 'end'}
      sendWrite={() => changeStatus.mutateAsync({id: eventId, action})}
      onConfirmed={() => showSuccessToast(t(`events.statusActions.${action}.done`))}
      onClose={onClose}
    />
  );
}
