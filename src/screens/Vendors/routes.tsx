import type {Schemas} from '../../api/types';
import {Stack} from '../../navigation/Stack';
import {VendorsScreen} from './VendorsScreen';

export type VendorRoutes = {
  Vendors: {eventId: string; filter?: Schemas['VendorFilter']};
};

export const vendorScreens = <Stack.Screen name="Vendors" component={VendorsScreen} />;
