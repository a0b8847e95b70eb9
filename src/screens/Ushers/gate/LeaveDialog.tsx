import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useCheckInStore} from '../../../context/CheckInProvider';
import {useUshers} from '../../../context/services';

export function LeaveDialog({eventId, onClose}: {eventId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const replaceUsher = useUshers(state => state.replaceUsher);
  const count = useStore(useCheckInStore(eventId).checkIns.store, state => state.queuedCount);
  const queueWarning =
    count > 0 ? `${t('ushers.queue.title', {count})}. ${t('ushers.queue.waiting')}\n\n` : '';
  return (
    <ConfirmDialog
      title={t('ushers.leave.title')}
      message={queueWarning + t('ushers.leave.message')}
      confirmLabel={t('ushers.leave.confirm')}
      isDestructive
      onConfirmed={() => replaceUsher(undefined).catch(showErrorToast)}
      onClose={onClose}
    />
  );
}
