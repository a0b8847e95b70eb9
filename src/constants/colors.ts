/** Never put white text on `primary`, or `primary` text on white: the contrast is 2.35:1. */
export const colors = {
  primary: '#FF8A3C',
  primaryPressed: '#F07422',
  primarySubtle: '#FFF3EA',
  primaryMuted: '#FFE0CC',
  accent: '#FFC24B',
  accentSubtle: '#FFF1DC',

  textPrimary: '#24150C',
  textSecondary: '#6B5E55',
  textBrand: '#A84300',
  textOnDark: '#FFFFFF',
  textOnDarkSecondary: '#DDD5CE',
  placeholderOnDark: '#FFFFFFA6',

  surface: '#FFFFFF',
  surfaceMuted: '#F8F4F0',
  surfaceDark: '#14100E',
  surfaceDarkRaised: '#29221E',
  surfaceOnDark: '#FFFFFF14',
  disabled: '#EFE8DE',
  skeleton: '#B59C7A38',

  border: '#EFE8DE',
  borderButton: '#E4DAD0',
  borderStrong: '#968A80',
  borderOnDark: '#FFFFFF24',
  borderButtonOnDark: '#FFFFFF47',

  success: '#116B3C',
  successSubtle: '#E2F5E9',
  successStrong: '#3DDC84',
  warning: '#805200',
  warningSubtle: '#FFF1CC',
  warningStrong: '#FFC24B',
  error: '#B82219',
  errorSubtle: '#FDEBE8',
  errorStrong: '#D12B20',
  info: '#3538A0',
  infoSubtle: '#ECEDFC',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs that meet WCAG AA. */
export const tones = {
  brand: {foreground: 'textBrand', background: 'primarySubtle'},
  success: {foreground: 'success', background: 'successSubtle'},
  warning: {foreground: 'warning', background: 'warningSubtle'},
  error: {foreground: 'error', background: 'errorSubtle'},
  info: {foreground: 'info', background: 'infoSubtle'},
  neutral: {foreground: 'textSecondary', background: 'disabled'},
  live: {foreground: 'textOnDark', background: 'errorStrong'},
  accent: {foreground: 'textPrimary', background: 'accent'},
  onBrand: {foreground: 'textBrand', background: 'surface'},
  onDark: {foreground: 'accent', background: 'surfaceOnDark'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof tones;
