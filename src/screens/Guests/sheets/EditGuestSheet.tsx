import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateGuest} from '../../../api/guests';
import type {Schemas} from '../../../api/types';
import {FormSheet} from '../../../components/forms/FormSheet';
import {GuestFields, type GuestValues} from './GuestFields';

export function EditGuestSheet({guest, onClose}: {guest: Schemas['Guest']; onClose: () => void}) {
  const {t} = useTranslation();
  const updateGuest = useUpdateGuest(guest.eventId, guest.id);
  const {name, phone = '', email = '', maxPartySize, groupName, tableLabel, note = ''} = guest;
  const form = useForm<GuestValues>({
    defaultValues: {name, phone, email, maxPartySize, groupName, tableLabel, note},
  });
  return (
    <FormSheet
      title={t('guests.form.editTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={updateGuest.mutateAsync}
      onClose={onClose}>
      <GuestFields />
    </FormSheet>
  );
}
