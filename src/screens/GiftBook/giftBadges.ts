import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Landmark from 'lucide-react-native/icons/landmark';
import Signature from 'lucide-react-native/icons/signature';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {Schemas} from '../../api/types';
import type {Tone} from '../../constants/colors';
import type {IconComponent} from '../../constants/icons';

export const methodIcons: Record<Schemas['GiftMethod'], IconComponent> = {
  checkout: HandHeart,
  bank_transfer: Landmark,
  cash: Banknote,
  transfer: Landmark,
  cheque: Signature,
  item: Gift,
};

export function getGiftBadge(
  {status, hidden, kind, method}: Schemas['Gift'],
  giftStyle: Schemas['GiftStyle'],
): {icon: IconComponent; tone: Tone} {
  if (status === 'voided' || status === 'refunded') {
    return {icon: status === 'voided' ? Ban : Undo2, tone: 'neutral'};
  }
  if (hidden) {
    return {icon: EyeOff, tone: 'neutral'};
  }
  if (status === 'recorded') {
    return {icon: methodIcons[method], tone: method === 'item' ? 'info' : 'success'};
  }
  if (kind === 'spray' && giftStyle === 'festive') {
    return {icon: Sparkles, tone: 'brand'};
  }
  return {icon: kind === 'registry' ? Gift : methodIcons[method], tone: 'brand'};
}
