import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {DetailRow} from '../../../components/lists/DetailRow';
import {OptionList} from '../../../components/inputs/OptionList';
import {Sheet} from '../../../components/overlays/Sheet';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {eventTypeIcons, eventTypes} from '../../../constants/eventTypes';
import type {EventValues} from '../../../navigation/types';

export function TypeRow() {
  const {t} = useTranslation();
  const {field} = useController<EventValues, 'type'>({name: 'type'});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DetailRow
        icon={eventTypeIcons[field.value]}
        label={t('events.form.type')}
        value={t(`events.types.${field.value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TypeSheet value={field.value} onChange={field.onChange} onClose={() => setIsOpen(false)} />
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
