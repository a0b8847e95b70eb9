import {Stack} from '../../navigation/Stack';
import {HandoverScreen} from './HandoverScreen';
import {ReceivedOfferScreen} from './ReceivedOfferScreen';

export const handoverScreens = (
  <>
    <Stack.Screen name="Handover" getComponent={() => HandoverScreen} />
    <Stack.Screen name="ReceivedOffer" getComponent={() => ReceivedOfferScreen} />
  </>
);
