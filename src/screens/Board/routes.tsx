import {Stack} from '../../navigation/Stack';
import {BigScreen} from './bigScreen/BigScreen';
import {BoardScreen} from './BoardScreen';

export const boardScreens = (
  <>
    <Stack.Screen name="Board" getComponent={() => BoardScreen} />
    <Stack.Screen
      name="BigScreen"
      getComponent={() => BigScreen}
      options={{
        animation: 'fade',
        autoHideHomeIndicator: true,
        navigationBarHidden: true,
        statusBarHidden: true,
      }}
    />
  </>
);
