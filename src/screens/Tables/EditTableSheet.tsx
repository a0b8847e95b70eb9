import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildTableRequests} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {FormQuantityField} from '../../components/forms/FormQuantityField';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {ReservedGroupField} from './ReservedGroupField';

interface EditTableSheetProps {
  eventId: string;
  table: Schemas['Table'];
  onRemove: () => void;
  onClose: () => void;
}

export function EditTableSheet({eventId, table, onRemove, onClose}: EditTableSheetProps) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: {
      label: table.label,
      capacity: String(table.capacity),
      groupName: table.groupName,
    },
  });
  const saveTable = useSaveForm(form, {
    requests: buildTableRequests(eventId),
    recordId: table.id,
    convertToInput: values => ({...values, capacity: Number(values.capacity)}),
  });
  return (
    <FormSheet
      title={t('tables.edit.title')}
      form={form}
      submitLabel={t('common.save')}
      secondaryAction={{
        label: t('tables.edit.remove'),
        variant: 'danger',
        requiresNetwork: true,
        onPress: onRemove,
      }}
      onSubmit={saveTable}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('tables.edit.label')}
        hint={t('tables.edit.labelHint')}
      />
      <FormQuantityField control={form.control} name="capacity" label={t('tables.edit.capacity')} />
      <ReservedGroupField eventId={eventId} />
    </FormSheet>
  );
}
