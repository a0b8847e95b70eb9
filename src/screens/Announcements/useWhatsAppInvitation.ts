import {useCreateWhatsAppLink} from '../../api/announcements';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';

/** Returns a function that opens WhatsApp with a guest's personal invitation prefilled. */
export function useWhatsAppInvitation(eventId: string): (guestId: string) => void {
  const {sharing} = useDevice();
  const createLink = useCreateWhatsAppLink(eventId);
  // The callbacks of `mutate` would be dropped when the caller is a sheet that has just closed.
  return guestId =>
    createLink
      .mutateAsync(guestId)
      .then(link => sharing.openUrl(link.url))
      .catch(showErrorToast);
}
