import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {announceToVoiceOver} from '../../utils/useVoiceOverAnnouncement';
import {IconButton} from '../buttons/IconButton';
import {Text} from '../text/Text';

interface StepperProps {
  /** Names the quantity for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  isOnDark?: boolean;
  /** For a value of at most two digits that shares its row. */
  isNarrow?: boolean;
}

export function Stepper({label, value, min, max, onChange, isOnDark, isNarrow}: StepperProps) {
  const {t} = useTranslation();
  const variant = isOnDark ? 'onDark' : 'outline';

  function changeValue(nextValue: number) {
    onChange(nextValue);
    announceToVoiceOver(String(nextValue));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('common.decrease', {label})}
        variant={variant}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text
        variant="title"
        align="center"
        color={isOnDark ? 'textOnDark' : 'textPrimary'}
        isNumeric
        aria-live="polite"
        style={isNarrow ? styles.narrowValue : styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', {label})}
        variant={variant}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 40},
  narrowValue: {minWidth: 28},
});
