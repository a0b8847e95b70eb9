import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api/errors';
import {useDevice} from '../../context/services';

/** WhatsApp and WhatsApp Business both handle it. Info.plist and AndroidManifest.xml declare the scheme. */
const appUrl = 'whatsapp://send';

/** Both functions reject with a message for the user. */
export function useWhatsApp() {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  return {
    /** Call it before marking anything as sent: without the app, a wa.me link opens a web page and succeeds. */
    async checkInstalled(): Promise<void> {
      if (!(await sharing.canOpenUrl(appUrl))) {
        throw new ApiError({code: 'whatsapp_missing', message: t('messages.queue.notInstalled')});
      }
    },
    async openChat(url: string): Promise<void> {
      try {
        await sharing.openUrl(url);
      } catch {
        throw new ApiError({code: 'whatsapp_failed', message: t('messages.queue.notOpened')});
      }
    },
  };
}
