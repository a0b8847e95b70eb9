import {Stack} from '../../navigation/Stack';
import {BuyItemScreen} from './giver/BuyItemScreen';
import {ContributeScreen} from './giver/ContributeScreen';
import {GuestRegistryScreen} from './giver/GuestRegistryScreen';
import {RegistryScreen} from './host/RegistryScreen';

export const registryScreens = (
  <>
    <Stack.Screen name="Registry" component={RegistryScreen} />
    <Stack.Screen name="GuestRegistry" component={GuestRegistryScreen} />
    <Stack.Screen name="Contribute" component={ContributeScreen} />
    <Stack.Screen name="BuyItem" component={BuyItemScreen} />
  </>
);
