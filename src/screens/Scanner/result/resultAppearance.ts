import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {ScanResult} from '../../../sync/scanResult';

export type ShownResult = ScanResult | {kind: 'not_saved'} | {kind: 'foreign_link'};

const green = {
  icon: Check,
  background: 'successStrong',
  foreground: 'textPrimary',
  pulseCount: 1,
} as const;
const amber = {
  icon: Clock,
  background: 'warningStrong',
  foreground: 'textPrimary',
  pulseCount: 2,
} as const;
const red = {icon: X, background: 'errorStrong', foreground: 'textOnDark', pulseCount: 3} as const;

export const resultAppearances = {
  admitted: green,
  duplicate: amber,
  revoked: red,
  not_eligible: red,
  closed: red,
  invalid: red,
  not_saved: red,
  foreign_link: red,
} satisfies Record<ShownResult['kind'], unknown>;
