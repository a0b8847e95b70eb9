import {useNavigation} from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {DividedRows} from '../../../components/Divider';
import {IconBadge} from '../../../components/IconBadge';
import {ListRow} from '../../../components/ListRow';

const tiles = [
  {routeName: 'Guests', icon: UsersRound},
  {routeName: 'Tickets', icon: Ticket},
  {routeName: 'SpraySetup', icon: Sparkles},
  {routeName: 'Registry', icon: Gift},
  {routeName: 'Staff', icon: IdCard},
  {routeName: 'Wallet', icon: Wallet},
] as const;

export function DashboardTiles({event}: {event: Schemas['Event']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <DividedRows>
      {tiles.map(({routeName, icon}) => (
        <ListRow
          key={routeName}
          title={t(`dashboard.tiles.${routeName}`)}
          leading={<IconBadge icon={icon} />}
          hasChevron
          onPress={() => navigation.navigate(routeName, {eventId: event.id})}
        />
      ))}
    </DividedRows>
  );
}
