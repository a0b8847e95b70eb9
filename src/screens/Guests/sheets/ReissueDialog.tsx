import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useReissueGuest} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';

interface ReissueDialogProps {
  guest: Schemas['Guest'];
  /** Runs after the dialog has closed. */
  onReissued: (guest: Schemas['Guest']) => void;
  onClose: () => void;
}

export function ReissueDialog({guest, onReissued, onClose}: ReissueDialogProps) {
  const {t} = useTranslation();
  const reissue = useReissueGuest(guest.eventId, guest.id);
  const reissuedGuest = useRef(guest);

  async function reissueGuest() {
    reissuedGuest.current = await reissue.mutateAsync();
  }

  return (
    <ConfirmDialog
      title={t('guests.reissue.title')}
      message={t(guest.checkedInAt ? 'guests.reissue.checkedInMessage' : 'guests.reissue.message', {
        name: guest.name,
      })}
      confirmLabel={t('guests.reissue.confirm')}
      isDestructive
      sendWrite={reissueGuest}
      onConfirmed={() => onReissued(reissuedGuest.current)}
      onClose={onClose}
    />
  );
}
