import {View} from 'react-native';
import {colors, type ColorName} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';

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
