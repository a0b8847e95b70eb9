import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useExportGuests} from '../../../api/guests';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';
import {buildCsvFile} from '../../../utils/csv';
import type {GuestOverlay} from './guestOverlay';

interface ListOptionsSheetProps {
  eventId: string;
  onSelect: () => void;
  onOpen: (overlay: GuestOverlay) => void;
  onClose: () => void;
}

export function ListOptionsSheet({eventId, onSelect, onOpen, onClose}: ListOptionsSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useDevice();
  const exportGuests = useExportGuests(eventId);

  function shareExport() {
    exportGuests
      .mutateAsync()
      .then(text => sharing.shareFile(buildCsvFile('guests.csv', text)))
      .catch(showErrorToast);
  }

  const actions = [
    {
      label: t('guests.options.select'),
      caption: t('guests.options.selectCaption'),
      icon: ListChecks,
      onPress: onSelect,
    },
    {
      label: t('guests.options.import'),
      caption: t('guests.options.importCaption'),
      icon: FileUp,
      onPress: () => navigation.navigate('ImportGuests', {eventId}),
    },
    {
      label: t('guests.options.announce'),
      icon: Megaphone,
      onPress: () => navigation.navigate('Announcement', {eventId}),
    },
    {label: t('guests.options.print'), icon: Printer, onPress: () => onOpen({name: 'print'})},
    {label: t('guests.options.export'), icon: Share, onPress: shareExport},
  ];
  return (
    <ActionSheet
      title={t('guests.options.title')}
      actions={actions.map(action => ({...action, requiresNetwork: true}))}
      onClose={onClose}
    />
  );
}
