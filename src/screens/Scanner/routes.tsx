import {Stack} from '../../navigation/Stack';
import {GatesScreen} from './gates/GatesScreen';
import {FlaggedOrdersScreen} from './orders/FlaggedOrdersScreen';
import {ScannerScreen} from './ScannerScreen';

export const scannerScreens = (
  <>
    <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
    <Stack.Screen name="Gates" getComponent={() => GatesScreen} />
    <Stack.Screen name="FlaggedOrders" getComponent={() => FlaggedOrdersScreen} />
  </>
);
