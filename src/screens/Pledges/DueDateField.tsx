import {addMonths} from 'date-fns/addMonths';
import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SelectField} from '../../components/inputs/SelectField';
import {DateTimeSheet} from '../../components/overlays/DateTimeSheet';
import {formatLongDate} from '../../utils/dates';

interface DueDateFieldProps {
  /** An RFC 3339 time, or empty. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DueDateField({value, error, onChange}: DueDateFieldProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('pledges.form.dueAt')}
        value={value ? formatLongDate(value) : t('pledges.form.noDueAt')}
        icon={Calendar}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateTimeSheet
          mode="date"
          title={t('pledges.form.dueAt')}
          note={t('pledges.form.dueAtNote')}
          value={value || addMonths(Date.now(), 1).toISOString()}
          onChange={onChange}
          onRemove={value ? () => onChange('') : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
