import {Stack} from '../../navigation/Stack';
import {EnterNameScreen} from './EnterNameScreen';
import {SignInCodeScreen} from './SignInCodeScreen';
import {SignInScreen} from './SignInScreen';

export const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const nameScreen = <Stack.Screen name="EnterName" component={EnterNameScreen} />;
