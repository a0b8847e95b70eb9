import {Stack} from '../../navigation/Stack';
import {EnterNameScreen} from './EnterNameScreen';
import {SignInCodeScreen} from './SignInCodeScreen';
import {SignInScreen} from './SignInScreen';

export const signInScreens = (
  <>
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen name="SignInCode" getComponent={() => SignInCodeScreen} />
  </>
);

export const nameScreen = <Stack.Screen name="EnterName" getComponent={() => EnterNameScreen} />;
