import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildNewStaffRequests} from '../../api/staff';
import {
  emptyContactValues,
  FormContactField,
  selectContact,
  type ContactValues,
} from '../../components/forms/FormContactField';
import {FormSheet} from '../../components/forms/FormSheet';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {showSuccessToast} from '../../components/overlays/Toast';
import {AssignmentFields, type AssignmentValues} from './AssignmentFields';

type FormValues = ContactValues & AssignmentValues;

export function AddStaffSheet({eventId, onClose}: {eventId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const form = useForm<FormValues>({
    defaultValues: {...emptyContactValues, role: 'checker', responsibility: ''},
  });
  const addStaff = useSaveForm(form, {
    requests: buildNewStaffRequests(eventId),
    convertToInput: values => ({
      ...selectContact(values),
      role: values.role,
      responsibility: values.responsibility,
    }),
  });

  async function inviteMember(values: FormValues) {
    const {isInvitationDeferred} = await addStaff(values);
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
