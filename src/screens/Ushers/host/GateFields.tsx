import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCheckpoints} from '../../../api/checkpoints';
import type {GateCodeInput} from '../../../api/gateCodes';
import {useSubEventSummaries} from '../../../api/subEvents';
import {FieldGrid} from '../../../components/forms/FieldGrid';
import {SelectField} from '../../../components/inputs/SelectField';
import {ChoiceSheet, type Choice} from '../../../components/overlays/ChoiceSheet';
import {GateNameSheet} from './GateNameSheet';

interface GateFieldsProps {
  eventId: string;
  gateNames: string[];
  input: GateCodeInput;
  onChange: (input: GateCodeInput) => void;
}

/** Chooses the gate and, at an event with several, the checkpoint. */
export function GateFields({eventId, gateNames, input, onChange}: GateFieldsProps) {
  const {t} = useTranslation();
  const {items: checkpoints = [], orderCheckpoint} = useCheckpoints(eventId).data ?? {};
  const subEvents = useSubEventSummaries(eventId);
  const [openSheet, setOpenSheet] = useState<'gate' | 'checkpoint'>();
  const closeSheet = () => setOpenSheet(undefined);

  const defaultChoice: Choice = {
    value: '',
    title: t('ushers.add.currentEntry'),
    caption: t('ushers.add.currentEntryCaption'),
  };
  const checkpointChoices: Choice[] = checkpoints.map(({id, name, subEventId}) => ({
    value: id,
    title: name,
    caption: subEvents.find(subEvent => subEvent.id === subEventId)?.title,
  }));
  const choices: Choice[] = [
    ...(subEvents.length > 1 ? [defaultChoice] : []),
    ...checkpointChoices,
    ...(orderCheckpoint
      ? [
          {
            value: orderCheckpoint.id,
            title: orderCheckpoint.name,
            caption: t('ushers.add.ordersCaption'),
          },
        ]
      : []),
  ];
  const selectedChoice = choices.find(({value}) => value === input.checkpointId) ?? choices[0];

  const gateField = (
    <SelectField
      label={t('ushers.add.gate')}
      value={input.gateName}
      icon={ChevronDown}
      onPress={() => setOpenSheet('gate')}
    />
  );
  return (
    <>
      {selectedChoice && choices.length > 1 ? (
        <FieldGrid minFieldWidth={160}>
          {gateField}
          <SelectField
            label={t('ushers.add.checkpoint')}
            value={selectedChoice.title}
            icon={ChevronDown}
            onPress={() => setOpenSheet('checkpoint')}
          />
        </FieldGrid>
      ) : (
        gateField
      )}
      {openSheet === 'gate' && (
        <GateNameSheet
          gateName={input.gateName}
          suggestions={gateNames}
          onChosen={gateName => onChange({...input, gateName})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'checkpoint' && (
        <ChoiceSheet
          title={t('ushers.add.checkpoint')}
          choices={choices}
          onChosen={({value}) => onChange({...input, checkpointId: value || undefined})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
