import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildGuestRequests} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {useSaveForm} from '../../../components/forms/useSaveForm';
import {GuestFields, type GuestValues} from './GuestFields';

export function EditGuestSheet({guest, onClose}: {guest: Schemas['Guest']; onClose: () => void}) {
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
  return (
    <FormSheet
      title={t('guests.form.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveGuest}
      onClose={onClose}>
      <GuestFields />
    </FormSheet>
  );
}
