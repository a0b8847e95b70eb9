import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';

export function useCopyAddress(venue: string): () => void {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  return () => {
    sharing.copyText(venue);
    showSuccessToast(t('invitations.addressCopied'));
  };
}
