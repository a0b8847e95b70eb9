import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {DetailRow} from '../../../components/lists/DetailRow';
import {OptionList} from '../../../components/inputs/OptionList';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {eventTypeIcons, eventTypes} from '../../../constants/eventTypes';
import type {EventValues} from '../../../navigation/types';
import {getDefaultPattern} from './eventValues';

export function TypeRow() {
  const {t} = useTranslation();
  const {field} = useController<EventValues, 'type'>({name: 'type'});
  const [isOpen, setIsOpen] = useState(false);
  const {getValues, setValue} = useFormContext<EventValues>();

  /** The pattern follows the type until the host chooses another. */
  function changeType(type: Schemas['EventType']) {
    if (getValues('coverPattern') === getDefaultPattern(field.value)) {
      setValue('coverPattern', getDefaultPattern(type), {shouldDirty: true});
    }
    field.onChange(type);
  }

  return (
    <>
      <DetailRow
        icon={eventTypeIcons[field.value]}
        label={t('events.form.type')}
        value={t(`events.types.${field.value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TypeSheet value={field.value} onChange={changeType} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

interface TypeSheetProps {
  value: Schemas['EventType'];
  onChange: (value: Schemas['EventType']) => void;
  onClose: () => void;
}

function TypeSheet({value, onChange, onClose}: TypeSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const options = eventTypes.map(type => ({
    value: type,
    label: t(`events.types.${type}`),
    icon: eventTypeIcons[type],
  }));

  function selectType(type: Schemas['EventType']) {
    onChange(type);
    overlay.close();
  }

  return (
    <Sheet overlay={overlay} title={t('events.form.questions.type')}>
      <OptionList options={options} value={value} onChange={selectType} />
    </Sheet>
  );
}
