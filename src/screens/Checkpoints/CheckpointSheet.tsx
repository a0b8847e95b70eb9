import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {buildCheckpointRequests, type Checkpoint} from '../../api/checkpoints';
import type {Schemas} from '../../api/types';
import {FormSheet} from '../../components/forms/FormSheet';
import {FormTextField} from '../../components/forms/FormTextField';
import {useSaveForm} from '../../components/forms/useSaveForm';
import {OptionList} from '../../components/inputs/OptionList';
import {Text} from '../../components/text/Text';
import {findCurrentSubEvent} from '../../utils/subEvents';
import {AudienceField, type AudienceValues} from '../Sessions/AudienceField';
import {SessionPills} from '../Sessions/SessionPills';
import {checkpointIcons} from './checkpointIcons';

const maxNameLength = 60;
const kinds = ['per_person', 'per_party', 're_entry'] as const;

type CheckpointValues = AudienceValues & Pick<Checkpoint, 'name' | 'kind'> & {subEventId?: string};

interface CheckpointSheetProps {
  event: Schemas['Event'];
  /** Without it, the sheet adds a checkpoint. */
  checkpoint?: Checkpoint;
  onRemove: (checkpoint: Checkpoint) => void;
  onClose: () => void;
}

export function CheckpointSheet({event, checkpoint, onRemove, onClose}: CheckpointSheetProps) {
  const {t} = useTranslation();
  const form = useForm({
    defaultValues: checkpoint ? convertToValues(checkpoint) : createDefaultValues(event),
  });
  const kindField = useController({control: form.control, name: 'kind'}).field;
  const subEventField = useController({control: form.control, name: 'subEventId'}).field;
  const saveCheckpoint = useSaveForm(form, {
    requests: buildCheckpointRequests(event.id),
    recordId: checkpoint?.id,
    convertToInput: values =>
      values.isForEveryone ? {...values, groupNames: [], tierIds: []} : values,
  });

  return (
    <FormSheet
      title={t(checkpoint ? 'checkpoints.form.editTitle' : 'checkpoints.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={saveCheckpoint}
      secondaryAction={
        checkpoint && {
          label: t('common.remove'),
          variant: 'danger',
          requiresNetwork: true,
          onPress: () => onRemove(checkpoint),
        }
      }
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('checkpoints.form.name')}
        placeholder={t('checkpoints.form.namePlaceholder')}
        maxLength={maxNameLength}
      />
      {event.subEvents && (
        <View>
          <Text weight="semibold">{t('checkpoints.form.session')}</Text>
          <SessionPills
            subEvents={event.subEvents}
            selectedId={subEventField.value}
            onSelect={subEventField.onChange}
          />
        </View>
      )}
      <View>
        <Text weight="semibold">{t('checkpoints.form.rule')}</Text>
        <OptionList
          options={kinds.map(value => ({
            value,
            label: t(`checkpoints.rules.${value}`),
            caption: t(`checkpoints.form.examples.${value}`),
            icon: checkpointIcons[value],
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </View>
      <AudienceField
        eventId={event.id}
        label={t('checkpoints.form.audience')}
        hint={t('checkpoints.form.audienceHint')}
      />
    </FormSheet>
  );
}

/** Starts at the current sub-event of a live event, and otherwise at the one where guests are seated. */
function createDefaultValues({status, subEvents = []}: Schemas['Event']): CheckpointValues {
  const subEvent =
    status === 'live'
      ? findCurrentSubEvent(subEvents, Date.now())
      : subEvents.find(({hasTables}) => hasTables);
  return {
    name: '',
    kind: 'per_person',
    subEventId: subEvent?.id,
    isForEveryone: true,
    groupNames: [],
    tierIds: [],
  };
}

function convertToValues(checkpoint: Checkpoint): CheckpointValues {
  const {name, kind, subEventId, isForEveryone, groupNames, tierIds} = checkpoint;
  return {name, kind, subEventId, isForEveryone, groupNames, tierIds};
}
