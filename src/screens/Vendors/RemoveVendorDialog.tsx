import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useRemoveVendor} from '../../api/vendors';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';

export function RemoveVendorDialog({
  vendor,
  onClose,
}: {
  vendor: Schemas['Vendor'];
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const removeVendor = useRemoveVendor(vendor.eventId, vendor.id);
  return (
    <ConfirmDialog
      title={t('vendors.removeTitle', {name: vendor.name})}
      message={t('vendors.removeMessage')}
      confirmLabel={t('common.remove')}
      isDestructive
      sendWrite={removeVendor.mutateAsync}
      onClose={onClose}
    />
  );
}
