import {useTranslation} from 'react-i18next';
import {useCheckedInGuestIds, useRemoveGuest, useRemoveGuests} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {toPluralValues} from '../guestLabels';

interface RemoveGuestDialogProps {
  guest: Schemas['Guest'];
  onClose: () => void;
}

export function RemoveGuestDialog({guest, onClose}: RemoveGuestDialogProps) {
  const {t} = useTranslation();
  const removeGuest = useRemoveGuest(guest.eventId, guest.id);
  return (
    <ConfirmDialog
      title={t('guests.remove.guestTitle', {name: guest.name})}
      message={t(
        guest.checkedInAt ? 'guests.remove.checkedInGuestMessage' : 'guests.remove.guestMessage',
      )}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeGuest.mutateAsync}
      onClose={onClose}
    />
  );
}

interface RemoveSelectionDialogProps {
  eventId: string;
  guestIds: string[];
  onRemoved: () => void;
  onClose: () => void;
}

export function RemoveSelectionDialog({
  eventId,
  guestIds,
  onRemoved,
  onClose,
}: RemoveSelectionDialogProps) {
  const {t} = useTranslation();
  const removeGuests = useRemoveGuests(eventId);
  const checkedInIds = new Set(useCheckedInGuestIds(eventId).data?.guestIds);
  const checkedInCount = guestIds.filter(guestId => checkedInIds.has(guestId)).length;
  const checkInWarning =
    checkedInCount > 0 ? `${t('guests.remove.checkedIn', toPluralValues(checkedInCount))}\n\n` : '';

  async function removeSelection() {
    const {changedCount} = await removeGuests.mutateAsync({guestIds});
    showSuccessToast(t('guests.remove.done', toPluralValues(changedCount)));
  }

  return (
    <ConfirmDialog
      title={t('guests.remove.title', toPluralValues(guestIds.length))}
      message={checkInWarning + t('guests.remove.message')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeSelection}
      onConfirmed={onRemoved}
      onClose={onClose}
    />
  );
}
