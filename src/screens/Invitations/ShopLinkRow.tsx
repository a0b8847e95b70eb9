import {useNavigation} from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useTranslation} from 'react-i18next';
import type {StackRoutes} from '../../navigation/types';
import {ThemedRow} from './ThemedRow';

export function ShopLinkRow({eventId, inviteToken}: StackRoutes['Shopping']) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <ThemedRow
      icon={ShoppingBag}
      title={t('shopping.title')}
      caption={t('shopping.linkCaption')}
      onPress={() => navigate('Shopping', {eventId, inviteToken})}
    />
  );
}
