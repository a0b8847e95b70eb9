import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type {CollectionResult} from '../../../sync/collectionResult';
import type {ScanResult} from '../../../sync/scanResult';

/** A code that was read but not decided. */
export type Failure = {kind: 'not_saved' | 'foreign_link'};
export type ShownResult = ScanResult | Failure;
export type ShownOrderResult = CollectionResult | Failure;
export type ResultKind = (ShownResult | ShownOrderResult)['kind'];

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
  order_code: red,
  handed_over: green,
  collectable: amber,
  collected: amber,
  owing: amber,
  unlisted: amber,
  cancelled: red,
  replaced: red,
  gate_pass: red,
  closed: red,
  invalid: red,
  not_saved: red,
  foreign_link: red,
} satisfies Record<ResultKind, unknown>;
