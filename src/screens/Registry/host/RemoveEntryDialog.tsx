import {useTranslation} from 'react-i18next';
import {getEntryName, useRemoveEntry, type RegistryEntry} from '../../../api/registry';
import {ConfirmDialog} from '../../../components/overlays/ConfirmDialog';

export function RemoveEntryDialog({entry, onClose}: {entry: RegistryEntry; onClose: () => void}) {
  const {t} = useTranslation();
  const removeEntry = useRemoveEntry(entry);
  return (
    <ConfirmDialog
      title={t('registry.removeTitle', {name: getEntryName(entry)})}
      message={t('registry.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeEntry.mutateAsync}
      onClose={onClose}
    />
  );
}
