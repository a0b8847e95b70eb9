import {Stack} from '../../navigation/Stack';
import {BuyItemScreen} from './giver/BuyItemScreen';
import {ContributeScreen} from './giver/ContributeScreen';
import {GuestRegistryScreen} from './giver/GuestRegistryScreen';
import {RegistryScreen} from './host/RegistryScreen';

export const registryScreens = (
  <>
    <Stack.Screen name="Registry" getComponent={() => RegistryScreen} />
    <Stack.Screen name="GuestRegistry" getComponent={() => GuestRegistryScreen} />
    <Stack.Screen name="Contribute" getComponent={() => ContributeScreen} />
    <Stack.Screen name="BuyItem" getComponent={() => BuyItemScreen} />
  </>
);
