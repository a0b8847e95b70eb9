import {useTranslation} from 'react-i18next';
import {showSuccessToast} from '../overlays/Toast';
import {useDevice} from '../../context/services';

export function useCopyLink(url: string): () => void {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  return () => {
    sharing.copyText(url);
    showSuccessToast(t('common.linkCopied'));
  };
}
