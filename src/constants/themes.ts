import type {Schemas} from '../api/types';

/** The fields of an event that decide how it looks. */
export type Branding = Pick<Schemas['Event'], 'themeColor' | 'coverPattern' | 'coverUrl'>;

export const themeColors = {
  indigo: '#3434A8',
  wine: '#9C1C47',
  emerald: '#0C7552',
  rust: '#C2480F',
  plum: '#7229A0',
  teal: '#0A6E85',
  rose: '#C92A6E',
  bronze: '#87591A',
} as const satisfies Record<string, Schemas['ThemeColor']>;

export const coverPatterns = [
  'adire-rings',
  'aso-oke-stripe',
  'adire-grid',
  'gele-fan',
  'akwete-weave',
  'arewa-knot',
  'lace',
  'pinstripe',
] as const satisfies Schemas['CoverPattern'][];

export interface EventTheme {
  base: string;
  light: string;
  dark: string;
  background: string;
}

const blackChannel = 0;
const whiteChannel = 255;

export function createEventTheme(base: Schemas['ThemeColor']): EventTheme {
  return {
    base,
    light: mixColor(base, whiteChannel, 0.35),
    dark: mixColor(base, blackChannel, 0.3),
    background: mixColor(base, blackChannel, 0.6),
  };
}

/** Moves each channel of `hexColor` towards `target` by `ratio`. */
function mixColor(hexColor: string, target: number, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16);
    const mixed = Math.round(channel * (1 - ratio) + target * ratio);
    return mixed.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
