import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/states/EmptyState';

export function NoEventsState() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="event"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={{
        label: t('home.createEvent'),
        icon: Plus,
        requiresNetwork: true,
        onPress: () => navigation.navigate('CreateEvent'),
      }}
    />
  );
}
