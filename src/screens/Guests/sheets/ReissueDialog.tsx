import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardReply, useReissueGuest} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';

interface ReissueDialogProps {
  guest: Schemas['Guest'];
  /** Also clears the reply, which someone else made. */
  discardsReply: boolean;
  /** Runs after the dialog has closed. */
  onReissued: (guest: Schemas['Guest']) => void;
  onClose: () => void;
}

export function ReissueDialog({guest, discardsReply, onReissued, onClose}: ReissueDialogProps) {
  const {t} = useTranslation();
  const reissue = useReissueGuest(guest.eventId, guest.id);
  const discardReply = useDiscardReply(guest.eventId, guest.id);
  const action = discardsReply ? 'discardReply' : 'reissue';
  const reissuedGuest = useRef(guest);

  async function reissueGuest() {
    reissuedGuest.current = await (discardsReply ? discardReply : reissue).mutateAsync();
  }

  return (
    <ConfirmDialog
      title={t(`guests.${action}.title`)}
      message={t(
        guest.checkedInAt ? 'guests.reissue.checkedInMessage' : `guests.${action}.message`,
        {
          name: guest.name,
        },
      )}
      confirmLabel={t(`guests.${action}.confirm`)}
      isDestructive
      sendWrite={reissueGuest}
      onConfirmed={() => onReissued(reissuedGuest.current)}
      onClose={onClose}
    />
  );
}
