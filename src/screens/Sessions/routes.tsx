import {Stack} from '../../navigation/Stack';
import {SessionsScreen} from './SessionsScreen';

export const sessionScreens = <Stack.Screen name="Sessions" getComponent={() => SessionsScreen} />;
