import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {colors} from '../../constants/colors';
import {radii} from '../../constants/layout';

/** Four modules of a 29-module code, the smallest that Ariya draws. */
const quietZoneRatio = 4 / 29;

interface QrCodeProps {
  value: string;
  /** The side of the code, without its quiet zone. */
  size: number;
  /** Read by screen readers. */
  label: string;
}

export function QrCode({value, size, label}: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.quietZone, {padding: size * quietZoneRatio}]}>
      <QRCode value={value} size={size} color={colors.surfaceDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {alignSelf: 'center', borderRadius: radii.card, backgroundColor: colors.surface},
});
