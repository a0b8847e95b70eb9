import {useSignIn} from '../../api/auth';
import type {ScreenProps} from '../../navigation/types';
import {CodeEntry} from './CodeEntry';

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  return <CodeEntry contact={route.params.contact} verifyCode={useSignIn().mutateAsync} />;
}
