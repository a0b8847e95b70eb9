import {useTranslation} from 'react-i18next';
import {useSignIn} from '../../api/auth';
import type {ScreenProps} from '../../navigation/types';
import {CodeEntry} from './CodeEntry';

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const {contact} = route.params;
  return (
    <CodeEntry
      contact={contact}
      verifyCode={useSignIn().mutateAsync}
      hint={contact.phone ? t('auth.code.smsHint') : undefined}
    />
  );
}
