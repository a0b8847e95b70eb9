import {Stack} from '../../navigation/Stack';
import {PledgeScreen} from './PledgeScreen';
import {PledgesScreen} from './PledgesScreen';

export const pledgeScreens = (
  <>
    <Stack.Screen name="Pledges" component={PledgesScreen} />
    <Stack.Screen name="Pledge" component={PledgeScreen} />
  </>
);
