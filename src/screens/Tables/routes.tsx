import {Stack} from '../../navigation/Stack';
import {TablesScreen} from './TablesScreen';
import {UnseatedGuestsScreen} from './UnseatedGuestsScreen';

export const tableScreens = (
  <>
    <Stack.Screen name="Tables" component={TablesScreen} />
    <Stack.Screen name="UnseatedGuests" component={UnseatedGuestsScreen} />
  </>
);
