import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildGuestRequests} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {GuestFields, type GuestValues} from './GuestFields';

interface EditGuestSheetProps {
  guest: Schemas['Guest'];
  /** Runs after the sheet has closed, when a corrected contact gave the guest a new link. */
  onLinkReplaced?: (guest: Schemas['Guest']) => void;
  onClose: () => void;
}

export function EditGuestSheet({guest, onLinkReplaced, onClose}: EditGuestSheetProps) {
  const {t} = useTranslation();
  const {name, phone = '', email = '', maxPartySize, groupName, tableLabel, note = ''} = guest;
  const form = useForm<GuestValues>({
    defaultValues: {name, phone, email, maxPartySize, groupName, tableLabel, note},
  });
  const saveGuest = useSaveForm(form, {
    requests: buildGuestRequests(guest.eventId),
    recordId: guest.id,
    convertToInput: values => values,
  });
  const savedGuest = useRef(guest);

  async function submitGuest(values: GuestValues) {
    savedGuest.current = await saveGuest(values);
  }

  function closeSheet() {
    onClose();
    // A guest that was restored from storage has no link to compare.
    if (guest.inviteUrl !== '' && guest.inviteUrl !== savedGuest.current.inviteUrl) {
      onLinkReplaced?.(savedGuest.current);
    }
  }

  return (
    <FormSheet
      title={t('guests.form.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitGuest}
      onClose={closeSheet}>
      <GuestFields />
    </FormSheet>
  );
}
