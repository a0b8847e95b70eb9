import {Stack} from '../../navigation/Stack';
import {PledgeScreen} from './PledgeScreen';
import {PledgesScreen} from './PledgesScreen';

export const pledgeScreens = (
  <>
    <Stack.Screen name="Pledges" getComponent={() => PledgesScreen} />
    <Stack.Screen name="Pledge" getComponent={() => PledgeScreen} />
  </>
);
