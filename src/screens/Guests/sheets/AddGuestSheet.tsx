import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildGuestRequests} from '../../../api/guests';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {showSuccessToast} from '../../../components/overlays/Toast';
import type {PickedContact} from '../../../device/types';
import {GuestFields, type GuestValues} from './GuestFields';

interface AddGuestSheetProps {
  eventId: string;
  contact?: PickedContact;
  /** Runs after the sheet has closed, so it can open the contact picker. */
  onAdded?: () => void;
  onClose: () => void;
}

export function AddGuestSheet({eventId, contact, onAdded, onClose}: AddGuestSheetProps) {
  const {t} = useTranslation();
  const isAdded = useRef(false);
  const form = useForm<GuestValues>({
    defaultValues: {
      name: contact?.name ?? '',
      phone: contact?.phones[0] ?? '',
      email: contact?.emails[0] ?? '',
      maxPartySize: 1,
      groupName: '',
      tableLabel: '',
      note: '',
    },
  });
  const addGuest = useSaveForm(form, {
    requests: buildGuestRequests(eventId),
    convertToInput: values => values,
  });

  async function submitGuest(values: GuestValues) {
    const guest = await addGuest(values);
    isAdded.current = true;
    showSuccessToast(t('guests.added', {name: guest.name}));
  }

  function finishClosing() {
    onClose();
    if (isAdded.current) {
      onAdded?.();
    }
  }

  return (
    <FormSheet
      title={t('guests.add')}
      form={form}
      submitLabel={t(contact ? 'guests.contacts.addAndContinue' : 'guests.form.submit')}
      onSubmit={submitGuest}
      onClose={finishClosing}>
      <GuestFields phoneChoices={contact?.phones} />
    </FormSheet>
  );
}
