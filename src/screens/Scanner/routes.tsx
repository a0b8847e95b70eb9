import {Stack} from '../../navigation/Stack';
import {GatesScreen} from './gates/GatesScreen';
import {ScannerScreen} from './ScannerScreen';

export const scannerScreens = (
  <>
    <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
    <Stack.Screen name="Gates" getComponent={() => GatesScreen} />
  </>
);
