import Armchair from 'lucide-react-native/icons/armchair';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import type {GuestSegment} from '../../api/guests';
import {useSignGuestListLink} from '../../api/seating';
import {useSubEventSummaries} from '../../api/subEvents';
import type {Schemas} from '../../api/types';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {showErrorToast} from '../../components/overlays/Toast';
import {useDevice} from '../../context/services';
import {describeSegment} from '../Guests/guestLabels';

const lists = [
  {order: 'name', icon: ListChecks},
  {order: 'table', icon: Armchair},
] as const;

interface PrintListSheetProps {
  eventId: string;
  segment?: GuestSegment;
  onClose: () => void;
}

export function PrintListSheet({eventId, segment = {}, onClose}: PrintListSheetProps) {
  const {t} = useTranslation();
  const subEvents = useSubEventSummaries(eventId);
  const {sharing} = useDevice();
  const signLink = useSignGuestListLink(eventId);

  function openList(order: Schemas['PrintedListOrder']) {
    signLink
      .mutateAsync({order, ...segment})
      .then(link => sharing.openUrl(link.url))
      .catch(showErrorToast);
  }

  const actions = lists.map(({order, icon}) => ({
    label: t(`tables.print.${order}`),
    caption: describeSegment(segment, subEvents) || t(`tables.print.${order}Caption`),
    icon,
    requiresNetwork: true,
    onPress: () => openList(order),
  }));
  return <ActionSheet title={t('tables.print.title')} actions={actions} onClose={onClose} />;
}
