import BookUser from 'lucide-react-native/icons/book-user';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {useContactPicker} from '../../../components/inputs/useContactPicker';
import type {PickedContact} from '../../../device/types';
import {AddGuestSheet} from '../sheets/AddGuestSheet';

/** Below this width the icons would push the two buttons onto separate lines. */
const minWidthForIcons = 360;

export function AddGuestButtons({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const hasRoomForIcons = useWindowDimensions().width >= minWidthForIcons;
  const [openSheet, setOpenSheet] = useState<{contact?: PickedContact}>();
  const {pickContact, deniedNotice} = useContactPicker(
    t('guests.contacts.deniedMessage'),
    contact => setOpenSheet({contact}),
  );

  return (
    <>
      {deniedNotice}
      <ButtonRow>
        {!deniedNotice && (
          <Button
            label={t('common.contact.fromContacts')}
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
