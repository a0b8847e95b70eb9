import type {Schemas} from '../api/types';
import {useSession, useUshers} from '../context/services';
import {nameScreen, signInScreens} from '../screens/Auth/routes';
import {analyticsScreens} from '../screens/Analytics/routes';
import {boardScreens} from '../screens/Board/routes';
import {checkoutScreens} from '../screens/Checkout/routes';
import {commandCenterScreens} from '../screens/CommandCenter/routes';
import {deliveryScreens} from '../screens/Deliveries/routes';
import {discoverScreens} from '../screens/Discover/routes';
import {eventScreens} from '../screens/Events/routes';
import {giftBookScreens} from '../screens/GiftBook/routes';
import {guestScreens} from '../screens/Guests/routes';
import {handoverScreens} from '../screens/Handover/routes';
import {homeScreens} from '../screens/Home/routes';
import {invitationScreens} from '../screens/Invitations/routes';
import {inviteLinkScreens, signedOutInviteLinkScreens} from '../screens/InviteLinks/routes';
import {messageScreens} from '../screens/Messages/routes';
import {pledgeScreens} from '../screens/Pledges/routes';
import {profileScreens} from '../screens/Profile/routes';
import {questionScreens} from '../screens/Questions/routes';
import {registryScreens} from '../screens/Registry/routes';
import {roundScreens} from '../screens/Rounds/routes';
import {scannerScreens} from '../screens/Scanner/routes';
import {sessionScreens} from '../screens/Sessions/routes';
import {shopScreens} from '../screens/Shop/routes';
import {shoppingScreens, signedOutOrderScreen} from '../screens/Shopping/routes';
import {sprayScreens} from '../screens/Spray/routes';
import {staffScreens} from '../screens/Staff/routes';
import {tableScreens} from '../screens/Tables/routes';
import {thankYouScreens} from '../screens/ThankYous/routes';
import {ticketScreens} from '../screens/Tickets/routes';
import {addUsherScreen, gateCodeScreens, renderUsherScreen} from '../screens/Ushers/routes';
import {vendorScreens} from '../screens/Vendors/routes';
import {walletScreens} from '../screens/Wallet/routes';
import {renderScreenLayout, renderStackLayout} from './openEvent';
import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {addUsherScreen}
    {analyticsScreens}
    {boardScreens}
    {checkoutScreens}
    {commandCenterScreens}
    {deliveryScreens}
    {discoverScreens}
    {eventScreens}
    {giftBookScreens}
    {thankYouScreens}
    {guestScreens}
    {handoverScreens}
    {homeScreens}
    {invitationScreens}
    {inviteLinkScreens}
    {messageScreens}
    {profileScreens}
    {questionScreens}
    {registryScreens}
    {roundScreens}
    {pledgeScreens}
    {scannerScreens}
    {sessionScreens}
    {shopScreens}
    {shoppingScreens}
    {sprayScreens}
    {staffScreens}
    {tableScreens}
    {ticketScreens}
    {vendorScreens}
    {walletScreens}
  </>
);

function renderAccountScreens(user: Schemas['User'] | undefined) {
  if (user) {
    return user.displayName ? signedInScreens : nameScreen;
  }
  return (
    <>
      {signInScreens}
      {signedOutInviteLinkScreens}
      {signedOutOrderScreen}
    </>
  );
}

export function RootNavigator() {
  const user = useSession(state => state.session?.user);
  const usher = useUshers(state => state.usher);
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, statusBarStyle: 'dark'}}
      layout={renderStackLayout}
      screenLayout={renderScreenLayout}>
      {usher ? renderUsherScreen(usher) : renderAccountScreens(user)}
      {gateCodeScreens}
    </Stack.Navigator>
  );
}
