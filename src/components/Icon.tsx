import type Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {colors, type ColorName} from '../constants/colors';

export type IconComponent = typeof Check;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({icon: Glyph, color = 'textPrimary', size = 20}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 16 ? 2.5 : 2} />
    </View>
  );
}
