import {useTranslation} from 'react-i18next';
import {useAddContact} from '../../api/auth';
import type {Schemas} from '../../api/types';
import {showSuccessToast} from '../../components/overlays/Toast';
import type {ScreenProps} from '../../navigation/types';
import {CodeEntry} from '../Auth/CodeEntry';
import {useFreshCode} from '../Auth/useFreshCode';

export function ContactCodeScreen({route, navigation}: ScreenProps<'ContactCode'>) {
  const {t} = useTranslation();
  const addContact = useAddContact();
  const {sendWithFreshCode, freshCodeSheet} = useFreshCode();

  async function verifyCode(verification: Schemas['CodeVerification']) {
    await sendWithFreshCode(() => addContact.mutateAsync(verification));
    showSuccessToast(t('profile.contactAdded'));
    navigation.goBack();
  }

  return (
    <>
      <CodeEntry contact={route.params.contact} verifyCode={verifyCode} />
      {freshCodeSheet}
    </>
  );
}
