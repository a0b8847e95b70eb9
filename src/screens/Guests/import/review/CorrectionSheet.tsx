import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../../api/types';
import {FormSheet} from '../../../../components/forms/FormSheet';
import {GuestFields, type GuestValues} from '../../sheets/GuestFields';
import type {ImportRow} from './rowActions';

interface CorrectionSheetProps {
  row: ImportRow;
  onSubmit: (correction: Schemas['ImportCorrection']) => Promise<void>;
  onClose: () => void;
}

export function CorrectionSheet({row, onSubmit, onClose}: CorrectionSheetProps) {
  const {t} = useTranslation();
  const {name, phone, email, maxPartySize, groupName, tableLabel, note} = row;
  const form = useForm<GuestValues>({
    defaultValues: {name, phone, email, maxPartySize, groupName, tableLabel, note},
  });

  /** An untouched field is not sent, so that an empty cell still erases nothing. */
  function submitCorrection(values: GuestValues) {
    const corrected = Object.entries(values).filter(
      ([field, value]) => field === row.invalidField || value !== row[field as keyof ImportRow],
    );
    return onSubmit(Object.fromEntries(corrected));
  }

  return (
    <FormSheet
      title={t('guests.import.review.correctTitle')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitCorrection}
      onClose={onClose}>
      <GuestFields />
    </FormSheet>
  );
}
