import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gift from 'lucide-react-native/icons/gift';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Utensils from 'lucide-react-native/icons/utensils';
import type {IconComponent} from '../../constants/icons';
import type {SelectableCheckpoint} from '../../db/checkpoint';

export const checkpointIcons: Record<SelectableCheckpoint['kind'], IconComponent> = {
  entry: DoorOpen,
  per_person: Utensils,
  per_party: Gift,
  re_entry: Crown,
  order_collection: ShoppingBag,
};
