import {useCreateWhatsAppLink} from '../../../api/announcements';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useWhatsApp} from '../../../components/whatsApp/useWhatsApp';

/** Returns a function that opens WhatsApp with a guest's personal invitation prefilled. */
export function useWhatsAppInvitation(eventId: string): (guestId: string) => void {
  const {checkInstalled, openChat} = useWhatsApp();
  const createLink = useCreateWhatsAppLink(eventId);
  // The callbacks of `mutate` would be dropped when the caller is a sheet that has just closed.
  return guestId =>
    checkInstalled()
      .then(() => createLink.mutateAsync(guestId))
      .then(link => openChat(link.url))
      .catch(showErrorToast);
}
