import {Stack} from '../../navigation/Stack';
import {ImportGuestsScreen} from './import/ImportGuestsScreen';
import {GuestsScreen} from './list/GuestsScreen';

export const guestScreens = (
  <>
    <Stack.Screen name="Guests" component={GuestsScreen} />
    <Stack.Screen name="ImportGuests" component={ImportGuestsScreen} />
  </>
);
