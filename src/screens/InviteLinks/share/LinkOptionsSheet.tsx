import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {isActionAllowed} from '../../../api/eventActions';
import {ActionSheet, type SheetAction} from '../../../components/overlays/ActionSheet';
import {getLinkName, getLinkStatus, isTakingReplies} from './linkLabels';
import type {LinkProps} from './linkProps';
import {useLinkActions} from './useLinkActions';

export function LinkOptionsSheet({
  event,
  link,
  onOpenOverlay,
  onClose,
}: LinkProps & {onClose: () => void}) {
  const {t} = useTranslation();
  const actions = useLinkActions(link);

  // The screen itself has the other ways to share the main link.
  const mainSharingActions: SheetAction[] = [
    {label: t('inviteLinks.actions.otherApps'), icon: Share2, onPress: actions.shareText},
  ];
  const groupSharingActions: SheetAction[] = [
    {label: t('inviteLinks.actions.whatsApp'), icon: MessageCircle, onPress: actions.openWhatsApp},
    {label: t('inviteLinks.actions.copy'), icon: Copy, onPress: actions.copyLink},
    {
      label: t('inviteLinks.actions.qrCode'),
      icon: QrCode,
      onPress: () => onOpenOverlay('qrCode', link),
    },
    {
      label: t('inviteLinks.actions.story'),
      icon: Smartphone,
      requiresNetwork: true,
      onPress: actions.shareStory,
    },
  ];
  const sharingActions = link.isMain ? mainSharingActions : groupSharingActions;
  const canEdit = isActionAllowed(event, 'edit');

  return (
    <ActionSheet
      title={getLinkName(link)}
      actions={[
        ...(isTakingReplies(getLinkStatus(link, event)) ? sharingActions : []),
        canEdit &&
          !link.isMain && {
            label: t('inviteLinks.actions.edit'),
            icon: Pencil,
            requiresNetwork: true,
            onPress: () => onOpenOverlay('edit', link),
          },
        canEdit && {
          label: t(link.isClosed ? 'inviteLinks.actions.reopen' : 'inviteLinks.actions.close'),
          caption: link.isClosed ? undefined : t('inviteLinks.actions.closeHint'),
          icon: link.isClosed ? LockOpen : Lock,
          requiresNetwork: true,
          onPress: () => actions.setClosed(!link.isClosed),
        },
        {
          label: t('inviteLinks.actions.replace'),
          caption: t('inviteLinks.actions.replaceHint'),
          icon: RefreshCw,
          requiresNetwork: true,
          onPress: () => onOpenOverlay('replace', link),
        },
        !link.isMain && {
          label: t('inviteLinks.actions.remove'),
          icon: Trash,
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => onOpenOverlay('remove', link),
        },
      ]}
      onClose={onClose}
    />
  );
}
