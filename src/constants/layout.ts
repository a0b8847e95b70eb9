export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;

export const radii = {badge: 12, control: 16, card: 20, cover: 24, sheet: 32, pill: 999} as const;

export const shadows = {
  card: '0 2px 8px rgba(36, 21, 12, 0.05)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.27)',
} as const;

export const screenPadding = spacing.xl;
export const minTouchSize = 44;
export const controlHeight = 52;

/** Centres content and limits its width on tablets. */
export const contentWidthStyle = {width: '100%', maxWidth: 600, alignSelf: 'center'} as const;
