import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gift from 'lucide-react-native/icons/gift';
import Utensils from 'lucide-react-native/icons/utensils';
import type {Schemas} from '../../api/types';
import type {IconComponent} from '../../constants/icons';

export const checkpointIcons: Record<Schemas['CheckpointKind'], IconComponent> = {
  entry: DoorOpen,
  per_person: Utensils,
  per_party: Gift,
  re_entry: Crown,
};
