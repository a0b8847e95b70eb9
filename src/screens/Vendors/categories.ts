import Bus from 'lucide-react-native/icons/bus';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Camera from 'lucide-react-native/icons/camera';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Drum from 'lucide-react-native/icons/drum';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Mic from 'lucide-react-native/icons/mic';
import Shield from 'lucide-react-native/icons/shield';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Wine from 'lucide-react-native/icons/wine';
import type {IconComponent} from '../../constants/icons';
import {i18n} from '../../locales/i18n';

const categoryIcons = {
  catering: CookingPot,
  drinks: Wine,
  cake: CakeSlice,
  music: Drum,
  mc: Mic,
  decor: Flower2,
  photos: Camera,
  beauty: Sparkles,
  security: Shield,
  transport: Bus,
};

/** The categories that the form offers. A host can also type any other. */
export const suggestedCategories = Object.entries(categoryIcons).map(([key, icon]) => ({
  name: i18n.t(`vendors.categories.${key as keyof typeof categoryIcons}`),
  icon,
}));

export function getCategoryIcon(category: string): IconComponent {
  return suggestedCategories.find(({name}) => name === category)?.icon ?? Store;
}
