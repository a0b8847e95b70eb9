import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAssignTable} from '../../../api/guests';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {toPluralValues} from '../guestLabels';

interface TableSheetProps {
  eventId: string;
  guestIds: string[];
  onAssigned: () => void;
  onClose: () => void;
}

export function TableSheet({eventId, guestIds, onAssigned, onClose}: TableSheetProps) {
  const {t} = useTranslation();
  const assignTable = useAssignTable(eventId);
  const form = useForm({defaultValues: {tableLabel: ''}});

  async function submitTable({tableLabel}: {tableLabel: string}) {
    const {changedCount} = await assignTable.mutateAsync({guestIds, tableLabel});
    showSuccessToast(t('guests.table.done', toPluralValues(changedCount)));
    onAssigned();
  }

  return (
    <FormSheet
      title={t('guests.table.title')}
      form={form}
      submitLabel={t('guests.table.submit', toPluralValues(guestIds.length))}
      onSubmit={submitTable}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="tableLabel"
        label={t('guests.form.table')}
        placeholder={t('guests.form.tablePlaceholder')}
        hint={t('guests.table.hint')}
      />
    </FormSheet>
  );
}
