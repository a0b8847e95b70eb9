import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {DetailRow} from '../../../components/lists/DetailRow';
import {DividedRows} from '../../../components/layout/Divider';
import {DateTimeSheet} from '../../../components/overlays/DateTimeSheet';
import {TextButton} from '../../../components/buttons/TextButton';
import {formatDateTime} from '../../../utils/dates';

const icons = {salesStart: CalendarClock, salesEnd: CalendarX};

type FieldName = keyof typeof icons;

/** Each value is an RFC 3339 time, or empty for no limit. */
type WindowValues = Record<FieldName, string>;

export function SalesWindowFields() {
  const {t} = useTranslation();
  const [editedName, setEditedName] = useState<FieldName>();
  const controllers = [
    useController<WindowValues>({name: 'salesStart'}),
    useController<WindowValues>({name: 'salesEnd'}),
  ];
  const editedField = controllers.find(({field}) => field.name === editedName)?.field;

  return (
    <>
      <Card variant="muted" hasRows>
        <DividedRows>
          {controllers.map(({field, fieldState}) => (
            <DetailRow
              key={field.name}
              icon={icons[field.name]}
              label={t(`tickets.tier.${field.name}`)}
              value={field.value && formatDateTime(field.value)}
              placeholder={t(`tickets.tier.${field.name}Placeholder`)}
              error={fieldState.error?.message}
              onPress={() => setEditedName(field.name)}
            />
          ))}
        </DividedRows>
      </Card>
      {controllers.some(({field}) => field.value) && (
        <TextButton
          label={t('tickets.tier.clearWindow')}
          onPress={() => controllers.forEach(({field}) => field.onChange(''))}
        />
      )}
      {editedField && (
        <DateTimeSheet
          title={t(`tickets.tier.${editedField.name}`)}
          value={editedField.value || new Date().toISOString()}
          onChange={editedField.onChange}
          onClose={() => setEditedName(undefined)}
        />
      )}
    </>
  );
}
