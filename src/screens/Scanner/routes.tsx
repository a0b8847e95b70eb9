import {Stack} from '../../navigation/Stack';
import {GatesScreen} from './gates/GatesScreen';
import {ScannerScreen} from './ScannerScreen';

export const scannerScreens = (
  <>
    <Stack.Screen name="Scanner" component={ScannerScreen} />
    <Stack.Screen name="Gates" component={GatesScreen} />
  </>
);
