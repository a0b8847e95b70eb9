import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {useSetVendorArrival} from '../../api/vendors';
import {ActionRows, type SheetAction} from '../../components/overlays/ActionSheet';
import {Sheet} from '../../components/overlays/Sheet';
import {useOverlay} from '../../components/overlays/useOverlay';
import {Text} from '../../components/text/Text';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import {formatRecentTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

interface VendorActionSheetProps {
  vendor: Schemas['Vendor'];
  canManage: boolean;
  onOpen: (overlayName: 'edit' | 'remove') => void;
  onClose: () => void;
}

export function VendorActionSheet({vendor, canManage, onOpen, onClose}: VendorActionSheetProps) {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const overlay = useOverlay(onClose);
  const setArrival = useSetVendorArrival(vendor.eventId, vendor.id);
  const {phone, arrivedAt} = vendor;

  const arrivalAction: SheetAction = {
    label: t(arrivedAt ? 'vendors.undoArrival' : 'vendors.markArrived'),
    caption: arrivedAt && t('vendors.arrivedAt', {time: formatRecentTime(arrivedAt)}),
    icon: arrivedAt ? Undo2 : MapPinCheck,
    requiresNetwork: true,
    onPress: () => setArrival.mutate(!arrivedAt),
  };
  return (
    <Sheet overlay={overlay} title={vendor.name}>
      <Text color="textSecondary" selectable>
        {joinDetails(vendor.category, vendor.assignment, vendor.contact)}
      </Text>
      <ActionRows
        overlay={overlay}
        actions={[
          phone !== undefined && {
            label: t('vendors.call'),
            icon: Phone,
            onPress: () => sharing.openUrl(`tel:${phone}`).catch(showErrorToast),
          },
          arrivalAction,
          canManage && {
            label: t('vendors.edit'),
            icon: Pencil,
            requiresNetwork: true,
            onPress: () => onOpen('edit'),
          },
          canManage && {
            label: t('vendors.remove'),
            icon: Trash,
            isDestructive: true,
            requiresNetwork: true,
            onPress: () => onOpen('remove'),
          },
        ]}
      />
    </Sheet>
  );
}
