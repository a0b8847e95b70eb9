import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {useHostContact} from '../../../api/staff';
import {Button} from '../../../components/buttons/Button';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';

/** Renders nothing for the host, and when the host has no phone number. */
export function CallHostButton({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const phone = useHostContact(eventId).data?.phone;
  if (!phone) {
    return null;
  }
  return (
    <Button
      label={t('ushers.callHost')}
      icon={Phone}
      variant="outline"
      onPress={() => sharing.openUrl(`tel:${phone}`).catch(showErrorToast)}
    />
  );
}
