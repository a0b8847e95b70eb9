import {Stack} from '../../navigation/Stack';
import {VendorsScreen} from './VendorsScreen';

export const vendorScreens = <Stack.Screen name="Vendors" getComponent={() => VendorsScreen} />;
