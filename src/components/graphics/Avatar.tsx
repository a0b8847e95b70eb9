import {StyleSheet, View} from 'react-native';
import {colors, tones} from '../../constants/colors';
import {radii} from '../../constants/layout';
import {getInitials} from '../../utils/text';
import {Text} from '../text/Text';

const palettes = [
  tones.info,
  tones.success,
  tones.warning,
  tones.error,
  {foreground: 'textBrand', background: 'primaryMuted'},
] as const;

interface AvatarProps {
  name: string;
  /** Replaces the initials. */
  text?: string;
  size?: number;
}

export function Avatar({name, text = getInitials(name), size = 40}: AvatarProps) {
  const codePointSum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const {foreground, background} = palettes[codePointSum % palettes.length] ?? tones.info;
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor: colors[background]}]}>
      <Text
        variant={size > 48 ? 'headingSmall' : 'body'}
        weight="semibold"
        color={foreground}
        allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill},
});
