import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {useRemoveCode, useSetCodeArchived, type DiscountCode} from '../../../api/discounts';
import {useEvent} from '../../../api/events';
import {useCopyLink} from '../../../components/buttons/useCopyLink';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {useDevice} from '../../../context/services';

export type StopAction = 'end' | 'delete';

interface CodeActionsSheetProps {
  code: DiscountCode;
  onEdit: () => void;
  onStop: (action: StopAction) => void;
  onClose: () => void;
}

export function CodeActionsSheet({code, onEdit, onStop, onClose}: CodeActionsSheetProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const title = useEvent(code.eventId).data?.title;
  const copyLink = useCopyLink(code.url);
  const setArchived = useSetCodeArchived();
  const isActive = code.status === 'active';
  const isArchived = code.status === 'archived';
  const message = t('discounts.actions.shareMessage', {title, code: code.code, url: code.url});

  return (
    <ActionSheet
      title={code.code}
      actions={[
        isActive && {
          label: t('discounts.actions.share'),
          caption: t('discounts.actions.shareCaption'),
          icon: Share2,
          onPress: () => sharing.shareText(message),
        },
        isActive && {label: t('discounts.actions.copyLink'), icon: Copy, onPress: copyLink},
        {label: t('discounts.form.edit'), icon: Pencil, requiresNetwork: true, onPress: onEdit},
        isArchived && {
          label: t('discounts.actions.reopen'),
          icon: RotateCcw,
          requiresNetwork: true,
          onPress: () => setArchived.mutate({code, isArchived: false}),
        },
        !isArchived && {
          label: t('discounts.actions.end'),
          icon: Ban,
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => onStop('end'),
        },
        code.useCount + code.reservedCount === 0 && {
          label: t('discounts.actions.delete'),
          icon: Trash2,
          isDestructive: true,
          requiresNetwork: true,
          onPress: () => onStop('delete'),
        },
      ]}
      onClose={onClose}
    />
  );
}

interface StopCodeDialogProps {
  code: DiscountCode;
  action: StopAction;
  onClose: () => void;
}

export function StopCodeDialog({code, action, onClose}: StopCodeDialogProps) {
  const {t} = useTranslation();
  const setArchived = useSetCodeArchived();
  const removeCode = useRemoveCode(code);
  const endCode = () => setArchived.mutateAsync({code, isArchived: true});
  return (
    <ConfirmDialog
      title={t(`discounts.${action}.title`, {code: code.code})}
      message={t(`discounts.${action}.message`)}
      confirmLabel={t(`discounts.actions.${action}`)}
      isDestructive
      sendWrite={action === 'end' ? endCode : removeCode.mutateAsync}
      onClose={onClose}
    />
  );
}
