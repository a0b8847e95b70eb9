import {useNavigation} from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import FileUp from 'lucide-react-native/icons/file-up';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import UsersRound from 'lucide-react-native/icons/users-round';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useTranslation} from 'react-i18next';
import {useExportGuests, useGuestGroups, type GuestSegment} from '../../../api/guests';
import {useSubEventSummaries} from '../../../api/subEvents';
import {ActionSheet} from '../../../components/overlays/ActionSheet';
import {showErrorToast} from '../../../components/overlays/Toast';
import {useDevice} from '../../../context/services';
import {buildCsvFile} from '../../../utils/csv';
import {describeSegment} from '../guestLabels';
import type {GuestOverlay} from './guestOverlay';

interface ListOptionsSheetProps {
  eventId: string;
  segment: GuestSegment;
  onSelect: () => void;
  onOpen: (overlay: GuestOverlay) => void;
  onClose: () => void;
}

export function ListOptionsSheet({
  eventId,
  segment,
  onSelect,
  onOpen,
  onClose,
}: ListOptionsSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sharing} = useDevice();
  const exportGuests = useExportGuests(eventId, segment);
  const hasGroups = Boolean(useGuestGroups(eventId).data?.groups.length);
  const caption = describeSegment(segment, useSubEventSummaries(eventId));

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
      label: t('tables.title'),
      icon: Armchair,
      requiresNetwork: false,
      onPress: () => navigation.navigate('Tables', {eventId}),
    },
    {
      label: t('questions.title'),
      caption: t('questions.menuCaption'),
      icon: ClipboardList,
      requiresNetwork: false,
      onPress: () => navigation.navigate('Questions', {eventId}),
    },
    hasGroups && {
      label: t('guests.options.groups'),
      icon: UsersRound,
      onPress: () => onOpen({name: 'groups'}),
    },
    {
      label: t('guests.options.announce'),
      caption,
      icon: Megaphone,
      onPress: () => navigation.navigate('Announcement', {eventId, segment}),
    },
    {
      label: t('guests.options.print'),
      caption,
      icon: IdCard,
      onPress: () => onOpen({name: 'print'}),
    },
    {
      label: t('tables.print.title'),
      caption,
      icon: Printer,
      onPress: () => onOpen({name: 'printList'}),
    },
    {label: t('guests.options.export'), caption, icon: Share, onPress: shareExport},
  ];
  return (
    <ActionSheet
      title={t('guests.options.title')}
      actions={actions.map(action => action && {requiresNetwork: true, ...action})}
      onClose={onClose}
    />
  );
}
