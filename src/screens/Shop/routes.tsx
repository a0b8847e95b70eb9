import {Stack} from '../../navigation/Stack';
import {AddOrderScreen} from './adding/AddOrderScreen';
import {OrderDetailsScreen} from './details/OrderDetailsScreen';
import {ShopScreen} from './orders/ShopScreen';
import {ProductsScreen} from './products/ProductsScreen';

export const shopScreens = (
  <>
    <Stack.Screen name="Shop" getComponent={() => ShopScreen} />
    <Stack.Screen name="Products" getComponent={() => ProductsScreen} />
    <Stack.Screen name="AddOrder" getComponent={() => AddOrderScreen} />
    <Stack.Screen name="OrderDetails" getComponent={() => OrderDetailsScreen} />
  </>
);
