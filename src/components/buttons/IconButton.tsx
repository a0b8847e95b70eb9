import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';
import {minTouchSize, radii} from '../../constants/layout';
import {useButtonAppearance, type ButtonStateProps, type ButtonVariant} from './buttonAppearance';
import {Icon} from '../graphics/Icon';
import {Touchable} from './Touchable';

export interface IconButtonProps extends ButtonStateProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
}

export function IconButton({icon, label, onPress, variant = 'outline', ...state}: IconButtonProps) {
  const {isPressDisabled, foreground, surfaceStyle} = useButtonAppearance(variant, state);
  return (
    <Touchable
      aria-label={label}
      disabled={isPressDisabled}
      onPress={() => onPress()}
      style={[styles.button, surfaceStyle]}>
      {state.isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
