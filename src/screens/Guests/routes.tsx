import type {Schemas} from '../../api/types';
import {Stack} from '../../navigation/Stack';
import {ImportGuestsScreen} from './import/ImportGuestsScreen';
import {GuestsScreen} from './list/GuestsScreen';

export type GuestRoutes = {
  Guests: {eventId: string; filter?: Schemas['GuestFilter']};
  ImportGuests: {eventId: string};
};

export const guestScreens = (
  <>
    <Stack.Screen name="Guests" component={GuestsScreen} />
    <Stack.Screen name="ImportGuests" component={ImportGuestsScreen} />
  </>
);
