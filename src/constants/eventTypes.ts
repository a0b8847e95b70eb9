import Briefcase from 'lucide-react-native/icons/briefcase';
import Cake from 'lucide-react-native/icons/cake';
import Drum from 'lucide-react-native/icons/drum';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Mic from 'lucide-react-native/icons/mic';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {Schemas} from '../api/types';
import type {IconComponent} from './icons';

export const eventTypeIcons: Record<Schemas['EventType'], IconComponent> = {
  wedding: Heart,
  traditional: Drum,
  birthday: Cake,
  religious: Flame,
  conference: Mic,
  corporate: Briefcase,
  community: UsersRound,
  fundraiser: HandHeart,
  other: PartyPopper,
};

export const eventTypes = Object.keys(eventTypeIcons) as Schemas['EventType'][];
