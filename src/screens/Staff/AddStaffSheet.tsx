import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAddStaff} from '../../api/staff';
import {
  emptyContactValues,
  FormContactField,
  selectContact,
  type ContactValues,
} from '../../components/forms/FormContactField';
import {FormSheet} from '../../components/forms/FormSheet';
import {showSuccessToast} from '../../components/overlays/Toast';
import {AssignmentFields, type AssignmentValues} from './AssignmentFields';

type FormValues = ContactValues & AssignmentValues;

export function AddStaffSheet({eventId, onClose}: {eventId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const addStaff = useAddStaff(eventId);
  const form = useForm<FormValues>({
    defaultValues: {...emptyContactValues, role: 'checker', responsibility: ''},
  });

  async function inviteMember(values: FormValues) {
    const {isInvitationDeferred} = await addStaff.mutateAsync({
      ...selectContact(values),
      role: values.role,
      responsibility: values.responsibility,
    });
    showSuccessToast(t(isInvitationDeferred ? 'staff.addedWithoutSms' : 'staff.added'));
  }

  return (
    <FormSheet
      title={t('staff.add')}
      form={form}
      submitLabel={t('staff.invite')}
      onSubmit={inviteMember}
      onClose={onClose}>
      <FormContactField control={form.control} />
      <AssignmentFields />
    </FormSheet>
  );
}
