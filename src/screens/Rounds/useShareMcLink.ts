import {useTranslation} from 'react-i18next';
import {useEvent} from '../../api/events';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';

export function useShareMcLink(eventId: string): (url: string) => void {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const title = useEvent(eventId).data?.title;
  return url => {
    sharing.shareText(t('rounds.mc.shareMessage', {title, url})).catch(showErrorToast);
  };
}
