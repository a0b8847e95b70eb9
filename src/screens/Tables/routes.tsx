import {Stack} from '../../navigation/Stack';
import {TablesScreen} from './TablesScreen';
import {UnseatedGuestsScreen} from './UnseatedGuestsScreen';

export const tableScreens = (
  <>
    <Stack.Screen name="Tables" getComponent={() => TablesScreen} />
    <Stack.Screen name="UnseatedGuests" getComponent={() => UnseatedGuestsScreen} />
  </>
);
