import Music from 'lucide-react-native/icons/music';
import Users from 'lucide-react-native/icons/users';

export const roundIconsByGiftStyle = {festive: Music, calm: Users};
