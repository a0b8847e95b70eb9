import type Check from 'lucide-react-native/icons/check';

export type IconComponent = typeof Check;
