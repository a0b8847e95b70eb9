import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useInvitation} from '../../../api/invitations';
import {useShopCatalog} from '../../../api/shopping';
import {Header} from '../../../components/layout/Header';
import {Screen} from '../../../components/layout/Screen';
import {ScrollContent} from '../../../components/layout/ScrollContent';
import {EmptyState} from '../../../components/states/EmptyState';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {StaleDataBanner} from '../../../components/states/StaleDataBanner';
import type {ScreenProps, StackRoutes} from '../../../navigation/types';
import {Storefront} from './Storefront';

export function ShoppingScreen({route}: ScreenProps<'Shopping'>) {
  return <EventShop {...route.params} />;
}

/** The shop of a personal link, which does not name its event. */
export function InvitationShopScreen({route}: ScreenProps<'InvitationShop'>) {
  const {token} = route.params;
  return (
    <QueryScreen query={useInvitation(token)}>
      {({event}) => <EventShop eventId={event.id} inviteToken={token} />}
    </QueryScreen>
  );
}

function EventShop({eventId, inviteToken}: StackRoutes['Shopping']) {
  const query = useShopCatalog(eventId, inviteToken);
  if (query.error?.status === 404 && !inviteToken) {
    return <PrivateShop />;
  }
  return (
    <QueryScreen query={query}>
      {catalog => (
        <Storefront
          catalog={catalog}
          inviteToken={inviteToken}
          banner={<StaleDataBanner query={query} />}
        />
      )}
    </QueryScreen>
  );
}

function PrivateShop() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <EmptyState
          illustration="guests"
          title={t('shopping.privateTitle')}
          message={t('shopping.privateMessage')}
          action={{label: t('shopping.myInvitations'), onPress: () => navigate('Invitations')}}
        />
      </ScrollContent>
    </Screen>
  );
}
