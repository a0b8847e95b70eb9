import {useIsOnline} from '../../api/connectivity';
import {colors, type ColorName} from '../../constants/colors';

const variants = {
  primary: {background: 'primary', border: 'primary', foreground: 'textPrimary'},
  outline: {background: 'surface', border: 'borderButton', foreground: 'textPrimary'},
  tonal: {background: 'primarySubtle', border: 'primarySubtle', foreground: 'textBrand'},
  danger: {background: 'errorSubtle', border: 'errorSubtle', foreground: 'error'},
  onDark: {background: 'surfaceOnDark', border: 'borderButtonOnDark', foreground: 'textOnDark'},
  disabled: {background: 'disabled', border: 'disabled', foreground: 'textSecondary'},
  disabledOnDark: {
    background: 'surfaceOnDark',
    border: 'surfaceOnDark',
    foreground: 'borderStrong',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

export type ButtonVariant = Exclude<keyof typeof variants, 'disabled' | 'disabledOnDark'>;

export interface ButtonStateProps {
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while offline. Every write except check-in sets it. */
  requiresNetwork?: boolean;
}

/** Resolves the colours and the disabled state that Button and IconButton share. */
export function useButtonAppearance(variant: ButtonVariant, state: ButtonStateProps) {
  const isOnline = useIsOnline();
  const isUnavailable = Boolean(state.isDisabled || (state.requiresNetwork && !isOnline));
  const disabledVariant = variant === 'onDark' ? 'disabledOnDark' : 'disabled';
  const {background, border, foreground} = variants[isUnavailable ? disabledVariant : variant];
  return {
    isPressDisabled: isUnavailable || Boolean(state.isLoading),
    foreground,
    surfaceStyle: {
      backgroundColor: colors[background],
      borderColor: colors[border],
      borderWidth: 1,
    },
  };
}
