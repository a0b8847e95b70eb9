import {Stack} from '../../navigation/Stack';
import {ImportGuestsScreen} from './import/ImportGuestsScreen';
import {GuestsScreen} from './list/GuestsScreen';

export const guestScreens = (
  <>
    <Stack.Screen name="Guests" getComponent={() => GuestsScreen} />
    <Stack.Screen name="ImportGuests" getComponent={() => ImportGuestsScreen} />
  </>
);
