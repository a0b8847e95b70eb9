import {StyleSheet, View} from 'react-native';
import {colors, tones, type Tone} from '../../constants/colors';
import {Text} from '../text/Text';

interface AmountStatusProps {
  amount: string;
  label: string;
  tone: Tone;
  isStruckThrough?: boolean;
}

/** An amount above its status, for the trailing side of a ListRow. */
export function AmountStatus({amount, label, tone, isStruckThrough}: AmountStatusProps) {
  return (
    <View style={styles.column}>
      <Text
        variant="bodyLarge"
        weight="semibold"
        isNumeric
        maxFontSizeMultiplier={1.3}
        style={isStruckThrough && styles.struckThrough}>
        {amount}
      </Text>
      <Text variant="caption" weight="medium" color={tones[tone].foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignItems: 'flex-end'},
  struckThrough: {color: colors.textSecondary, textDecorationLine: 'line-through'},
});
