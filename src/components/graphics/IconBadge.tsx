import {StyleSheet, View} from 'react-native';
import {colors, tones, type Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {Icon} from './Icon';

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconBadge({icon, tone = 'brand', size = 40}: IconBadgeProps) {
  const {foreground, background} = tones[tone];
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[styles.badge, shape, {backgroundColor: colors[background]}]}>
      <Icon icon={icon} color={foreground} size={Math.max(16, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
