import {Stack} from '../../navigation/Stack';
import {BigScreen} from './bigScreen/BigScreen';
import {BoardScreen} from './BoardScreen';

export const boardScreens = (
  <>
    <Stack.Screen name="Board" component={BoardScreen} />
    <Stack.Screen
      name="BigScreen"
      component={BigScreen}
      options={{
        animation: 'fade',
        autoHideHomeIndicator: true,
        navigationBarHidden: true,
        statusBarHidden: true,
      }}
    />
  </>
);
