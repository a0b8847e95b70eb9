import type {Schemas} from '../../api/types';
import {Stack} from '../../navigation/Stack';
import {EnterNameScreen} from './EnterNameScreen';
import {SignInCodeScreen} from './SignInCodeScreen';
import {SignInScreen} from './SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: {contact: Schemas['Contact']};
  EnterName: undefined;
};

export const signInScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const nameScreen = <Stack.Screen name="EnterName" component={EnterNameScreen} />;
