import {StyleSheet, View} from 'react-native';
import {tones, type Tone} from '../../constants/colors';
import {Text} from '../text/Text';

/** An amount above its status, for the trailing side of a ListRow. */
export function AmountStatus({amount, label, tone}: {amount: string; label: string; tone: Tone}) {
  return (
    <View style={styles.column}>
      <Text variant="bodyLarge" weight="semibold" isNumeric maxFontSizeMultiplier={1.3}>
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
});
