import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/layout/Card';
import {DividedRows} from '../../components/layout/Divider';
import {IconBadge} from '../../components/graphics/IconBadge';
import {ListRow} from '../../components/lists/ListRow';
import {useHelpActions} from './useHelpActions';

export function HelpCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const actions = [
    ...useHelpActions(['supportUrl', 'termsUrl', 'privacyUrl']),
    {
      label: t('safety.blockedHosts'),
      icon: Ban,
      onPress: () => navigation.navigate('BlockedHosts'),
    },
  ];
  return (
    <Card hasRows>
      <DividedRows>
        {actions.map(({label, icon, onPress}) => (
          <ListRow
            key={label}
            title={label}
            leading={<IconBadge icon={icon} size={36} />}
            hasChevron
            onPress={onPress}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
