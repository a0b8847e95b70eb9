import type {Schemas} from '../../api/types';
import {Stack} from '../../navigation/Stack';
import {ContactCodeScreen} from './ContactCodeScreen';

export type ProfileRoutes = {
  ContactCode: {contact: Schemas['Contact']};
};

export const profileScreens = <Stack.Screen name="ContactCode" component={ContactCodeScreen} />;
