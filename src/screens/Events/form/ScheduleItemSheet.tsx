import Clock from 'lucide-react-native/icons/clock';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SubEventSummary} from '../../../api/subEvents';
import type {Schemas} from '../../../api/types';
import {FilterPill} from '../../../components/inputs/FilterPill';
import {PillScroller} from '../../../components/inputs/PillScroller';
import {Card} from '../../../components/layout/Card';
import {FormSheet} from '../../../components/forms/FormSheet';
import {FormTextField} from '../../../components/forms/FormTextField';
import {Text} from '../../../components/text/Text';
import {computeDistanceMs} from '../../../utils/subEvents';
import {DateTimeRow} from './DateTimeRow';

const maxLabelLength = 80;

interface ScheduleItemSheetProps {
  item: Schemas['ScheduleItem'];
  subEvents: SubEventSummary[];
  onSave: (item: Schemas['ScheduleItem']) => void;
  /** Absent for a new item. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ScheduleItemSheet({
  item,
  subEvents,
  onSave,
  onRemove,
  onClose,
}: ScheduleItemSheetProps) {
  const {t} = useTranslation();
  const form = useForm({defaultValues: item});
  const time = useController({control: form.control, name: 'time'}).field;
  const subEventId = useController({control: form.control, name: 'subEventId'}).field;

  function changeSubEvent(subEvent: SubEventSummary) {
    subEventId.onChange(subEvent.id);
    if (computeDistanceMs(subEvent, Date.parse(time.value)) > 0) {
      time.onChange(subEvent.startAt);
    }
  }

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
      {subEvents.length > 0 && (
        <View>
          <Text weight="semibold">{t('sessions.schedule.label')}</Text>
          <PillScroller>
            {subEvents.map(subEvent => (
              <FilterPill
                key={subEvent.id}
                label={subEvent.title}
                isSelected={subEvent.id === subEventId.value}
                onPress={() => changeSubEvent(subEvent)}
              />
            ))}
          </PillScroller>
          <Text variant="caption" color="textSecondary">
            {t('sessions.schedule.hint')}
          </Text>
        </View>
      )}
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
