import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {fetchStoryPicture, useUpdateInviteLink} from '../../../api/inviteLinks';
import type {Schemas} from '../../../api/types';
import {useCopyLink} from '../../../components/buttons/useCopyLink';
import {showErrorToast, showSuccessToast} from '../../../components/overlays/Toast';
import {useApiClient, useDevice} from '../../../context/services';

/** The actions on a link that need no sheet or dialog. Each also finishes after its caller has unmounted. */
export function useLinkActions(link: Schemas['InviteLink']) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const updateLink = useUpdateInviteLink(link);
  const copyLink = useCopyLink(link.url);
  const api = useApiClient();
  const [isLoadingStory, setIsLoadingStory] = useState(false);

  function shareStory() {
    setIsLoadingStory(true);
    fetchStoryPicture(api, link)
      .finally(() => setIsLoadingStory(false))
      .then(({base64}) => sharing.shareImage({name: 'invitation.jpg', base64}))
      .catch(showErrorToast);
  }

  function setClosed(isClosed: boolean) {
    updateLink
      .mutateAsync({isClosed})
      .then(() => showSuccessToast(t(isClosed ? 'inviteLinks.closed' : 'inviteLinks.reopened')))
      .catch(showErrorToast);
  }

  return {
    copyLink,
    openWhatsApp: () => sharing.openUrl(link.whatsAppUrl).catch(showErrorToast),
    shareText: () => sharing.shareText(link.shareText).catch(showErrorToast),
    shareStory,
    isLoadingStory,
    setClosed,
    isUpdating: updateLink.isPending,
  };
}
