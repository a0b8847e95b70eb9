import {Stack} from '../../navigation/Stack';
import {DeliveriesScreen} from './DeliveriesScreen';

export const deliveryScreens = (
  <Stack.Screen name="Deliveries" getComponent={() => DeliveriesScreen} />
);
