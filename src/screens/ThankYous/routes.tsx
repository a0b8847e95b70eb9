import {Stack} from '../../navigation/Stack';
import {GiversScreen} from './GiversScreen';
import {ThankYousScreen} from './ThankYousScreen';

export const thankYouScreens = (
  <>
    <Stack.Screen name="ThankYous" getComponent={() => ThankYousScreen} />
    <Stack.Screen name="Givers" getComponent={() => GiversScreen} />
  </>
);
