import Clock from 'lucide-react-native/icons/clock';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {Card} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {DateTimeRow} from './DateTimeRow';

const maxLabelLength = 80;

interface ScheduleItemSheetProps {
  item: Schemas['ScheduleItem'];
  onSave: (item: Schemas['ScheduleItem']) => void;
  /** Absent for a new item. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ScheduleItemSheet({item, onSave, onRemove, onClose}: ScheduleItemSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: item});
  const time = useController({control: form.control, name: 'time'}).field;
  return (
    <FormSheet
      title={t(onRemove ? 'events.schedule.edit' : 'events.schedule.add')}
      form={form}
      submitLabel={t('common.save')}
      requiresNetwork={false}
      onSubmit={onSave}
      secondaryAction={
        onRemove && {label: t('common.remove'), variant: 'danger', onPress: onRemove}
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('events.schedule.label')}
        placeholder={t('events.schedule.labelPlaceholder')}
        maxLength={maxLabelLength}
        rules={{validate: label => label.trim() !== '' || t('events.schedule.labelRequired')}}
      />
      <Card variant="muted" hasRows>
        <DateTimeRow
          icon={Clock}
          label={t('events.schedule.time')}
          value={time.value}
          onChange={time.onChange}
        />
      </Card>
    </FormSheet>
  );
}
