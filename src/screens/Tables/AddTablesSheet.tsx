import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {buildNewTablesRequests} from '../../api/seating';
import type {Schemas} from '../../api/types';
import {FieldGrid} from '../../components/forms/FieldGrid';
import {FormQuantityField} from '../../components/forms/FormQuantityField';
import {FormSheet} from '../../components/forms/FormSheet';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {Text} from '../../components/text/Text';
import {formatCount} from '../../utils/text';
import {ReservedGroupField} from './ReservedGroupField';

const defaultCapacity = 10;

interface AddTablesSheetProps {
  eventId: string;
  plan: Schemas['SeatingPlan'];
  /** Negative when seats are spare. */
  missingSeatCount: number;
  onClose: () => void;
}

/** Suggests as many tables as the unseated guests need. */
export function AddTablesSheet({eventId, plan, missingSeatCount, onClose}: AddTablesSheetProps) {
  const {t} = useTranslation();
  const suggestedCapacity = plan.tables[plan.tables.length - 1]?.capacity ?? defaultCapacity;
  const form = useForm({
    defaultValues: {
      count: String(Math.max(Math.ceil(missingSeatCount / suggestedCapacity), 1)),
      capacity: String(suggestedCapacity),
      groupName: '',
    },
  });
  const {control} = form;
  const [count, capacity] = useWatch({control, name: ['count', 'capacity']});
  const addTables = useSaveForm(form, {
    requests: buildNewTablesRequests(eventId),
    convertToInput: values => ({
      ...values,
      count: Number(values.count),
      capacity: Number(values.capacity),
    }),
  });

  return (
    <FormSheet
      title={t('tables.add.title')}
      form={form}
      submitLabel={t('tables.add.title')}
      onSubmit={addTables}
      onClose={onClose}>
      <FieldGrid>
        <FormQuantityField control={control} name="count" label={t('tables.add.count')} />
        <FormQuantityField control={control} name="capacity" label={t('tables.add.capacity')} />
      </FieldGrid>
      <Text color="textSecondary">
        {t(missingSeatCount > 0 ? 'tables.add.hint' : 'tables.add.hintEnough', {
          addedCount: formatCount(Number(count) * Number(capacity) || 0),
          missingCount: formatCount(missingSeatCount),
        })}
      </Text>
      <ReservedGroupField eventId={eventId} />
    </FormSheet>
  );
}
