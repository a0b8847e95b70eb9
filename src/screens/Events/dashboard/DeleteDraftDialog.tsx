import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDeleteDraft} from '../../../api/events';
import type {Schemas} from '../../../api/types';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';
import {showErrorToast, showSuccessToast} from '../../../components/overlays/Toast';

interface DeleteDraftDialogProps {
  event: Schemas['Event'];
  onClose: () => void;
}

export function DeleteDraftDialog({event, onClose}: DeleteDraftDialogProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteDraft(event.id);

  /** The dashboard closes first, because it would show the deleted event as an error. */
  function leaveAndDelete() {
    navigation.goBack();
    deleteDraft
      .mutateAsync()
      .then(() => showSuccessToast(t('events.deleteDraft.done')), showErrorToast);
  }

  return (
    <ConfirmDialog
      title={t('events.deleteDraft.title')}
      message={t('events.deleteDraft.message', {title: event.title})}
      confirmLabel={t('events.deleteDraft.confirm')}
      isDestructive
      onConfirmed={leaveAndDelete}
      onClose={onClose}
    />
  );
}
