import BookUser from 'lucide-react-native/icons/book-user';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Notice} from '../../../components/indicators/Notice';
import {TextButton} from '../../../components/buttons/TextButton';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';
import type {PickedContact} from '../../../device/types';
import {AddGuestSheet} from '../sheets/AddGuestSheet';

/** Below this width the icons would push the two buttons onto separate lines. */
const minWidthForIcons = 360;

export function AddGuestButtons({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const {permissions, pickers} = useDevice();
  const hasRoomForIcons = useWindowDimensions().width >= minWidthForIcons;
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [openSheet, setOpenSheet] = useState<{contact?: PickedContact}>();

  async function pickContact() {
    try {
      const isGranted = await permissions.requestPermission('contacts');
      setIsPermissionDenied(!isGranted);
      const contact = isGranted && (await pickers.pickContact());
      if (contact) {
        setOpenSheet({contact});
      }
    } catch (error) {
      showErrorToast(error);
    }
  }

  function openSettings() {
    setIsPermissionDenied(false);
    permissions.openSettings().catch(showErrorToast);
  }

  return (
    <>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon={BookUser}
          title={t('guests.contacts.deniedTitle')}
          message={t('guests.contacts.deniedMessage')}
          trailing={
            <TextButton
              label={t('guests.contacts.openSettings')}
              color="warning"
              onPress={openSettings}
            />
          }
        />
      )}
      <ButtonRow>
        {!isPermissionDenied && (
          <Button
            label={t('guests.fromContacts')}
            icon={hasRoomForIcons ? BookUser : undefined}
            variant="outline"
            requiresNetwork
            onPress={pickContact}
          />
        )}
        <Button
          label={t('guests.add')}
          icon={hasRoomForIcons ? UserRoundPlus : undefined}
          requiresNetwork
          onPress={() => setOpenSheet({})}
        />
      </ButtonRow>
      {openSheet && (
        <AddGuestSheet
          eventId={eventId}
          contact={openSheet.contact}
          onAdded={openSheet.contact && pickContact}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
