import {Stack} from '../../navigation/Stack';
import {BuyerOrderScreen} from './order/BuyerOrderScreen';
import {SignedOutOrderScreen} from './order/SignedOutOrderScreen';
import {InvitationShopScreen, ShoppingScreen} from './shop/ShoppingScreen';

export const shoppingScreens = (
  <>
    <Stack.Screen name="Shopping" getComponent={() => ShoppingScreen} />
    <Stack.Screen name="InvitationShop" getComponent={() => InvitationShopScreen} />
    <Stack.Screen name="BuyerOrder" getComponent={() => BuyerOrderScreen} />
  </>
);

export const signedOutOrderScreen = (
  <Stack.Screen name="SignedOutOrder" getComponent={() => SignedOutOrderScreen} />
);
