import BookUser from 'lucide-react-native/icons/book-user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/services';
import type {PickedContact} from '../../device/types';
import {TextButton} from '../buttons/TextButton';
import {Notice} from '../indicators/Notice';
import {showErrorToast} from '../overlays/Toast';

/** `deniedNotice` is an element while the contacts permission is denied, and otherwise false. */
export function useContactPicker(
  deniedMessage: string,
  onPicked: (contact: PickedContact) => void,
) {
  const {t} = useTranslation();
  const {permissions, pickers} = useDevice();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickContact() {
    try {
      const isGranted = await permissions.requestPermission('contacts');
      setIsPermissionDenied(!isGranted);
      const contact = isGranted && (await pickers.pickContact());
      if (contact) {
        onPicked(contact);
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  function openSettings() {
    setIsPermissionDenied(false);
    permissions.openSettings().catch(showErrorToast);
  }

  const deniedNotice = isPermissionDenied && (
    <Notice
      tone="warning"
      icon={BookUser}
      title={t('common.contact.deniedTitle')}
      message={deniedMessage}
      trailing={
        <TextButton
          label={t('common.contact.openSettings')}
          color="warning"
          onPress={openSettings}
        />
      }
    />
  );
  return {pickContact, deniedNotice};
}
