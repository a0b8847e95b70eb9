import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../context/services';
import {watOffsetMinutes} from '../../utils/dates';
import {Button} from '../buttons/Button';
import {Text} from '../text/Text';
import {Sheet} from './Sheet';
import {useOverlay} from './useOverlay';

interface DateTimeSheetProps {
  title: string;
  /** An RFC 3339 time. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

export function DateTimeSheet({title, value, onChange, onClose}: DateTimeSheetProps) {
  const {t} = useTranslation();
  const {DatePicker} = useDevice();
  const overlay = useOverlay(onClose);
  const [selectedDate, setSelectedDate] = useState(() => new Date(value));

  function confirmDate() {
    onChange(selectedDate.toISOString());
    overlay.close();
  }

  return (
    <Sheet
      overlay={overlay}
      title={title}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}>
      <View style={styles.picker}>
        <DatePicker
          value={selectedDate}
          timeZoneOffsetMinutes={watOffsetMinutes}
          onChange={setSelectedDate}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('common.time.zoneNote')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: {alignItems: 'center'},
});
