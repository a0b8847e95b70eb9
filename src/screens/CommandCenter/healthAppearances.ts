import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const healthAppearances = {
  green: {tone: 'success', icon: ShieldCheck},
  amber: {tone: 'warning', icon: TriangleAlert},
  red: {tone: 'error', icon: OctagonAlert},
} as const;
