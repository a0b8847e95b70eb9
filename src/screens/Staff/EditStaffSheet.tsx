import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildAssignmentRequests} from '../../api/staff';
import type {Schemas} from '../../api/types';
import {FormSheet} from '../../components/forms/FormSheet';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {AssignmentFields, type AssignmentValues} from './AssignmentFields';
import {getStaffName} from './StaffRow';

interface EditStaffSheetProps {
  member: Schemas['StaffAssignment'];
  onRemove: () => void;
  onClose: () => void;
}

export function EditStaffSheet({member, onRemove, onClose}: EditStaffSheetProps) {
  const {t} = useTranslation();
  const form = useForm<AssignmentValues>({
    defaultValues: {role: member.role, responsibility: member.responsibility},
  });
  const saveAssignment = useSaveForm(form, {
    requests: buildAssignmentRequests(member.eventId),
    recordId: member.id,
    convertToInput: values => values,
  });
  return (
    <FormSheet
      title={getStaffName(member)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveAssignment}
      secondaryAction={{
        label: t('common.remove'),
        variant: 'danger',
        requiresNetwork: true,
        onPress: onRemove,
      }}
      onClose={onClose}>
      <AssignmentFields />
    </FormSheet>
  );
}
