import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../../api/types';
import {OptionList} from '../../../../components/inputs/OptionList';
import {Sheet} from '../../../../components/overlays/Sheet';
import {useOverlay} from '../../../../components/overlays/useOverlay';
import {Text} from '../../../../components/text/Text';

type Field = Schemas['ImportField'];

const fields: Field[] = [
  'name',
  'phone',
  'email',
  'party_size',
  'group',
  'table',
  'note',
  'ignored',
  'title',
  'first_name',
  'middle_name',
  'last_name',
  'companions',
  'guest_id',
];

interface FieldSheetProps {
  column: Schemas['ImportColumn'];
  onChange: (field: Field) => void;
  onClose: () => void;
}

export function FieldSheet({column, onChange, onClose}: FieldSheetProps) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const captions: Partial<Record<Field, string>> = {
    party_size: t('guests.import.fieldCaptions.party_size'),
    note: t('guests.import.fieldCaptions.note'),
    companions: t('guests.import.fieldCaptions.companions'),
    guest_id: t('guests.import.fieldCaptions.guest_id'),
  };
  const options = fields.map(value => ({
    value,
    label: t(`guests.import.fields.${value}`),
    caption: captions[value],
  }));

  function chooseField(field: Field) {
    onChange(field);
    overlay.close();
  }

  return (
    <Sheet overlay={overlay} title={column.label}>
      <Text color="textSecondary" numberOfLines={3}>
        {column.samples.join(', ')}
      </Text>
      <OptionList options={options} value={column.field} onChange={chooseField} />
    </Sheet>
  );
}
