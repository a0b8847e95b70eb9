import {Stack} from '../../navigation/Stack';
import {HandoverScreen} from './HandoverScreen';
import {ReceivedOfferScreen} from './ReceivedOfferScreen';

export const handoverScreens = (
  <>
    <Stack.Screen name="Handover" component={HandoverScreen} />
    <Stack.Screen name="ReceivedOffer" component={ReceivedOfferScreen} />
  </>
);
