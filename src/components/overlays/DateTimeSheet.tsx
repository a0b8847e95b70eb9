import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../context/services';
import type {DatePickerProps} from '../../device/types';
import {watOffsetMinutes} from '../../utils/dates';
import {Button} from '../buttons/Button';
import {TextButton} from '../buttons/TextButton';
import {Text} from '../text/Text';
import {Sheet} from './Sheet';
import {useOverlay} from './useOverlay';

interface DateTimeSheetProps {
  title: string;
  /** An RFC 3339 time. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
  mode?: DatePickerProps['mode'];
  /** Replaces the note about the time zone. */
  note?: string;
  /** Adds a button that removes an optional date. */
  onRemove?: () => void;
}

export function DateTimeSheet({
  title,
  value,
  onChange,
  onClose,
  mode,
  note,
  onRemove,
}: DateTimeSheetProps) {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const overlay = useOverlay(onClose);
  const [selectedDate, setSelectedDate] = useState(() => new Date(value));

  function confirmDate() {
    onChange(selectedDate.toISOString());
    overlay.close();
  }

  function removeDate() {
    onRemove?.();
    overlay.close();
  }

  const footer = (
    <>
      <Button label={t('common.done')} onPress={confirmDate} />
      {onRemove && <TextButton label={t('common.remove')} onPress={removeDate} />}
    </>
  );
  return (
    <Sheet overlay={overlay} title={title} footer={footer}>
      <View style={styles.picker}>
        <DatePicker
          mode={mode}
          value={selectedDate}
          timeZoneOffsetMinutes={watOffsetMinutes}
          onChange={setSelectedDate}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {note ?? t('common.time.zoneNote')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
});
